import { parseAmount, type CurrencyCode } from '../../money';
import { normalizeDigits } from '../../text';

type DecimalSeparator = '.' | ',';

export interface AmountCell {
  /** Digits and separators. */
  numberText: string;
  /** The currency code, sign or name around the number, or an empty string. */
  currencyText: string;
  isNegative: boolean;
}

export interface NumberFormat {
  /** `null` when the file does not show it. */
  decimalSeparator: DecimalSeparator | null;
  locale: string;
}

const MAX_CELL_LENGTH = 64;
const ARABIC_DECIMAL_SEPARATOR = '٫';
const NUMBER_PATTERN = /(?:(?<![\p{L}.])[.,])?\d(?:[\d.,٫٬'’\s]*\d)?/u;

/** A minus sign, or a parenthesis that encloses the number, unlike that of "50 (EUR)". */
const NEGATIVE_SIGN = /[-−–]|\([^)]*\d/;
const SIGN_CHARACTERS = /[-−–+()]/g;

/** Whole rupees are written as "500/-", and whole euros as "500,- €". */
const WHOLE_AMOUNT_SUFFIX = /[/.,][-–=](?=\D*$)/;

/** An amount that ends in a separator and any number of digits but three shows its decimals. */
const UNAMBIGUOUS_DECIMALS = /([.,])(?:\d{1,2}|\d{4,})$/;

const SCIENTIFIC_NOTATION = /^(-?\d)[.,](\d+)e\+(\d\d?)$/i;

/** Leaves 1.23457E+11 unreadable, because the spreadsheet that wrote it has dropped digits. */
function expandScientificNotation(text: string): string {
  const [, leadingDigit, digits = '', exponentText] = SCIENTIFIC_NOTATION.exec(text) ?? [];
  const exponent = Number(exponentText);
  if (leadingDigit === undefined || exponent > digits.length) return text;
  const integerPart = leadingDigit + digits.slice(0, exponent);
  const fractionPart = digits.slice(exponent).replace(/0+$/, '');
  return fractionPart ? integerPart + ARABIC_DECIMAL_SEPARATOR + fractionPart : integerPart;
}

/** Returns `null` unless `cell` holds exactly one number. */
export function splitAmountCell(cell: string): AmountCell | null {
  if (cell.length > MAX_CELL_LENGTH) return null;
  const text = expandScientificNotation(normalizeDigits(cell))
    .replace(/^'/, '')
    .replace(WHOLE_AMOUNT_SUFFIX, '');
  const numberText = NUMBER_PATTERN.exec(text)?.[0];
  if (numberText === undefined) return null;
  const otherText = text.replace(numberText, ' ');
  if (/\d/.test(otherText)) return null;
  return {
    numberText: numberText.replaceAll('’', "'"),
    currencyText: otherText.replace(SIGN_CHARACTERS, '').trim(),
    isNegative: NEGATIVE_SIGN.test(text),
  };
}

/** The separator on which all unambiguous amounts of a file agree, if any. */
export function detectDecimalSeparator(
  amounts: Iterable<AmountCell | null>,
): DecimalSeparator | null {
  const separators = new Set<string>();
  for (const amount of amounts) {
    const separator = amount && UNAMBIGUOUS_DECIMALS.exec(amount.numberText)?.[1];
    if (separator) separators.add(separator);
  }
  if (separators.size !== 1) return null;
  return separators.has(',') ? ',' : '.';
}

/** Returns `null` when the number has no decimals, or when only its currency can tell. */
function findDecimalIndex(numberText: string, separator: DecimalSeparator | null): number | null {
  const unambiguousIndex = UNAMBIGUOUS_DECIMALS.exec(numberText)?.index;
  if (unambiguousIndex !== undefined) return unambiguousIndex;
  const endsInDecimals = separator !== null && numberText.at(-4) === separator;
  const index = numberText.length - 4;
  return endsInDecimals && numberText.indexOf(separator) === index ? index : null;
}

/**
 * Rewrites the decimals in the form that `parseAmount` cannot take for grouping, and without the
 * zeros that spreadsheets pad them with, as in 4500.00 JPY.
 */
function normalizeDecimals(numberText: string, separator: DecimalSeparator | null): string {
  const index = findDecimalIndex(numberText, separator);
  if (index === null) return numberText;
  const integerPart = numberText.slice(0, index) || '0';
  const fractionPart = numberText.slice(index + 1).replace(/0+$/, '');
  if (integerPart.includes(numberText.charAt(index))) return numberText;
  return `${integerPart}${ARABIC_DECIMAL_SEPARATOR}${fractionPart}`;
}

/** Returns signed minor units, or `null` for a number that the currency cannot hold exactly. */
export function getCellMinorUnits(
  { numberText, isNegative }: AmountCell,
  currency: CurrencyCode,
  { decimalSeparator, locale }: NumberFormat,
): number | null {
  const text = normalizeDecimals(numberText, decimalSeparator);
  const minorUnits = parseAmount(text, { currency, locale });
  return minorUnits && isNegative ? -minorUnits : minorUnits;
}
