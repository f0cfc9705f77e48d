import { getCurrencyExponent, type CurrencyCode } from './currencies';
import { toDecimalString, type Money } from './money';

const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';

/** `Intl` constructors are slow on Hermes. */
const formatterCache = new Map<string, Intl.NumberFormat>();

function getFormatter(
  languageTag: string,
  currency: CurrencyCode,
  fractionDigitCount?: number,
): Intl.NumberFormat {
  const cacheKey = `${languageTag} ${currency} ${fractionDigitCount ?? 'default'}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}

/**
 * Never rounds. A whole amount follows the locale's convention for the currency (PKR without
 * decimals), and any other amount shows all of the currency's ISO 4217 decimals.
 */
export function formatMoney(money: Money, languageTag: string): string {
  const exponent = getCurrencyExponent(money.currency);
  const isWholeAmount = money.amountMinorUnits % 10 ** exponent === 0;
  const formatter = getFormatter(languageTag, money.currency, isWholeAmount ? undefined : exponent);
  const text = formatter.format(Number(toDecimalString(money)));
  // Without the mark, right-to-left text shows the sign `US$` as `$US`.
  return text.startsWith(RIGHT_TO_LEFT_MARK)
    ? text.replace(/[A-Z]\p{Sc}/u, `$&${LEFT_TO_RIGHT_MARK}`)
    : text;
}

/** The sign that `formatMoney` prints for `currency`, such as `$`, `US$` or `PKR`. */
export function getCurrencySymbol(currency: CurrencyCode, languageTag: string): string {
  // `formatToParts` is absent from Hermes on iOS.
  const formattedZero = getFormatter(languageTag, currency, 0).format(0);
  return formattedZero.replace(/[\p{Nd}\p{Cf}]/gu, '').trim();
}
