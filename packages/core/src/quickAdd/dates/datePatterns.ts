import type { DateSymbol } from './dateSymbol';
import {
  matchBareDay,
  matchCount,
  matchCountRange,
  matchDay,
  matchNumericOccurrence,
  matchOrdinalDay,
  matchStandaloneDay,
  matchYear,
} from './numberSymbols';
import {
  matchAfterDay,
  matchAfterDuration,
  matchAgoAfter,
  matchAgoBefore,
  matchBeforeDay,
  matchBeforeDuration,
  matchDayOffset,
  matchDayWord,
  matchDuration,
  matchHoliday,
  matchMonth,
  matchMonthUnit,
  matchOccurrence,
  matchPosition,
  matchShift,
  matchUnit,
  matchUnitEnd,
  matchWeekday,
  matchYearUnit,
} from './wordSymbols';

export type DatePattern = readonly DateSymbol[];

function combinePatterns(
  heads: readonly DatePattern[],
  tails: readonly DatePattern[],
): DatePattern[] {
  return heads.flatMap((head) => tails.map((tail) => [...head, ...tail]));
}

function combineInBothOrders(
  heads: readonly DatePattern[],
  tails: readonly DatePattern[],
): DatePattern[] {
  return [...combinePatterns(heads, tails), ...combinePatterns(tails, heads)];
}

/** Adds a copy of each pattern with `prefix` in front. */
function allowPrefix(prefix: DateSymbol, patterns: readonly DatePattern[]): DatePattern[] {
  return [...patterns, ...combinePatterns([[prefix]], patterns)];
}

/** "the 15th", "15 तारीख", "on 15" */
const MARKED_DAYS = [
  ...allowPrefix(matchBeforeDay, [
    [matchDay, matchAfterDay],
    [matchDay, matchAfterDay, matchDayWord],
  ]),
  [matchBeforeDay, matchBareDay],
];
/** "3 May", "May 3rd", "el décimo día de mayo" */
const DAYS_IN_MONTHS = allowPrefix(
  matchBeforeDay,
  combineInBothOrders(
    [[matchDay], [matchDay, matchAfterDay], [matchOrdinalDay, matchDayWord]],
    [[matchMonth]],
  ),
);
/** "next week", "la semana pasada" */
const SHIFTED_UNITS = combineInBothOrders([[matchShift]], [[matchUnit]]);
const SHIFTED_MONTHS = combineInBothOrders([[matchShift]], [[matchMonthUnit]]);
const SHIFTED_YEARS = combineInBothOrders([[matchShift]], [[matchYearUnit]]);
/** "3 May 2028", "3 May next year" */
const DAYS_IN_YEARS = [
  ...combinePatterns(DAYS_IN_MONTHS, allowPrefix(matchYearUnit, [[matchYear]])),
  ...combineInBothOrders(DAYS_IN_MONTHS, SHIFTED_YEARS),
];
/** "Friday", "on Friday" */
const WEEKDAYS = [[matchWeekday], [matchBeforeDay, matchWeekday]];
/** "last Friday", "3rd Tuesday" */
const NTH_WEEKDAYS = allowPrefix(matchBeforeDay, [
  [matchOccurrence, matchWeekday],
  [matchNumericOccurrence, matchAfterDay, matchWeekday],
  [matchWeekday, matchOccurrence],
]);
/** What follows "end of" or "the last Friday of". */
const PERIODS = [[matchMonth], [matchMonth, matchYear], [matchUnit], ...SHIFTED_UNITS];
/** "3 days", "أسبوعين" */
const DURATIONS = [[matchCount, matchUnit], [matchDuration]];

/** The patterns hold for every language, because each has both word orders. */
export const DATE_PATTERNS: readonly DatePattern[] = [
  ...allowPrefix(matchWeekday, [...DAYS_IN_MONTHS, ...DAYS_IN_YEARS, ...MARKED_DAYS]),
  [matchYear, matchMonth, matchDay],
  ...SHIFTED_UNITS,
  ...combineInBothOrders([...MARKED_DAYS, ...WEEKDAYS], SHIFTED_UNITS),
  ...combinePatterns([[matchWeekday, matchAfterDay]], SHIFTED_UNITS),
  ...combineInBothOrders([[matchOrdinalDay], [matchOrdinalDay, matchDayWord]], SHIFTED_MONTHS),
  ...combineInBothOrders([[matchPosition], ...NTH_WEEKDAYS], PERIODS),
  ...WEEKDAYS,
  ...allowPrefix(matchBeforeDay, combineInBothOrders([[matchShift]], [[matchWeekday]])),
  [matchStandaloneDay],
  [matchDayOffset],
  [matchHoliday],
  [matchUnitEnd],
];
export const FUTURE_DURATION_PATTERNS = [
  ...combinePatterns([[matchBeforeDuration]], DURATIONS),
  ...combinePatterns(DURATIONS, [[matchAfterDuration]]),
  [matchBeforeDuration, matchCount, matchUnit, matchAfterDuration],
  [matchCountRange, matchUnit],
];
export const PAST_DURATION_PATTERNS = [
  ...combinePatterns([[matchAgoBefore]], DURATIONS),
  ...combinePatterns(DURATIONS, [[matchAgoAfter]]),
];
