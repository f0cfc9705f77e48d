import { getLocalDate, type CalendarDate } from '../calendar';
import { countWaitingDays, getRemainingMoney, isOpen, type Item } from '../items';
import type { Money } from '../money';
import { getMonth, type CalendarMonth } from './calendarMonth';
import { getPromiseOutcomes, type PromiseOutcomes } from './promiseOutcomes';

/** What one item contributes to the insights on `today`. */
export interface ItemStatistics extends PromiseOutcomes {
  item: Item;
  today: CalendarDate;
  /** Until the resolution, or until today while the item is open. */
  waitedDayCount: number;
  resolvedMonth: CalendarMonth | null;
  /** `null` unless the item is open with a remaining balance. */
  outstandingMoney: Money | null;
}

const statisticsCache = new WeakMap<Item, ItemStatistics>();

export function getItemStatistics(item: Item, today: CalendarDate): ItemStatistics {
  const cachedStatistics = statisticsCache.get(item);
  if (cachedStatistics?.today === today) return cachedStatistics;

  const resolvedDate = item.resolvedAt === null ? null : getLocalDate(item.resolvedAt);
  const remainingMoney = isOpen(item) ? getRemainingMoney(item) : null;
  const { keptCount, missedCount } = getPromiseOutcomes(item, today);
  const statistics = {
    item,
    today,
    keptCount,
    missedCount,
    waitedDayCount: countWaitingDays(item, resolvedDate ?? today),
    resolvedMonth: resolvedDate && getMonth(resolvedDate),
    outstandingMoney: remainingMoney?.amountMinorUnits === 0 ? null : remainingMoney,
  };
  statisticsCache.set(item, statistics);
  return statistics;
}
