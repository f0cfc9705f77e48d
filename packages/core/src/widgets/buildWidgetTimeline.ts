import { addDays, type CalendarDate } from '../calendar';
import { countWaitingDays, getUrgency, isOpen, type Item, type Urgency } from '../items';
import { getReminderState } from '../reminders';
import type { Tier } from '../tiers';

export const WIDGET_TIMELINE_DAY_COUNT = 30;
const MAX_ROW_COUNT = 3;
/** Sorts after every valid date. */
const NEVER: CalendarDate = '9999-12-31';

export interface WidgetItem {
  item: Item;
  waitingDayCount: number;
  urgency: Urgency;
}

/** What the widgets show on `date`, provided that no item changes until then. */
export interface WidgetDay {
  date: CalendarDate;
  dueCount: number;
  /** The due items, oldest first, followed by the items that become due next. */
  topItems: WidgetItem[];
}

interface ScheduledItem {
  item: Item;
  /** An item stays due until the user acts, so one date decides for every later day. */
  firstDueDate: CalendarDate;
}

/** The timeline is rebuilt after every change, which replaces few of the items. */
const scheduleCache = new WeakMap<Item, ScheduledItem & { today: CalendarDate; tier: Tier }>();

function scheduleItem(item: Item, today: CalendarDate, tier: Tier): ScheduledItem {
  const cached = scheduleCache.get(item);
  if (cached?.today === today && cached.tier === tier) return cached;

  const state = getReminderState(item, { today, tier, hasDigestTimePassed: true });
  const firstDueDate = state.isDue ? today : (state.nextReminderDate ?? NEVER);
  const scheduledItem = { item, firstDueDate, today, tier };
  scheduleCache.set(item, scheduledItem);
  return scheduledItem;
}

function compareAscending(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function compareByAge({ item: first }: ScheduledItem, { item: second }: ScheduledItem): number {
  return compareAscending(first.startedAt, second.startedAt) || first.createdAt - second.createdAt;
}

/** Returns one entry a day from `today`, so that the widgets advance while the app is closed. */
export function buildWidgetTimeline(
  items: Iterable<Item>,
  today: CalendarDate,
  tier: Tier,
): WidgetDay[] {
  const byAge = [...items]
    .filter(isOpen)
    .map((item) => scheduleItem(item, today, tier))
    .sort(compareByAge);
  const byDueDate = [...byAge].sort((first, second) =>
    compareAscending(first.firstDueDate, second.firstDueDate),
  );

  let dueCount = 0;
  return Array.from({ length: WIDGET_TIMELINE_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    while ((byDueDate[dueCount]?.firstDueDate ?? NEVER) <= date) dueCount += 1;

    const upcomingItems = byDueDate.slice(dueCount, dueCount + MAX_ROW_COUNT);
    const topItems = [...findOldestDueItems(byAge, date), ...upcomingItems]
      .slice(0, MAX_ROW_COUNT)
      .map(({ item }) => ({
        item,
        waitingDayCount: countWaitingDays(item, date),
        urgency: getUrgency(item, date),
      }));
    return { date, dueCount, topItems };
  });
}

function findOldestDueItems(byAge: readonly ScheduledItem[], date: CalendarDate): ScheduledItem[] {
  const dueItems: ScheduledItem[] = [];
  for (const scheduledItem of byAge) {
    if (scheduledItem.firstDueDate <= date) dueItems.push(scheduledItem);
    if (dueItems.length === MAX_ROW_COUNT) break;
  }
  return dueItems;
}
