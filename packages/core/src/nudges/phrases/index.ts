import type { Locale } from '../../locales';
import { ARABIC_PHRASES } from './ar';
import { ENGLISH_PHRASES } from './en';
import { SPANISH_PHRASES } from './es';
import { HINDI_PHRASES } from './hi';
import type { NudgePhrases } from './nudgePhrases';
import { URDU_PHRASES } from './ur';

export const NUDGE_PHRASES: Record<Locale, NudgePhrases> = {
  en: ENGLISH_PHRASES,
  es: SPANISH_PHRASES,
  hi: HINDI_PHRASES,
  ur: URDU_PHRASES,
  ar: ARABIC_PHRASES,
};
