import {
  afterDay,
  afterDuration,
  agoAfter,
  agoBefore,
  bareDay,
  beforeDay,
  beforeDuration,
  count,
  countRange,
  day,
  dayOffset,
  dayWord,
  duration,
  holiday,
  month,
  numericOccurrence,
  occurrence,
  position,
  shift,
  unit,
  weekday,
  year,
  type DateSymbol,
} from './dateSymbols';

export type DatePattern = readonly DateSymbol[];

function combinePatterns(
  firsts: readonly DatePattern[],
  seconds: readonly DatePattern[],
): DatePattern[] {
  return firsts.flatMap((first) => seconds.map((second) => [...first, ...second]));
}

function combineInBothOrders(
  firsts: readonly DatePattern[],
  seconds: readonly DatePattern[],
): DatePattern[] {
  return [...combinePatterns(firsts, seconds), ...combinePatterns(seconds, firsts)];
}

/** Adds a copy of each pattern with `prefix` in front. */
function allowPrefix(prefix: DateSymbol, patterns: readonly DatePattern[]): DatePattern[] {
  return [...patterns, ...combinePatterns([[prefix]], patterns)];
}

const MARKED_DAYS = [
  ...allowPrefix(beforeDay, [
    [day, afterDay],
    [day, afterDay, dayWord],
  ]),
  [beforeDay, bareDay],
];
const DAYS_IN_MONTHS = allowPrefix(
  beforeDay,
  combineInBothOrders([[day], [day, afterDay]], [[month]]),
);
const SHIFTED_UNITS = combineInBothOrders([[shift]], [[unit]]);
const NTH_WEEKDAYS = allowPrefix(beforeDay, [
  [occurrence, weekday],
  [numericOccurrence, afterDay, weekday],
  [weekday, occurrence],
]);
const MONTHS = [[month], [month, year], [unit], ...SHIFTED_UNITS];
const LENGTHS = [[count, unit], [duration]];

/** The patterns hold for every language, because each has both word orders. */
export const DATE_PATTERNS: readonly DatePattern[] = [
  ...allowPrefix(weekday, [...DAYS_IN_MONTHS, ...combinePatterns(DAYS_IN_MONTHS, [[year]])]),
  ...allowPrefix(weekday, MARKED_DAYS),
  [year, month, day],
  ...SHIFTED_UNITS,
  ...combineInBothOrders([...MARKED_DAYS, [weekday], [beforeDay, weekday]], SHIFTED_UNITS),
  ...combineInBothOrders([[position], ...NTH_WEEKDAYS], MONTHS),
  ...allowPrefix(beforeDay, [[weekday], [shift, weekday], [weekday, shift]]),
  [dayOffset],
  [holiday],
];
export const FUTURE_DURATION_PATTERNS = [
  ...combinePatterns([[beforeDuration]], LENGTHS),
  ...combinePatterns(LENGTHS, [[afterDuration]]),
  [beforeDuration, count, unit, afterDuration],
  [countRange, unit],
];
export const PAST_DURATION_PATTERNS = [
  ...combinePatterns([[agoBefore]], LENGTHS),
  ...combinePatterns(LENGTHS, [[agoAfter]]),
];
