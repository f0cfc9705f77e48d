export const LOCALES = ['en', 'es', 'hi', 'ur', 'ar'] as const;
export type Locale = (typeof LOCALES)[number];

export type TextDirection = 'ltr' | 'rtl';

/** Each language's name in that language. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Español',
  hi: 'हिन्दी',
  ur: 'اردو',
  ar: 'العربية',
};

export function isLocale(languageCode: string): languageCode is Locale {
  return LOCALES.some((locale) => locale === languageCode);
}

export function getTextDirection(locale: Locale): TextDirection {
  return locale === 'ar' || locale === 'ur' ? 'rtl' : 'ltr';
}
