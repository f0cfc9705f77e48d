import {
  areAttached,
  getValue,
  hasAnyTag,
  hasTag,
  hasValue,
  isCurrency,
  isPluralWord,
  isUnknownWord,
  type Token,
} from '../tokens/token';
import type { Tag, ValueType } from '../vocabulary';
import type { DateParts } from './resolveDate';

/** Returns what the token at `index` contributes to a date, or `null` if it does not match. */
export type DateSymbol = (tokens: readonly Token[], index: number) => DateParts | null;

/** A larger number before a unit is an amount: "500 हफ़्ते बाद" is 500, a week later. */
const MAX_COUNT = 180;

function matchTag(tag: Tag, parts: DateParts = {}): DateSymbol {
  return (tokens, index) => (hasTag(tokens[index], tag) ? parts : null);
}

function matchValue(type: ValueType, toParts: (value: number) => DateParts): DateSymbol {
  return (tokens, index) => {
    const value = getValue(tokens[index], type);
    return value === undefined ? null : toParts(value);
  };
}

function matchAny(...symbols: DateSymbol[]): DateSymbol {
  return (tokens, index) =>
    symbols.reduce<DateParts | null>((parts, symbol) => parts ?? symbol(tokens, index), null);
}

/** A currency between two numbers belongs to the second in "Jan 5 $20". */
function isNextToCurrency(tokens: readonly Token[], index: number): boolean {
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

export const day: DateSymbol = (tokens, index) => {
  const value = getInteger(tokens, index, 1, 31);
  return value === null ? null : { day: value };
};

/** A day that nothing but a preposition marks, so no noun may follow: "on 15", not "on 15 chairs". */
export const bareDay: DateSymbol = (tokens, index) => {
  const nextToken = tokens[index + 1];

  if (hasValue(tokens[index], 'ordinal') && isUnknownWord(nextToken)) return null;
  const isCount =
    isPluralWord(nextToken) ||
    hasAnyTag(nextToken, ['object', 'noun']) ||
    hasValue(nextToken, 'unit');
  return isCount ? null : day(tokens, index);
};

/** The "3" of "3rd Tuesday". */
export const numericOccurrence: DateSymbol = (tokens, index) => {
  const value = getInteger(tokens, index, 1, 4);
  return value === null ? null : { occurrence: value };
};

export const year: DateSymbol = (tokens, index) => {
  const value = tokens[index]?.text.length === 4 ? getInteger(tokens, index, 2001, 2099) : null;
  return value === null || value % 50 === 0 ? null : { year: value };
};

/** The upper end of "5-7 days". */
export const countRange: DateSymbol = (tokens, index) => {
  const token = tokens[index];
  const upperEnd = token?.type === 'digitGroups' && /^\d\d?-(\d\d?)$/.exec(token.text)?.[1];
  return upperEnd ? { count: Number(upperEnd) } : null;
};

export const count: DateSymbol = (tokens, index) => {
  const value = hasTag(tokens[index], 'one') ? 1 : getValue(tokens[index], 'number');
  if (value === undefined) return countRange(tokens, index);
  return value <= MAX_COUNT && !isNextToCurrency(tokens, index) ? { count: value } : null;
};

/** "18th" and "18 तारीख" are days, but "2nd hand" and "3rd floor" are not. */
export const afterDay: DateSymbol = (tokens, index) => {
  const isSuffix = areAttached(tokens[index - 1], tokens[index]);
  const isAdjective = isSuffix && hasAnyTag(tokens[index + 1], ['object', 'noun']);
  return hasTag(tokens[index], 'afterDay') && !isAdjective ? {} : null;
};

export const dayWord: DateSymbol = (tokens, index) =>
  getValue(tokens[index], 'unit') === 1 ? {} : null;

export const holiday = matchValue('holiday', (value) => ({
  month: Math.floor(value / 100),
  day: value % 100,
}));
export const month = matchValue('month', (value) => ({ month: value }));
export const weekday = matchValue('weekday', (value) => ({ weekday: value }));
export const unit = matchValue('unit', (value) => ({ unit: value }));
export const dayOffset = matchValue('dayOffset', (value) => ({ unit: 1, count: value }));

/** "يوم" is one day in "قبل يوم", but only a label in "قبل يوم الخميس" and "قبل يوم 20". */
const singleUnit: DateSymbol = (tokens, index) => {
  const nextToken = tokens[index + 1];
  const isLabel =
    hasValue(nextToken, 'weekday') ||
    hasValue(nextToken, 'month') ||
    (hasTag(tokens[index], 'beforeDay') && day(tokens, index + 1) !== null);
  const parts = isLabel ? null : unit(tokens, index);
  return parts && { ...parts, count: 1 };
};

export const duration = matchAny(
  matchValue('duration', (value) => ({ unit: value, count: 1 })),
  singleUnit,
);
export const occurrence = matchAny(
  matchValue('ordinal', (value) => ({ occurrence: value })),
  matchTag('final', { occurrence: -1 }),
);
export const position = matchAny(
  matchTag('final', { position: 'final' }),
  matchTag('initial', { position: 'initial' }),
  matchTag('middle', { position: 'middle' }),
);
export const shift = matchAny(
  matchTag('next', { count: 1 }),
  matchTag('previous', { count: -1 }),
  matchTag('current', { count: 0 }),
);
export const agoBefore = matchTag('agoBefore');
export const agoAfter = matchTag('agoAfter');
export const beforeDay = matchTag('beforeDay');
export const beforeDuration = matchTag('beforeDuration');
export const afterDuration = matchTag('afterDuration');
