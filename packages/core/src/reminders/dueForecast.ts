import type { Item } from '../items/item';
import { compareItemsByStart } from '../items/itemOrder';
import type { PendingReminders } from './pendingReminders';

/** The number of items that a digest or a widget lists. */
export const TOP_ITEM_COUNT = 3;

interface DueItems {
  dueItemCount: number;
  /** At most `TOP_ITEM_COUNT`, oldest first. */
  oldestDueItems: Item[];
}

/** A day number on which items become due, with all that is due by then. */
interface ForecastEntry extends DueItems {
  day: number;
  oldestNewlyDueItems: Item[];
}

/** What is due on each coming day, provided that no item changes. Sorted by day. */
export type DueForecast = readonly ForecastEntry[];

/** Takes linear time, where sorting all of `items` would not. */
function selectOldestItems(items: readonly Item[]): Item[] {
  let oldestItems: Item[] = [];
  for (const item of items) {
    const lastItem = oldestItems[TOP_ITEM_COUNT - 1];
    if (lastItem && compareItemsByStart(lastItem, item) < 0) continue;
    oldestItems = [...oldestItems, item].sort(compareItemsByStart).slice(0, TOP_ITEM_COUNT);
  }
  return oldestItems;
}

export function buildDueForecast(reminders: readonly PendingReminders[]): DueForecast {
  const itemsByDay = new Map<number, Item[]>();
  for (const { item, firstDueDay } of reminders) {
    const items = itemsByDay.get(firstDueDay);
    if (items) items.push(item);
    else itemsByDay.set(firstDueDay, [item]);
  }

  let dueItemCount = 0;
  let oldestDueItems: Item[] = [];
  return [...itemsByDay]
    .sort(([firstDay], [secondDay]) => firstDay - secondDay)
    .map(([day, items]) => {
      const oldestNewlyDueItems = selectOldestItems(items);
      dueItemCount += items.length;
      oldestDueItems = selectOldestItems([...oldestDueItems, ...oldestNewlyDueItems]);
      return { day, dueItemCount, oldestDueItems, oldestNewlyDueItems };
    });
}

export function getDueItems(forecast: DueForecast, day: number): DueItems {
  return forecast.findLast((entry) => entry.day <= day) ?? { dueItemCount: 0, oldestDueItems: [] };
}

/** The first items that are not due on `day`: by the day on which they will be, then oldest first. */
export function getUpcomingItems(forecast: DueForecast, day: number): Item[] {
  return forecast
    .filter((entry) => entry.day > day)
    .slice(0, TOP_ITEM_COUNT)
    .flatMap((entry) => entry.oldestNewlyDueItems);
}
