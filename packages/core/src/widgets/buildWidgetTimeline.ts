import { addDays, toDayNumber, type CalendarDate } from '../calendar';
import { countWaitingDays, getUrgency, type Item, type Urgency } from '../items';
import {
  buildDueForecast,
  getDueItems,
  getUpcomingItems,
  TOP_ITEM_COUNT,
} from '../reminders/dueForecast';
import { listPendingReminders } from '../reminders/pendingReminders';
import type { Tier } from '../tiers';

export const WIDGET_TIMELINE_DAY_COUNT = 30;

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

/** Returns one entry a day from `today`, so that the widgets advance while the app is closed. */
export function buildWidgetTimeline(
  items: Iterable<Item>,
  today: CalendarDate,
  tier: Tier,
): WidgetDay[] {
  const forecast = buildDueForecast(listPendingReminders(items, today, tier));
  return Array.from({ length: WIDGET_TIMELINE_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    const day = toDayNumber(date);
    const { dueItemCount, oldestDueItems } = getDueItems(forecast, day);
    const topItems = [...oldestDueItems, ...getUpcomingItems(forecast, day)]
      .slice(0, TOP_ITEM_COUNT)
      .map((item) => ({
        item,
        waitingDayCount: countWaitingDays(item, date),
        urgency: getUrgency(item, date),
      }));
    return { date, dueCount: dueItemCount, topItems };
  });
}
