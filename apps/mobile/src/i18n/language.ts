import { getTextDirection, type Locale, type TextDirection } from '@iou/core';
import type { I18n } from '@lingui/core';
import { createRequiredContext } from '../services/createRequiredContext';
import { createI18n } from './catalogs';
import { createFormatter, type Formatter } from './formatter';

export interface Language {
  locale: Locale;
  /** The app's language with the device's region, such as `es-MX`. */
  languageTag: string;
  direction: TextDirection;
  i18n: I18n;
  formatter: Formatter;
}

/** Also serves code that runs without React: `language.i18n._(msg`…`)`. */
export function createLanguage(locale: Locale, region: string): Language {
  const languageTag = `${locale}-${region}`;
  const direction = getTextDirection(locale);
  const i18n = createI18n(locale, languageTag);
  return {
    locale,
    languageTag,
    direction,
    i18n,
    formatter: createFormatter(i18n, languageTag, direction),
  };
}

export const [LanguageProvider, useLanguage] = createRequiredContext<Language>('LanguageProvider');

export function useFormatter(): Formatter {
  return useLanguage().formatter;
}
