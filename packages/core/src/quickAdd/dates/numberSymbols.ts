import {
  getValue,
  hasAnyTag,
  hasTag,
  hasValue,
  isCurrency,
  isPluralWord,
  isUnknownWord,
  type Token,
} from '../tokens/token';
import type { DateSymbol } from './dateSymbol';

/** A larger number before a unit is an amount: "500 हफ़्ते बाद" is 500, a week later. */
const MAX_COUNT = 180;
/** Every month has a fourth Monday, but not a fifth. */
export const MAX_OCCURRENCE = 4;
const COUNT_RANGE_PATTERN = /^\d\d?-(\d\d?)$/;

/** A currency between two numbers belongs to the second in "Jan 5 $20". */
export function isNextToCurrency(tokens: readonly Token[], index: number): boolean {
  const isCurrencyOfNextNumber = hasValue(tokens[index + 2], 'number');
  const isCurrencyOfPreviousNumber = hasValue(tokens[index - 2], 'number');
  return (
    (isCurrency(tokens[index - 1]) && !isCurrencyOfPreviousNumber) ||
    (isCurrency(tokens[index + 1]) && !isCurrencyOfNextNumber)
  );
}

function getInteger(
  tokens: readonly Token[],
  index: number,
  min: number,
  max: number,
): number | null {
  const value = getValue(tokens[index], 'number') ?? getValue(tokens[index], 'ordinal');
  if (value === undefined || !Number.isInteger(value) || value < min || value > max) return null;
  const isQuantity = hasAnyTag(tokens[index + 1], ['measure', 'afterTime']);
  return isQuantity || isNextToCurrency(tokens, index) ? null : value;
}

export const matchDay: DateSymbol = (tokens, index) => {
  const day = getInteger(tokens, index, 1, 31);
  return day === null ? null : { day };
};

export const matchOrdinalDay: DateSymbol = (tokens, index) =>
  hasValue(tokens[index], 'ordinal') ? matchDay(tokens, index) : null;

/** A day that nothing but a preposition marks, so no noun may follow: "on 15", not "on 15 chairs". */
export const matchBareDay: DateSymbol = (tokens, index) => {
  const [token, nextToken] = [tokens[index], tokens[index + 1]];
  const isAdjective = hasValue(token, 'ordinal') && isUnknownWord(nextToken);
  const isCount =
    isPluralWord(nextToken) ||
    hasAnyTag(nextToken, ['object', 'noun']) ||
    hasValue(nextToken, 'unit');
  return isAdjective || isCount || hasTag(token, 'noun') ? null : matchDay(tokens, index);
};

/** "the twelfth" is a day without a preposition, but "the second" can be a pronoun. */
export const matchStandaloneDay: DateSymbol = (tokens, index) => {
  const isLateOrdinal = (getValue(tokens[index], 'ordinal') ?? 0) > MAX_OCCURRENCE;
  return isLateOrdinal && hasTag(tokens[index - 1], 'article') ? matchBareDay(tokens, index) : null;
};

/** The "3" of "3rd Tuesday". */
export const matchNumericOccurrence: DateSymbol = (tokens, index) => {
  const occurrence = getInteger(tokens, index, 1, MAX_OCCURRENCE);
  return occurrence === null ? null : { occurrence };
};

/** "2,028" and the round "2050" are more likely amounts. */
export const matchYear: DateSymbol = (tokens, index) => {
  const year = getInteger(tokens, index, 2001, 2099);
  if (year === null || year % 50 === 0) return null;
  const isGrouped = tokens[index]?.type === 'digits' && tokens[index].text !== String(year);
  return isGrouped ? null : { year };
};

/** The upper end of "5-7 days". */
export const matchCountRange: DateSymbol = (tokens, index) => {
  const token = tokens[index];
  const upperEnd = token?.type === 'digitGroups' && COUNT_RANGE_PATTERN.exec(token.text)?.[1];
  return upperEnd ? { count: Number(upperEnd) } : null;
};

export const matchCount: DateSymbol = (tokens, index) => {
  const count = hasTag(tokens[index], 'one') ? 1 : getValue(tokens[index], 'number');
  if (count === undefined) return matchCountRange(tokens, index);
  return count <= MAX_COUNT && !isNextToCurrency(tokens, index) ? { count } : null;
};
