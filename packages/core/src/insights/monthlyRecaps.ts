import type { CurrencyCode } from '../money';
import { getMonth, type CalendarMonth } from './calendarMonth';
import type { ItemStatistics } from './itemStatistics';

export interface MonthlyRecap {
  /** The unvoided payments received in the month, in minor units. */
  recoveredByCurrency: Map<CurrencyCode, number>;
  resolvedCount: number;
  /** The resolved items of kind `item` that came back. */
  returnedObjectCount: number;
  /** The settled item that took longest. */
  longestWait: { title: string; dayCount: number } | null;
}

function addResolvedItem(recap: MonthlyRecap, { item, waitedDayCount }: ItemStatistics): void {
  recap.resolvedCount += 1;
  if (item.resolution !== 'settled') return;
  if (item.kind === 'item') recap.returnedObjectCount += 1;
  if (waitedDayCount > (recap.longestWait?.dayCount ?? 0)) {
    recap.longestWait = { title: item.title, dayCount: waitedDayCount };
  }
}

/** Has an entry only for a month with a payment or a resolution. */
export function buildMonthlyRecaps(
  statistics: readonly ItemStatistics[],
): Map<CalendarMonth, MonthlyRecap> {
  const recaps = new Map<CalendarMonth, MonthlyRecap>();

  function getRecap(month: CalendarMonth): MonthlyRecap {
    let recap = recaps.get(month);
    if (!recap) {
      recap = {
        recoveredByCurrency: new Map(),
        resolvedCount: 0,
        returnedObjectCount: 0,
        longestWait: null,
      };
      recaps.set(month, recap);
    }
    return recap;
  }

  for (const itemStatistics of statistics) {
    const { item, resolvedMonth } = itemStatistics;
    if (resolvedMonth !== null) addResolvedItem(getRecap(resolvedMonth), itemStatistics);
    for (const { paidAt, currency, amountMinorUnits, voidedAt } of item.payments) {
      if (voidedAt !== null) continue;
      const totals = getRecap(getMonth(paidAt)).recoveredByCurrency;
      totals.set(currency, (totals.get(currency) ?? 0) + amountMinorUnits);
    }
  }
  return recaps;
}
