/** A day without a time or a time zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

export const DAY_MS = 86_400_000;

const CALENDAR_DATE_PATTERN = /^(19|2\d)\d\d-\d\d-\d\d$/;

/** Accepts existing dates from 1900 to 2999. */
export function isCalendarDate(text: string): boolean {
  // A day past the end of its month gives an invalid date or a day of the next month.
  return CALENDAR_DATE_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

/** Does not validate. `month` is 1-12. */
export function buildCalendarDate(year: number, month: number, day: number): CalendarDate {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** `month` is 1-12. */
export function getDateParts(date: CalendarDate): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Days since 1970-01-01. `Date.parse` reads a date-only string as UTC, where every day has 24 hours. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Clamps to the last day of the target month: 31 January plus one month is 28 or 29 February. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const { year, month, day } = getDateParts(date);
  const sameDayMs = Date.UTC(year, month - 1 + monthCount, day);
  const lastDayMs = Date.UTC(year, month + monthCount, 0);
  return fromDayNumber(Math.min(sameDayMs, lastDayMs) / DAY_MS);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}
