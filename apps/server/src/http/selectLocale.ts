import { isLocale, LOCALES, type Locale } from '@iou/core';
import type { Request } from 'express';

/** The `lang` query parameter, or else the best match of `Accept-Language`, or else English. */
export function selectLocale(request: Request): Locale {
  const candidates = [request.query.lang, request.acceptsLanguages(...LOCALES)];
  return candidates.filter((candidate) => typeof candidate === 'string').find(isLocale) ?? 'en';
}
