import { toDayNumber } from '../calendar';
import type { ItemFields } from '../contracts';
import { TIER_CAPABILITIES, type Tier } from '../tiers';

export type ReminderFields = Pick<
  ItemFields,
  'status' | 'direction' | 'startedAt' | 'promisedDate' | 'snoozedUntil' | 'isSequenceEnabled'
>;

const START_OFFSET_DAYS = [3, 5, 9];
const PROMISE_OFFSET_DAYS = [1, 3, 7];
export const REPEAT_INTERVAL_DAYS = 7;

/** Day numbers: `fixedDays` in order, then every seventh day from `firstRepeatDay`. */
export interface ReminderSchedule {
  fixedDays: number[];
  firstRepeatDay: number | null;
}

function buildBaseSchedule(item: ReminderFields, tier: Tier): ReminderSchedule {
  const anchorDay = toDayNumber(item.promisedDate ?? item.startedAt);
  const offsets = item.promisedDate === null ? START_OFFSET_DAYS : PROMISE_OFFSET_DAYS;
  const hasSequence = item.isSequenceEnabled && TIER_CAPABILITIES[tier].reminderSequence;
  const fixedDays = (hasSequence ? offsets : offsets.slice(0, 1)).map((days) => anchorDay + days);
  if (item.direction === 'payable' && item.promisedDate !== null) fixedDays.unshift(anchorDay);
  const firstRepeatDay = hasSequence ? Math.max(...fixedDays) + REPEAT_INTERVAL_DAYS : null;
  return { fixedDays, firstRepeatDay };
}

export function countRepeatsUpTo(firstRepeatDay: number, day: number): number {
  return Math.max(0, Math.floor((day - firstRepeatDay) / REPEAT_INTERVAL_DAYS) + 1);
}

/** The part of `schedule` that is later than `day`. */
export function getScheduleAfter(schedule: ReminderSchedule, day: number): ReminderSchedule {
  const { fixedDays, firstRepeatDay } = schedule;
  return {
    fixedDays: fixedDays.filter((fixedDay) => fixedDay > day),
    firstRepeatDay:
      firstRepeatDay === null
        ? null
        : firstRepeatDay + countRepeatsUpTo(firstRepeatDay, day) * REPEAT_INTERVAL_DAYS,
  };
}

export function buildReminderSchedule(item: ReminderFields, tier: Tier): ReminderSchedule {
  if (item.status === 'responded' || item.status === 'resolved') {
    return { fixedDays: [], firstRepeatDay: null };
  }
  const schedule = buildBaseSchedule(item, tier);
  if (item.status !== 'snoozed' || item.snoozedUntil === null) return schedule;

  const snoozeEndDay = toDayNumber(item.snoozedUntil);
  const { fixedDays, firstRepeatDay } = getScheduleAfter(schedule, snoozeEndDay);
  return { fixedDays: [snoozeEndDay, ...fixedDays], firstRepeatDay };
}
