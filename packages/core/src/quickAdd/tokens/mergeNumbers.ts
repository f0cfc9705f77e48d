import { parseAmount } from '../../money';
import { EMPTY_TERM } from './lexicon';
import {
  isNumberSuffix,
  isUnknownWord,
  getValue,
  hasAnyTag,
  hasTag,
  hasValue,
  mergeTokens,
  type Token,
} from './token';

/** `end` is the index of the first token after the number. */
interface NumberMatch {
  value: number;
  end: number;
}

const MAX_SCALED_GROUP_COUNT = 6;

/** Ordinals combine like cardinals in "twenty second" and "السابع عشر". */
function getWordValue(token: Token | undefined): number | undefined {
  return getValue(token, 'number') ?? getValue(token, 'ordinal');
}

function getCardinal(token: Token | undefined): number | undefined {
  if (token?.type !== 'digits') return getWordValue(token);
  const hundredths = parseAmount(token.text, { currency: 'USD', locale: 'en' });
  return hundredths === null ? undefined : hundredths / 100;
}

function skipConjunction(tokens: readonly Token[], index: number): number {
  return hasTag(tokens[index], 'and') ? index + 1 : index;
}

function canAddWord(total: number, addend: number, hasConjunction: boolean): boolean {
  if (total >= 100 && total % 100 === 0) return addend < (total % 1000 === 0 ? 1000 : 100);
  const lastTwoDigits = total % 100;
  if (lastTwoDigits >= 20 && total % 10 === 0) return addend < 10;
  // Arabic puts units first: "خمسة وعشرين", "خمسة عشر".
  return (
    lastTwoDigits < 10 && (addend === 10 || (hasConjunction && addend % 10 === 0 && addend < 100))
  );
}

/** A number that counts days or names a day starts a date and does not continue an amount. */
function startsDate(tokens: readonly Token[], index: number): boolean {
  const nextToken = tokens[index + 1];
  return (
    hasValue(nextToken, 'unit') || hasValue(nextToken, 'month') || hasTag(nextToken, 'afterDay')
  );
}

/** Reads a number without a scale: "25", "twenty five", "साढ़े तीन", "two and a half". */
function readGroup(tokens: readonly Token[], start: number): NumberMatch | null {
  const fraction = getValue(tokens[start], 'fraction');
  let end = fraction === undefined ? start : start + 1;
  let value = getCardinal(tokens[end]);
  if (value === undefined) {
    if (fraction !== undefined) return { value: 1 + fraction, end };
    if (hasValue(tokens[start], 'scale')) return { value: 1, end: start };
    if (!hasValue(tokens[start + 1], 'scale')) return null;
    if (hasTag(tokens[start], 'half')) return { value: 0.5, end: start + 1 };
    return hasTag(tokens[start], 'one') ? { value: 1, end: start + 1 } : null;
  }

  const isSpelledOut = tokens[end]?.type === 'word';
  end++;
  while (isSpelledOut) {
    const index = skipConjunction(tokens, end);
    const addend = getWordValue(tokens[index]);
    if (addend === undefined || !canAddWord(value, addend, index > end)) break;
    if (value >= 100 && startsDate(tokens, index)) break;
    value += addend;
    end = index + 1;
  }
  const decimalDigit = hasTag(tokens[end], 'decimalPoint')
    ? getValue(tokens[end + 1], 'number')
    : undefined;
  if (decimalDigit !== undefined)
    return { value: Number(`${value}.${decimalDigit}`), end: end + 2 };
  return { value: value + (fraction ?? 0), end };
}

/** "1.5m" is a million and a half, but "5m rope" is a length. */
function getScale(tokens: readonly Token[], index: number): number | undefined {
  const nextToken = tokens[index + 1];
  const isBeforeNoun = isUnknownWord(nextToken) || hasAnyTag(nextToken, ['object', 'noun']);
  const isMeasure =
    hasTag(tokens[index], 'measure') && (isBeforeNoun || !isNumberSuffix(tokens, index));
  return isMeasure ? undefined : getValue(tokens[index], 'scale');
}

function readHalf(tokens: readonly Token[], index: number): boolean {
  return hasTag(tokens[index], 'and') && hasTag(tokens[index + 1], 'half');
}

/** Reads groups with scales: "2k", "dos mil quinientos", "2 lakh 50 hazar", "millón y medio". */
function readNumber(tokens: readonly Token[], start: number): NumberMatch | null {
  let total = 0;
  let end = start;
  let lastScale = Infinity;
  for (let groupCount = 0; groupCount < MAX_SCALED_GROUP_COUNT; groupCount++) {
    const group = readGroup(tokens, groupCount === 0 ? start : skipConjunction(tokens, end));
    if (!group || group.value >= lastScale) break;
    if (
      groupCount > 0 &&
      (startsDate(tokens, group.end - 1) || hasTag(tokens[group.end], 'object'))
    )
      break;

    const hasHalf = readHalf(tokens, group.end);
    const scaleIndex = hasHalf ? group.end + 2 : group.end;
    const scale = getScale(tokens, scaleIndex);
    if (scale === undefined) {
      const half = group.value >= 1000 ? 500 : 0.5;
      return { value: total + group.value + (hasHalf ? half : 0), end: scaleIndex };
    }
    const groupValue = group.value + (hasHalf ? 0.5 : 0);
    // A larger scale multiplies all that precedes it: "two hundred fifty thousand".
    if (scale > lastScale) total = (total + (group.end === end ? 0 : groupValue)) * scale;
    else total += groupValue * scale;
    lastScale = scale;
    end = scaleIndex + 1;
    if (readHalf(tokens, end)) return { value: total + scale / 2, end: end + 2 };
  }
  return end > start ? { value: total, end } : null;
}

/** Whether `token` continues the digits of "1 500" or "20 000". */
function isSpacedDigitGroup(precedingTokens: readonly Token[], token: Token): boolean {
  const digits = precedingTokens.at(-1);
  if (digits?.type !== 'digits' || !/^\d{3}([.,]\d\d?)?$/.test(token.text)) return false;
  const label = precedingTokens.at(-2);
  const isLabelled =
    hasAnyTag(label, ['model', 'identifier', 'beforeDay', 'beforeTime']) ||
    hasValue(label, 'month');
  return !isLabelled && /^[1-9]\d{0,2}( \d{3}){0,3}$/.test(digits.text);
}

function mergeSpacedDigits(tokens: readonly Token[]): Token[] {
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const parts = isSpacedDigitGroup(mergedTokens, token)
      ? [...mergedTokens.splice(-1), token]
      : [token];
    mergedTokens.push(mergeTokens(parts, { start: 0, end: parts.length }));
  }
  return mergedTokens;
}

/** Replaces each number, in digits or words, with one token that has a `number` value. */
export function mergeNumbers(sourceTokens: readonly Token[]): Token[] {
  const tokens = mergeSpacedDigits(sourceTokens);
  const mergedTokens: Token[] = [];
  for (let start = 0; start < tokens.length;) {
    const match = hasTag(tokens[start], 'needsCount') ? null : readNumber(tokens, start);
    const end = match?.end ?? start + 1;
    const token = mergeTokens(tokens, { start, end });
    const isLoneOrdinal = end - start === 1 && hasValue(token, 'ordinal');
    if (match && !isLoneOrdinal) {
      const term = (end - start === 1 ? token.term : null) ?? EMPTY_TERM;
      token.term = { ...term, values: { ...term.values, number: match.value } };
    }
    mergedTokens.push(token);
    start = end;
  }
  return mergedTokens;
}
