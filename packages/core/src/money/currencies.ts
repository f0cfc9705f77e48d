import { data as iso4217Records } from 'currency-codes';

/** An ISO 4217 alphabetic code, such as `USD`. */
export type CurrencyCode = string;

export interface Currency {
  code: CurrencyCode;
  englishName: string;
  /** Number of decimal digits: 0 for JPY, 2 for USD, 3 for KWD. */
  exponent: number;
}

export const CURRENCIES: readonly Currency[] = iso4217Records.map((record) => ({
  code: record.code,
  englishName: record.currency,
  exponent: record.digits,
}));

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(text: string): boolean {
  return CURRENCIES_BY_CODE.has(text);
}

export function getCurrencyExponent(code: CurrencyCode): number {
  const currency = CURRENCIES_BY_CODE.get(code);
  if (!currency) throw new Error(`code must be an ISO 4217 currency code, received "${code}"`);
  return currency.exponent;
}
