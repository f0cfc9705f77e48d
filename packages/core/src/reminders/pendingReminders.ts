import { getLocalTimestamp, toDayNumber, type CalendarDate, type Timestamp } from '../calendar';
import { isOpen, type Item } from '../items/item';
import type { Tier } from '../tiers';
import { buildReminderSchedule, getScheduleAfter, type ReminderSchedule } from './reminderSchedule';
import { getLastFollowUpDate } from './reminderState';

/** An item's reminders from today on that are later than the owner's last follow-up. */
export interface PendingReminders extends ReminderSchedule {
  item: Item;
  /**
   * The day number, from today on, on which the item is first due. It stays due until the owner
   * acts. `Infinity` if it never becomes due.
   */
  firstDueDay: number;
}

/** `startOfToday` changes with the date and with the time zone, as the result does. */
const remindersCache = new WeakMap<
  Item,
  { startOfToday: Timestamp; tier: Tier; reminders: PendingReminders }
>();

function buildPendingReminders(item: Item, todayNumber: number, tier: Tier): PendingReminders {
  const followUpDate = getLastFollowUpDate(item);
  let schedule = buildReminderSchedule(item, tier);
  if (followUpDate !== null) schedule = getScheduleAfter(schedule, toDayNumber(followUpDate));
  const firstDay = schedule.fixedDays[0] ?? schedule.firstRepeatDay ?? Infinity;
  const { fixedDays, firstRepeatDay } = getScheduleAfter(schedule, todayNumber - 1);
  return { item, firstDueDay: Math.max(firstDay, todayNumber), fixedDays, firstRepeatDay };
}

/** One entry per open item. Cached, because digests and widgets read them after every change. */
export function listPendingReminders(
  items: Iterable<Item>,
  today: CalendarDate,
  tier: Tier,
): PendingReminders[] {
  const startOfToday = getLocalTimestamp(today, '00:00');
  const todayNumber = toDayNumber(today);
  return [...items].filter(isOpen).map((item) => {
    const cached = remindersCache.get(item);
    if (cached?.startOfToday === startOfToday && cached.tier === tier) return cached.reminders;
    const reminders = buildPendingReminders(item, todayNumber, tier);
    remindersCache.set(item, { startOfToday, tier, reminders });
    return reminders;
  });
}
