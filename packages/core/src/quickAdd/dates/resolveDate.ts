import {
  addDays,
  addMonths,
  buildCalendarDate,
  getDateParts,
  getWeekday,
  isCalendarDate,
  type CalendarDate,
} from '../../calendar';

/** What a date expression states. `unit` is in days, as in the vocabularies. */
export interface DateParts {
  year?: number;
  month?: number;
  day?: number;
  weekday?: number;
  /** The occurrence of `weekday` in its month, where -1 is the last. */
  occurrence?: number;
  unit?: number;
  /** The number of units from today, negative in the past. */
  count?: number;
  position?: 'initial' | 'middle' | 'final';
}

/** 1 searches forwards from today and -1 backwards. */
type SearchDirection = 1 | -1;

export const DAY = 1;
const WEEK = 7;
export const MONTH = 30;
export const YEAR = 365;
const MAX_OFFSET_DAYS = 50 * YEAR;
/** 29 February recurs within eight years, and the 31st within two months. */
const MAX_SEARCH_STEPS = 9;
const WEEKDAYS_BY_POSITION = { initial: 1, middle: 3, final: 5 };

function addUnits(date: CalendarDate, unit: number, count: number): CalendarDate {
  const isCalendarUnit = unit % MONTH === 0 || unit % YEAR === 0;
  const monthCount = count * (unit % YEAR === 0 ? (unit / YEAR) * 12 : unit / MONTH);
  if (isCalendarUnit && Number.isInteger(monthCount)) return addMonths(date, monthCount);
  return addDays(date, Math.round(count * unit));
}

function findWeekday(
  date: CalendarDate,
  weekday: number,
  direction: SearchDirection,
): CalendarDate {
  const distance = (direction * (weekday - getWeekday(date)) + WEEK) % WEEK;
  return addDays(date, direction * (distance || WEEK));
}

/** Weeks start on Monday. */
function getDateInWeek(date: CalendarDate, weekday: number): CalendarDate {
  return addDays(date, ((weekday + 6) % WEEK) - ((getWeekday(date) + 6) % WEEK));
}

function getDateInMonth(year: number, month: number, parts: DateParts): CalendarDate | null {
  const firstDate = buildCalendarDate(year, month, 1);
  if (!isCalendarDate(firstDate)) return null;
  const nextFirstDate = addMonths(firstDate, 1);
  const { day, weekday, occurrence, position } = parts;

  if (weekday !== undefined && occurrence !== undefined) {
    if (occurrence === -1) return findWeekday(nextFirstDate, weekday, -1);
    return addDays(findWeekday(addDays(firstDate, -1), weekday, 1), (occurrence - 1) * WEEK);
  }
  if (position === 'final') return addDays(nextFirstDate, -1);
  const date = buildCalendarDate(year, month, day ?? (position === 'middle' ? 15 : 1));
  return isCalendarDate(date) ? date : null;
}

/** The nearest date after today, or up to today, in the stated month or else in any month. */
function searchMonths(
  parts: DateParts,
  today: CalendarDate,
  direction: SearchDirection,
): CalendarDate | null {
  const monthsPerStep = parts.month === undefined ? 1 : 12;
  for (let step = 0; step < MAX_SEARCH_STEPS; step++) {
    const { year, month } = getDateParts(addMonths(today, direction * step * monthsPerStep));
    const date = getDateInMonth(year, parts.month ?? month, parts);
    if (date === null) continue;
    if (direction === 1 ? date > today : date <= today) return date;
  }
  return null;
}

function resolveOffset(parts: DateParts, unit: number, today: CalendarDate): CalendarDate | null {
  const { count = 0, day, weekday, position } = parts;
  if (Math.abs(count * unit) > MAX_OFFSET_DAYS) return null;
  const date = addUnits(today, unit, count);
  const { year, month } = getDateParts(date);

  if (unit === YEAR && position === 'final') return buildCalendarDate(year, 12, 31);
  if (unit === MONTH && (day ?? weekday ?? position) !== undefined)
    return getDateInMonth(year, month, parts);
  if (unit === WEEK && weekday !== undefined) return getDateInWeek(date, weekday);
  if (unit === WEEK && position) return getDateInWeek(date, WEEKDAYS_BY_POSITION[position]);
  return date;
}

/** Returns `null` when `parts` name no existing date. */
export function resolveDate(
  parts: DateParts,
  today: CalendarDate,
  direction: SearchDirection,
): CalendarDate | null {
  const { year, month, day, weekday, unit, count, position } = parts;
  if (year !== undefined && month !== undefined) return getDateInMonth(year, month, parts);
  if (month !== undefined && unit === YEAR) {
    return getDateInMonth(getDateParts(today).year + (count ?? 0), month, parts);
  }
  if (month !== undefined) return searchMonths(parts, today, direction);

  const isAnyMonth = unit === MONTH && count === undefined && position !== 'final';
  if (unit !== undefined && !isAnyMonth) return resolveOffset(parts, unit, today);
  if (isAnyMonth || day !== undefined) return searchMonths(parts, today, direction);
  return weekday === undefined ? null : findWeekday(today, weekday, direction);
}
