import { fromDayNumber, type CalendarDate } from '../calendar';
import type { Item } from '../items/item';
import { buildDueForecast, getDueItems } from './dueForecast';
import { listPendingReminders } from './pendingReminders';
import { REPEAT_INTERVAL_DAYS, type ReminderSchedule } from './reminderSchedule';
import type { ReminderContext } from './reminderState';

/** iOS keeps 64 pending notifications. */
export const MAX_DIGEST_COUNT = 60;

export interface Digest {
  date: CalendarDate;
  /** The number of items that are due on `date`, provided that nothing changes until then. */
  dueItemCount: number;
  /** The first three due items, oldest first. */
  topItems: Item[];
}

function listDigestDays(schedules: readonly ReminderSchedule[]): number[] {
  const days = new Set<number>();
  // The earliest weekly series of a weekday contains all later series of that weekday.
  const firstRepeatDayByWeekday = new Map<number, number>();
  for (const { fixedDays, firstRepeatDay } of schedules) {
    for (const day of fixedDays) days.add(day);
    if (firstRepeatDay === null) continue;
    const weekday = firstRepeatDay % REPEAT_INTERVAL_DAYS;
    if (firstRepeatDay < (firstRepeatDayByWeekday.get(weekday) ?? Infinity)) {
      firstRepeatDayByWeekday.set(weekday, firstRepeatDay);
    }
  }
  for (const firstRepeatDay of firstRepeatDayByWeekday.values()) {
    for (let index = 0; index < MAX_DIGEST_COUNT; index += 1) {
      days.add(firstRepeatDay + index * REPEAT_INTERVAL_DAYS);
    }
  }
  return [...days].sort((first, second) => first - second).slice(0, MAX_DIGEST_COUNT);
}

/** The next digests, from today on: one for each date on which a reminder falls. */
export function buildDigests(
  items: Iterable<Item>,
  { today, tier }: Pick<ReminderContext, 'today' | 'tier'>,
): Digest[] {
  const reminders = listPendingReminders(items, today, tier);
  const forecast = buildDueForecast(reminders);
  return listDigestDays(reminders).map((day) => {
    const { dueItemCount, oldestDueItems } = getDueItems(forecast, day);
    return { date: fromDayNumber(day), dueItemCount, topItems: oldestDueItems };
  });
}
