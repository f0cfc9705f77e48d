import { areAttached, hasAnyTag, hasTag, hasValue } from '../tokens/token';
import { combineSymbols, createTagSymbol, createValueSymbol, type DateSymbol } from './dateSymbol';
import { matchDay, MAX_OCCURRENCE } from './numberSymbols';
import { DAY, MONTH, YEAR } from './resolveDate';

export const matchMonth = createValueSymbol('month', (month) => ({ month }));
export const matchWeekday = createValueSymbol('weekday', (weekday) => ({ weekday }));
export const matchDayOffset = createValueSymbol('dayOffset', (count) => ({ unit: DAY, count }));
export const matchHoliday = createValueSymbol('holiday', (monthAndDay) => ({
  month: Math.floor(monthAndDay / 100),
  day: monthAndDay % 100,
}));

export const matchUnit = createValueSymbol('unit', (unit) => ({ unit }));
export const matchDayWord = createValueSymbol('unit', (unit) => (unit === DAY ? {} : null));
export const matchMonthUnit = createValueSymbol('unit', (unit) =>
  unit === MONTH ? { unit } : null,
);
export const matchYearUnit = createValueSymbol('unit', (unit) => (unit === YEAR ? { unit } : null));

export const matchAgoBefore = createTagSymbol('agoBefore');
export const matchAgoAfter = combineSymbols(
  createTagSymbol('agoAfter'),
  createTagSymbol('earlierThan'),
);
export const matchBeforeDay = createTagSymbol('beforeDay');
export const matchBeforeDuration = createTagSymbol('beforeDuration');
export const matchAfterDuration = createTagSymbol('afterDuration');

/** "18th" and "18 तारीख" are days, but "2nd hand" and "3rd floor" are not. */
export const matchAfterDay: DateSymbol = (tokens, index) => {
  const isSuffix = areAttached(tokens[index - 1], tokens[index]);
  const isAdjective = isSuffix && hasAnyTag(tokens[index + 1], ['object', 'noun']);
  return hasTag(tokens[index], 'afterDay') && !isAdjective ? {} : null;
};

/** One word for the end of a unit: "EOM". */
export const matchUnitEnd: DateSymbol = (tokens, index) => {
  const parts = hasTag(tokens[index], 'final') ? matchUnit(tokens, index) : null;
  return parts && { ...parts, position: 'final' };
};

/** "يوم" is one day in "قبل يوم", but only a label in "قبل يوم الخميس" and "قبل يوم 20". */
const matchSingleUnit: DateSymbol = (tokens, index) => {
  const nextToken = tokens[index + 1];
  const isLabel =
    hasValue(nextToken, 'weekday') ||
    hasValue(nextToken, 'month') ||
    (hasTag(tokens[index], 'beforeDay') && matchDay(tokens, index + 1) !== null);
  const parts = isLabel || hasTag(tokens[index], 'final') ? null : matchUnit(tokens, index);
  // "after hours" is not a duration.
  return (parts?.unit ?? 0) >= DAY ? { ...parts, count: 1 } : null;
};

export const matchDuration = combineSymbols(
  createValueSymbol('duration', (unit) => ({ unit, count: 1 })),
  matchSingleUnit,
);
export const matchOccurrence = combineSymbols(
  createValueSymbol('ordinal', (occurrence) =>
    occurrence <= MAX_OCCURRENCE ? { occurrence } : null,
  ),
  createTagSymbol('final', { occurrence: -1 }),
);
export const matchPosition = combineSymbols(
  createTagSymbol('final', { position: 'final' }),
  createTagSymbol('initial', { position: 'initial' }),
  createTagSymbol('middle', { position: 'middle' }),
);
export const matchShift = combineSymbols(
  createTagSymbol('next', { count: 1 }),
  createTagSymbol('previous', { count: -1 }),
  createTagSymbol('current', { count: 0 }),
);
