import { getMonth, listMonths, shiftMonth, type CalendarMonth, type Insights } from '@iou/core';
import { useState } from 'react';
import { useToday } from '../../state/useLocalState';

const PAGE_MONTH_COUNT = 6;

export interface MonthSelection {
  /** The months of the chart, oldest first. */
  months: CalendarMonth[];
  selectedMonth: CalendarMonth;
  selectMonth: (month: CalendarMonth) => void;
  /** `null` when no earlier month has data. */
  showEarlierMonths: (() => void) | null;
  /** `null` when the chart ends with the current month. */
  showLaterMonths: (() => void) | null;
}

/** Until the user selects one of the visible months, the latest one with data is selected. */
export function useMonthSelection({ recapsByMonth }: Insights): MonthSelection {
  const today = useToday();
  const [pageIndex, setPageIndex] = useState(0);
  const [chosenMonth, selectMonth] = useState<CalendarMonth | null>(null);

  const lastMonth = shiftMonth(getMonth(today), -pageIndex * PAGE_MONTH_COUNT);
  const months = listMonths(lastMonth, PAGE_MONTH_COUNT);
  const previousPageLastMonth = shiftMonth(lastMonth, -PAGE_MONTH_COUNT);
  const hasEarlierData = [...recapsByMonth.keys()].some((month) => month <= previousPageLastMonth);
  return {
    months,
    selectedMonth:
      months.find((month) => month === chosenMonth) ??
      months.findLast((month) => recapsByMonth.has(month)) ??
      lastMonth,
    selectMonth,
    showEarlierMonths: hasEarlierData ? () => setPageIndex(pageIndex + 1) : null,
    showLaterMonths: pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : null,
  };
}
