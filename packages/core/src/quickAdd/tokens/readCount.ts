import { parseAmount } from '../../money';
import { getValue, hasTag, hasValue, isCurrency, type Token } from './token';

export interface NumberMatch {
  value: number;
  /** The index of the first token after the number. */
  end: number;
}

/** Ordinals combine like cardinals in "twenty second" and "السابع عشر". */
function getWordValue(token: Token | undefined): number | undefined {
  return getValue(token, 'number') ?? getValue(token, 'ordinal');
}

function getTokenValue(token: Token | undefined): number | undefined {
  if (token?.type !== 'digits') return getWordValue(token);
  const hundredths = parseAmount(token.text, { currency: 'USD', locale: 'en' });
  return hundredths === null ? undefined : hundredths / 100;
}

export function skipConjunction(tokens: readonly Token[], index: number): number {
  return hasTag(tokens[index], 'and') ? index + 1 : index;
}

/** Returns 0.5 for the two tokens of "and a half", and `undefined` for others. */
export function getAddedPortion(tokens: readonly Token[], index: number): number | undefined {
  return hasTag(tokens[index], 'and') ? getValue(tokens[index + 1], 'portion') : undefined;
}

/** Whether the token at `index` is counted by "half" in "half a million", "year" or "dollar". */
function isDivisible(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  const isCurrencyName =
    isCurrency(token) && token?.type === 'word' && tokens[index + 1]?.type !== 'digits';
  return hasValue(token, 'scale') || hasValue(token, 'unit') || isCurrencyName;
}

/** Whether the number at `index` counts days or objects, and so does not continue an amount. */
export function isSeparateNumber(tokens: readonly Token[], index: number): boolean {
  const nextToken = tokens[index + 1];
  const isDayLabel = hasValue(tokens[index + 2], 'weekday');
  if (isDayLabel || (getTokenValue(tokens[index]) ?? 0) > 31) return false;
  const startsDate = hasValue(nextToken, 'unit') || hasValue(nextToken, 'month');
  return startsDate || hasTag(nextToken, 'afterDay') || hasTag(nextToken, 'object');
}

function canAddWord(total: number, addend: number, hasConjunction: boolean): boolean {
  if (total % 1000 === 0) return addend < 1000;
  if (total % 100 === 0) return addend < 100;
  if (total % 10 === 0) return total % 100 >= 20 && addend < 10;
  // Arabic puts units first: "خمسة وعشرين", "خمسة عشر".
  const isTens = addend % 10 === 0 && addend < 100;
  return total % 100 < 10 && (addend === 10 || (isTens && hasConjunction));
}

/** Reads "25", "2.5", "twenty five" or "one point five". */
function readCardinal(tokens: readonly Token[], start: number): NumberMatch | null {
  let value = getTokenValue(tokens[start]);
  if (value === undefined) return null;
  let end = start + 1;
  if (tokens[start]?.type === 'digits') return { value, end };

  for (;;) {
    const index = skipConjunction(tokens, end);
    const addend = getWordValue(tokens[index]);
    if (addend === undefined || !canAddWord(value, addend, index > end)) break;
    if (value >= 100 && isSeparateNumber(tokens, index)) break;
    value += addend;
    end = index + 1;
  }

  const tenths = hasTag(tokens[end], 'decimalPoint') ? getWordValue(tokens[end + 1]) : undefined;
  if (tenths === undefined) return { value, end };
  return { value: value + tenths / 10 ** String(tenths).length, end: end + 2 };
}

/** Reads what can precede a scale: a cardinal, "साढ़े तीन", "two and a half", "half a" or nothing. */
export function readCount(tokens: readonly Token[], start: number): NumberMatch | null {
  const fraction = getValue(tokens[start], 'fraction');
  if (fraction !== undefined) {
    const whole = readCardinal(tokens, start + 1) ?? { value: 1, end: start + 1 };
    return { value: whole.value + fraction, end: whole.end };
  }

  const cardinal = readCardinal(tokens, start);
  if (cardinal) {
    const addedPortion = getAddedPortion(tokens, cardinal.end);
    if (addedPortion === undefined) return cardinal;
    // "ألفين ونص" is 2,500.
    const isThousands = cardinal.value >= 1000 && tokens[start]?.type === 'word';
    return {
      value: cardinal.value + addedPortion * (isThousands ? 1000 : 1),
      end: cardinal.end + 2,
    };
  }

  if (hasValue(tokens[start], 'scale')) return { value: 1, end: start };
  const portion = getValue(tokens[start], 'portion');
  if (portion !== undefined && isDivisible(tokens, start + 1))
    return { value: portion, end: start + 1 };
  const isArticle = hasTag(tokens[start], 'one') && hasValue(tokens[start + 1], 'scale');
  return isArticle ? { value: 1, end: start + 1 } : null;
}
