// Hermes lacks Intl.Locale and Intl.PluralRules, which Lingui's plurals need. `polyfill-force`
// skips the feature detection, whose locale matching delays the start on Hermes.
import '@formatjs/intl-locale/polyfill';
import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/ar';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/es';
import '@formatjs/intl-pluralrules/locale-data/hi';
import '@formatjs/intl-pluralrules/locale-data/ur';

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
