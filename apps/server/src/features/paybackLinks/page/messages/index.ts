import type { Locale } from '@iou/core';
import { ARABIC_MESSAGES } from './ar';
import { ENGLISH_MESSAGES } from './en';
import { SPANISH_MESSAGES } from './es';
import { HINDI_MESSAGES } from './hi';
import type { PageMessages } from './pageMessages';
import { URDU_MESSAGES } from './ur';

export type { OwnerMessages, PageMessages } from './pageMessages';

export const PAGE_MESSAGES: Record<Locale, PageMessages> = {
  en: ENGLISH_MESSAGES,
  es: SPANISH_MESSAGES,
  hi: HINDI_MESSAGES,
  ur: URDU_MESSAGES,
  ar: ARABIC_MESSAGES,
};
