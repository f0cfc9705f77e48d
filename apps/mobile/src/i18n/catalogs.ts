import './pluralRules';

import type { Locale } from '@iou/core';
import { setupI18n, type I18n, type Messages } from '@lingui/core';
import ar from './locales/ar.json';
import en from './locales/en.json';
import es from './locales/es.json';
import hi from './locales/hi.json';
import ur from './locales/ur.json';

const CATALOGS: Record<Locale, { messages: object }> = { en, es, hi, ur, ar };

export function createI18n(locale: Locale, languageTag: string): I18n {
  const messages = CATALOGS[locale].messages as Messages;
  return setupI18n({ locale, locales: [languageTag], messages: { [locale]: messages } });
}
