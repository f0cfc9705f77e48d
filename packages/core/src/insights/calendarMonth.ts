import { addMonths, type CalendarDate } from '../calendar';

/** A month as `YYYY-MM`. String order is date order. */
export type CalendarMonth = string;

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getFirstDate(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

export function shiftMonth(month: CalendarMonth, monthCount: number): CalendarMonth {
  return getMonth(addMonths(getFirstDate(month), monthCount));
}

/** The `monthCount` months that end with `lastMonth`, oldest first. */
export function listMonths(lastMonth: CalendarMonth, monthCount: number): CalendarMonth[] {
  return Array.from({ length: monthCount }, (_, index) =>
    shiftMonth(lastMonth, index + 1 - monthCount),
  );
}
