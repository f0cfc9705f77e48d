import type { CalendarDate } from '../calendar';
import type { Item } from '../items';
import type { CurrencyCode } from '../money';
import type { CalendarMonth } from './calendarMonth';
import { getItemStatistics, type ItemStatistics } from './itemStatistics';
import { buildMonthlyRecaps, type MonthlyRecap } from './monthlyRecaps';
import { sumOutstandingByAge, type OutstandingByAge } from './outstandingByAge';
import type { PromiseOutcomes } from './promiseOutcomes';

/** Covers only what others owe the user: a debt that the user repays is not recovered money. */
export interface Insights {
  itemCount: number;
  /** The currencies with recovered or outstanding money, by code. */
  currencies: CurrencyCode[];
  recapsByMonth: Map<CalendarMonth, MonthlyRecap>;
  outstandingByCurrency: Map<CurrencyCode, OutstandingByAge>;
  /** Rounded to whole days. `null` without a resolved item. */
  averageResolutionDayCount: number | null;
  promiseOutcomes: PromiseOutcomes;
}

function getAverageResolutionDayCount(statistics: readonly ItemStatistics[]): number | null {
  const resolved = statistics.filter(({ resolvedMonth }) => resolvedMonth !== null);
  if (resolved.length === 0) return null;
  const totalDayCount = resolved.reduce((sum, { waitedDayCount }) => sum + waitedDayCount, 0);
  return Math.round(totalDayCount / resolved.length);
}

function listStatistics(items: readonly Item[], today: CalendarDate): ItemStatistics[] {
  return items
    .filter((item) => item.direction === 'receivable')
    .map((item) => getItemStatistics(item, today));
}

/** The number of items that `cacheItemStatistics` processes within one frame. */
export const STATISTICS_SLICE_SIZE = 1000;

/** Does most of the work of `buildInsights` for `items` in advance. */
export function cacheItemStatistics(items: readonly Item[], today: CalendarDate): void {
  listStatistics(items, today);
}

export function buildInsights(items: readonly Item[], today: CalendarDate): Insights {
  const statistics = listStatistics(items, today);
  const recapsByMonth = buildMonthlyRecaps(statistics);
  const outstandingByCurrency = sumOutstandingByAge(statistics);
  const recoveredCurrencies = [...recapsByMonth.values()].flatMap((recap) => [
    ...recap.recoveredByCurrency.keys(),
  ]);
  return {
    itemCount: statistics.length,
    currencies: [...new Set([...recoveredCurrencies, ...outstandingByCurrency.keys()])].sort(),
    recapsByMonth,
    outstandingByCurrency,
    averageResolutionDayCount: getAverageResolutionDayCount(statistics),
    promiseOutcomes: {
      keptCount: statistics.reduce((sum, { keptCount }) => sum + keptCount, 0),
      missedCount: statistics.reduce((sum, { missedCount }) => sum + missedCount, 0),
    },
  };
}

export function getRecoveredMinorUnits(
  insights: Insights,
  month: CalendarMonth,
  currency: CurrencyCode,
): number {
  return insights.recapsByMonth.get(month)?.recoveredByCurrency.get(currency) ?? 0;
}
