import type { CurrencyCode } from '../money';
import type { ItemStatistics } from './itemStatistics';

export const AGE_RANGES = ['underWeek', 'underMonth', 'underQuarter', 'older'] as const;
export type AgeRange = (typeof AGE_RANGES)[number];

/** Minor units of one currency. */
export type OutstandingByAge = Record<AgeRange, number>;

function getAgeRange(dayCount: number): AgeRange {
  if (dayCount < 7) return 'underWeek';
  if (dayCount < 30) return 'underMonth';
  return dayCount < 90 ? 'underQuarter' : 'older';
}

export function sumOutstandingByAge(
  statistics: readonly ItemStatistics[],
): Map<CurrencyCode, OutstandingByAge> {
  const totalsByCurrency = new Map<CurrencyCode, OutstandingByAge>();
  for (const { outstandingMoney, waitedDayCount } of statistics) {
    if (!outstandingMoney) continue;
    const { currency, amountMinorUnits } = outstandingMoney;
    const totals = totalsByCurrency.get(currency) ?? {
      underWeek: 0,
      underMonth: 0,
      underQuarter: 0,
      older: 0,
    };
    totals[getAgeRange(waitedDayCount)] += amountMinorUnits;
    totalsByCurrency.set(currency, totals);
  }
  return totalsByCurrency;
}
