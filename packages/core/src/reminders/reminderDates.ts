import { fromDayNumber, toDayNumber, type CalendarDate } from '../calendar';
import type { ItemFields } from '../contracts';
import { TIER_CAPABILITIES, type Tier } from '../tiers';

export type ReminderFields = Pick<
  ItemFields,
  'status' | 'direction' | 'startedAt' | 'promisedDate' | 'snoozedUntil' | 'isSequenceEnabled'
>;

const START_OFFSET_DAYS = [3, 5, 9];
const PROMISE_OFFSET_DAYS = [1, 3, 7];
const REPEAT_INTERVAL_DAYS = 7;

export interface ReminderPosition {
  /** The latest reminder on or before the reference date. */
  latestDate: CalendarDate | null;
  /** The first reminder after the reference date. */
  nextDate: CalendarDate | null;
  /** The number of reminders on or before the reference date. */
  passedCount: number;
}

/** Day numbers: `fixedDays` in order, then every seventh day from `firstRepeatDay`. */
interface Schedule {
  fixedDays: number[];
  firstRepeatDay: number | null;
}

function buildBaseSchedule(item: ReminderFields, tier: Tier): Schedule {
  const anchorDay = toDayNumber(item.promisedDate ?? item.startedAt);
  const offsets = item.promisedDate === null ? START_OFFSET_DAYS : PROMISE_OFFSET_DAYS;
  const hasSequence = item.isSequenceEnabled && TIER_CAPABILITIES[tier].reminderSequence;
  const fixedDays = (hasSequence ? offsets : offsets.slice(0, 1)).map((days) => anchorDay + days);
  if (item.direction === 'payable' && item.promisedDate !== null) fixedDays.unshift(anchorDay);
  const firstRepeatDay = hasSequence ? Math.max(...fixedDays) + REPEAT_INTERVAL_DAYS : null;
  return { fixedDays, firstRepeatDay };
}

function countRepeatsUpTo(firstRepeatDay: number, day: number): number {
  return Math.max(0, Math.floor((day - firstRepeatDay) / REPEAT_INTERVAL_DAYS) + 1);
}

function buildSchedule(item: ReminderFields, tier: Tier): Schedule {
  if (item.status === 'responded' || item.status === 'resolved') {
    return { fixedDays: [], firstRepeatDay: null };
  }
  const schedule = buildBaseSchedule(item, tier);
  if (item.status !== 'snoozed' || item.snoozedUntil === null) return schedule;

  const snoozeEndDay = toDayNumber(item.snoozedUntil);
  const { fixedDays, firstRepeatDay } = schedule;
  return {
    fixedDays: [snoozeEndDay, ...fixedDays.filter((day) => day > snoozeEndDay)],
    firstRepeatDay:
      firstRepeatDay === null
        ? null
        : firstRepeatDay + countRepeatsUpTo(firstRepeatDay, snoozeEndDay) * REPEAT_INTERVAL_DAYS,
  };
}

/** Locates `referenceDate` in the item's reminder schedule, in constant time. */
export function getReminderPosition(
  item: ReminderFields,
  tier: Tier,
  referenceDate: CalendarDate,
): ReminderPosition {
  const referenceDay = toDayNumber(referenceDate);
  const { fixedDays, firstRepeatDay } = buildSchedule(item, tier);
  let passedCount = fixedDays.filter((day) => day <= referenceDay).length;
  let latestDay = fixedDays[passedCount - 1];
  let nextDay = fixedDays[passedCount];

  if (nextDay === undefined && firstRepeatDay !== null) {
    const repeatCount = countRepeatsUpTo(firstRepeatDay, referenceDay);
    passedCount += repeatCount;
    nextDay = firstRepeatDay + repeatCount * REPEAT_INTERVAL_DAYS;
    if (repeatCount > 0) latestDay = nextDay - REPEAT_INTERVAL_DAYS;
  }
  return {
    latestDate: latestDay === undefined ? null : fromDayNumber(latestDay),
    nextDate: nextDay === undefined ? null : fromDayNumber(nextDay),
    passedCount,
  };
}
