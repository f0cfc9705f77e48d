import { CURRENCIES, type CurrencyCode } from '@iou/core';

const nameCache = new Map<string, string>();

/** Takes the name from a formatted amount, because Hermes lacks `Intl.DisplayNames`. */
function formatCurrencyName(currency: CurrencyCode, languageTag: string): string {
  const options = {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
  } as const;
  return (1)
    .toLocaleString(languageTag, options)
    .replace(/[\p{Nd}\p{Cf}]/gu, '')
    .trim();
}

/** Falls back to the ISO 4217 name when the platform has no translation. */
export function getCurrencyName(currency: CurrencyCode, languageTag: string): string {
  const cacheKey = `${languageTag} ${currency}`;
  let name = nameCache.get(cacheKey);
  if (name === undefined) {
    name = formatCurrencyName(currency, languageTag);
    if (name === currency)
      name = CURRENCIES.find(({ code }) => code === currency)?.englishName ?? name;
    nameCache.set(cacheKey, name);
  }
  return name;
}
