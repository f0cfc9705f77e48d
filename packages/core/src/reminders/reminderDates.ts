import { fromDayNumber, toDayNumber, type CalendarDate } from '../calendar';
import type { Tier } from '../tiers';
import {
  buildReminderSchedule,
  countRepeatsUpTo,
  REPEAT_INTERVAL_DAYS,
  type ReminderFields,
} from './reminderSchedule';

export interface ReminderPosition {
  /** The latest reminder on or before the reference date. */
  latestDate: CalendarDate | null;
  /** The first reminder after the reference date. */
  nextDate: CalendarDate | null;
  /** The number of reminders on or before the reference date. */
  passedCount: number;
}

/** Locates `referenceDate` in the item's reminder schedule, in constant time. */
export function getReminderPosition(
  item: ReminderFields,
  tier: Tier,
  referenceDate: CalendarDate,
): ReminderPosition {
  const referenceDay = toDayNumber(referenceDate);
  const { fixedDays, firstRepeatDay } = buildReminderSchedule(item, tier);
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
