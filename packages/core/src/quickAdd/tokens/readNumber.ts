import { parseAmount } from '../../money';
import { getValue, hasTag, hasValue, isNounLike, isNumberSuffix, type Token } from './token';

interface NumberMatch {
  value: number;
  /** The index of the first token after the number. */
  end: number;
}

/** A count times a scale, such as "2 lakh". */
interface ScaledGroup {
  value: number;
  scale: number;
}

const MAX_GROUP_COUNT = 8;
/** Smaller digits after a scale start a new number: "2 hazar 500", but "2 hazar 10 tarikh". */
const MIN_TRAILING_DIGITS_VALUE = 50;

/** Ordinals combine like cardinals in "twenty second" and "السابع عشر". */
function getWordValue(token: Token | undefined): number | undefined {
  return getValue(token, 'number') ?? getValue(token, 'ordinal');
}

function getTokenValue(token: Token | undefined): number | undefined {
  if (token?.type !== 'digits') return getWordValue(token);
  const hundredths = parseAmount(token.text, { currency: 'USD', locale: 'en' });
  return hundredths === null ? undefined : hundredths / 100;
}

/** "1.5m" is a million and a half, but "5m rope" is a length. */
function getScale(tokens: readonly Token[], index: number): number | undefined {
  const isMeasure =
    hasTag(tokens[index], 'measure') &&
    (isNounLike(tokens[index + 1]) || !isNumberSuffix(tokens, index));
  return isMeasure ? undefined : getValue(tokens[index], 'scale');
}

function skipConjunction(tokens: readonly Token[], index: number): number {
  return hasTag(tokens[index], 'and') ? index + 1 : index;
}

function isAndAHalf(tokens: readonly Token[], index: number): boolean {
  return hasTag(tokens[index], 'and') && hasTag(tokens[index + 1], 'half');
}

/** Whether the number at `index` counts days or things, and so does not continue an amount. */
function isSeparateNumber(tokens: readonly Token[], index: number): boolean {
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
function readCount(tokens: readonly Token[], start: number): NumberMatch | null {
  const fraction = getValue(tokens[start], 'fraction');
  if (fraction !== undefined) {
    const whole = readCardinal(tokens, start + 1) ?? { value: 1, end: start + 1 };
    return { value: whole.value + fraction, end: whole.end };
  }

  const cardinal = readCardinal(tokens, start);
  if (cardinal) {
    if (!isAndAHalf(tokens, cardinal.end)) return cardinal;
    // "ألفين ونص" is 2,500.
    const isThousands = cardinal.value >= 1000 && tokens[start]?.type === 'word';
    return { value: cardinal.value + (isThousands ? 500 : 0.5), end: cardinal.end + 2 };
  }

  if (hasValue(tokens[start], 'scale')) return { value: 1, end: start };
  if (!hasValue(tokens[start + 1], 'scale')) return null;
  if (hasTag(tokens[start], 'half')) return { value: 0.5, end: start + 1 };
  return hasTag(tokens[start], 'one') ? { value: 1, end: start + 1 } : null;
}

function sumGroups(groups: readonly ScaledGroup[]): number {
  return groups.reduce((total, { value }) => total + value, 0);
}

/** A scale also multiplies the smaller groups before it: "two hundred fifty thousand". */
function appendGroup(
  groups: readonly ScaledGroup[],
  count: number | null,
  scale: number,
): ScaledGroup[] {
  const smallerTotal = sumGroups(groups.filter((group) => group.scale < scale));
  const multiplier = smallerTotal + (count ?? (smallerTotal === 0 ? 1 : 0));
  return [...groups.filter((group) => group.scale >= scale), { value: multiplier * scale, scale }];
}

function canEndNumber(tokens: readonly Token[], count: NumberMatch): boolean {
  const isSmallDigits =
    tokens[count.end - 1]?.type === 'digits' && count.value < MIN_TRAILING_DIGITS_VALUE;
  return !isSmallDigits && !isSeparateNumber(tokens, count.end - 1);
}

/** Reads "2k", "dos mil quinientos", "2 lakh 50 hazar" or "millón y medio". */
export function readNumber(tokens: readonly Token[], start: number): NumberMatch | null {
  let groups: ScaledGroup[] = [];
  let end = start;
  for (let groupIndex = 0; groupIndex < MAX_GROUP_COUNT; groupIndex++) {
    const countStart = groupIndex === 0 ? start : skipConjunction(tokens, end);
    const count = hasTag(tokens[countStart], 'needsCount') ? null : readCount(tokens, countStart);
    if (!count || count.value >= (groups.at(-1)?.scale ?? Infinity)) break;

    const scale = getScale(tokens, count.end);
    if (scale === undefined) {
      if (groupIndex > 0 && !canEndNumber(tokens, count)) break;
      return { value: sumGroups(groups) + count.value, end: count.end };
    }
    groups = appendGroup(groups, count.end === countStart ? null : count.value, scale);
    end = count.end + 1;
    if (isAndAHalf(tokens, end)) return { value: sumGroups(groups) + scale / 2, end: end + 2 };
  }
  return end > start ? { value: sumGroups(groups), end } : null;
}
