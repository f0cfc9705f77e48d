import type { Locale } from '@iou/core';
import { ar } from './ar';
import { en } from './en';
import { es } from './es';
import { hi } from './hi';
import type { LegalTexts } from './legalTexts';
import { ur } from './ur';

export const LEGAL_TEXTS: Record<Locale, LegalTexts> = { en, es, hi, ur, ar };
