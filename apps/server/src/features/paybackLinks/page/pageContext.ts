import type { CalendarDate, Locale } from '@iou/core';
import type { Request } from 'express';
import { selectLocale } from '../../../http/selectLocale';
import { PAGE_MESSAGES, type PageMessages } from './messages';

export interface PageContext {
  locale: Locale;
  /** `locale` with the visitor's region, such as `es-MX`. It formats numbers and dates. */
  languageTag: string;
  messages: PageMessages;
  /** The path of `PUBLIC_BASE_URL`, without a trailing slash. */
  basePath: string;
  /** The path segment after `/p/`, unvalidated and still percent-encoded. */
  token: string;
}

/** `resolvedOptions` drops a region without locale data, which bounds the formatter cache. */
function selectLanguageTag(request: Request, locale: Locale): string {
  const regionalTag = request
    .acceptsLanguages()
    .find((tag) => tag.startsWith(locale) && /^[a-z]{2}-(?:[a-z]{2}|\d{3})$/i.test(tag));
  return regionalTag ? new Intl.NumberFormat(regionalTag).resolvedOptions().locale : locale;
}

export function getPageContext(request: Request, publicBaseUrl: string): PageContext {
  const locale = selectLocale(request);
  return {
    locale,
    languageTag: selectLanguageTag(request, locale),
    messages: PAGE_MESSAGES[locale],
    basePath: new URL(publicBaseUrl).pathname.replace(/\/$/, ''),
    // Error middleware has no route parameters.
    token: /\/p\/([^/?]*)/i.exec(request.originalUrl)?.[1] ?? '',
  };
}

export type PagePath = '' | '/respond' | '/thanks';

/** Keeps the page's language unless `query` sets `lang`. */
export function buildPageUrl(
  { basePath, token, locale }: PageContext,
  path: PagePath,
  query?: Record<string, string>,
): string {
  const searchParams = new URLSearchParams({ lang: locale, ...query });
  return `${basePath}/p/${token}${path}?${searchParams.toString()}`;
}

export function formatDate(date: CalendarDate, { languageTag }: PageContext): string {
  const options = { dateStyle: 'long', calendar: 'gregory', timeZone: 'UTC' } as const;
  return new Date(date).toLocaleDateString(languageTag, options);
}
