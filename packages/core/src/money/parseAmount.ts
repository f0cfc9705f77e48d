import { normalizeDigits, removeBidiControls } from '../text';
import { getCurrencyExponent, type CurrencyCode } from './currencies';
import { getCurrencySymbol } from './formatMoney';
import { MAX_AMOUNT_MINOR_UNITS, toDecimalString, type Money } from './money';

export interface AmountContext {
  currency: CurrencyCode;
  /** A language code or a BCP 47 tag. */
  locale: string;
}

interface AmountParts {
  integerPart: string;
  fractionPart: string;
}

const MAX_TEXT_LENGTH = 64;
const ARABIC_DECIMAL_SEPARATOR = '٫';
const GENERIC_CURRENCY_SIGN = /^(?:[A-Z]{0,2}\p{Sc}|rs\.?)|(?:[A-Z]{0,2}\p{Sc}|rs\.?)$/iu;

/** First group of 1-3 digits, middle groups of 2-3 and a last group of 3, with one separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,٬' ])(?:\d{2,3}\1)*\d{3}$/;

const decimalSeparatorCache = new Map<string, string>();

function getDecimalSeparator(locale: string): string {
  let separator = decimalSeparatorCache.get(locale);
  if (!separator) {
    separator = (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
    decimalSeparatorCache.set(locale, separator);
  }
  return separator;
}

function removeCurrencySign(text: string, { currency, locale }: AmountContext): string {
  if (/^[\d., ]*$/.test(text)) return text;
  for (const sign of [currency, currency.toLowerCase(), getCurrencySymbol(currency, locale)]) {
    if (text.startsWith(sign)) return text.slice(sign.length).replace(/^\. /, '');
    if (text.endsWith(sign)) return text.slice(0, -sign.length);
  }
  return text.replace(GENERIC_CURRENCY_SIGN, '');
}

/** A lone separator before three digits is ambiguous only in a three-decimal currency. */
function isGroupedInteger(text: string, context: AmountContext): boolean {
  if (!GROUPED_INTEGER.test(text)) return false;
  const loneSeparator = /^\d+([.,])\d{3}$/.exec(text)?.[1];
  if (!loneSeparator || getCurrencyExponent(context.currency) < 3) return true;
  return loneSeparator !== getDecimalSeparator(context.locale);
}

function splitAmount(text: string, context: AmountContext): AmountParts | null {
  const separatorIndex = Math.max(
    text.lastIndexOf('.'),
    text.lastIndexOf(','),
    text.lastIndexOf(ARABIC_DECIMAL_SEPARATOR),
  );
  if (separatorIndex === -1 || isGroupedInteger(text, context)) {
    return { integerPart: text, fractionPart: '' };
  }
  const integerPart = text.slice(0, separatorIndex);
  if (integerPart.includes(text.charAt(separatorIndex))) return null;
  return { integerPart, fractionPart: text.slice(separatorIndex + 1) };
}

/** Returns minor units, or `null` when `text` is not a valid amount in the currency. Never rounds. */
export function parseAmount(text: string, context: AmountContext): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const normalizedText = normalizeDigits(removeBidiControls(text)).replace(/\s/g, ' ').trim();
  const numberText = removeCurrencySign(normalizedText, context).trim();
  const parts = /\d/.test(numberText) ? splitAmount(numberText, context) : null;
  if (!parts) return null;

  const { integerPart, fractionPart } = parts;
  const exponent = getCurrencyExponent(context.currency);
  const isIntegerValid = /^\d*$/.test(integerPart) || GROUPED_INTEGER.test(integerPart);
  const isFractionValid = /^\d*$/.test(fractionPart) && fractionPart.length <= exponent;
  if (!isIntegerValid || !isFractionValid) return null;

  const minorUnits = Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(exponent, '0'));
  return minorUnits <= MAX_AMOUNT_MINOR_UNITS ? minorUnits : null;
}

/** The text with which an amount field starts. `parseAmount` reads it back to the same value. */
export function formatAmountInput(money: Money, locale: string): string {
  return toDecimalString(money).replace(/\.0+$/, '').replace('.', getDecimalSeparator(locale));
}
