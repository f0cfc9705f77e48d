import { getCurrencyExponent, type CurrencyCode } from './currencies';

export interface Money {
  amountMinorUnits: number;
  currency: CurrencyCode;
}

export const MAX_AMOUNT_MINOR_UNITS = 10 ** 14;

/** Latin digits and a dot, with all of the currency's decimals: `1250.50`. */
export function toDecimalString({ amountMinorUnits, currency }: Money): string {
  const exponent = getCurrencyExponent(currency);
  const sign = amountMinorUnits < 0 ? '-' : '';
  const digits = String(Math.abs(amountMinorUnits)).padStart(exponent + 1, '0');
  if (exponent === 0) return `${sign}${digits}`;
  return `${sign}${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}

/** One total per currency, without zero totals: `firstCurrency` first, then by code. */
export function sumByCurrency(amounts: Iterable<Money>, firstCurrency?: CurrencyCode): Money[] {
  const totals = new Map<CurrencyCode, number>();
  for (const { currency, amountMinorUnits } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + amountMinorUnits);
  }
  const getSortKey = ({ currency }: Money): string => (currency === firstCurrency ? '' : currency);
  return Array.from(totals, ([currency, amountMinorUnits]) => ({ amountMinorUnits, currency }))
    .filter((total) => total.amountMinorUnits !== 0)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}
