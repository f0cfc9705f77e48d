import {
  buildCalendarDate,
  fromDayNumber,
  isCalendarDate,
  type CalendarDate,
} from '../../calendar';
import { parseNumericDate } from '../../quickAdd/dates/numericDate';
import { normalizeDigits } from '../../text';
import type { DateOrder } from '../importResult';
import { findTerm } from './cellTerms';

/** `year` is `null` for a date written without one. */
export interface DateReading {
  year: number | null;
  month: number;
  day: number;
}

/** A date in each order that gives an existing day. Both are equal unless it is all numbers. */
export type DateCell = Record<DateOrder, DateReading | null>;

const MAX_CELL_LENGTH = 64;
const TIME_SUFFIX = /(?:T|[\s,]+(?:at )?)\d{1,2}(?::\d\d| ?[ap]\.?m\b).*$/i;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th|º|°)/gi;

/** Spreadsheets count days from 1899-12-30. The range covers 1982 to 2064. */
const SERIAL_DATE = /^[3-5]\d{4}(?:[.,]\d{5,})?$/;
const UNIX_EPOCH_SERIAL = 25_569;

/** Accepts 29 February in a date without a year. */
const LEAP_YEAR = 2000;

function readYear(text: string): number {
  const year = Number(text);
  if (text.length !== 2) return year;
  return year < 70 ? 2000 + year : 1900 + year;
}

function buildReading(
  yearText: string | undefined,
  month: number,
  day: number,
): DateReading | null {
  const year = yearText === undefined ? null : readYear(yearText);
  const exists = isCalendarDate(buildCalendarDate(year ?? LEAP_YEAR, month, day));
  return exists ? { year, month, day } : null;
}

function buildUnorderedCell(reading: DateReading | null): DateCell {
  return { dayFirst: reading, monthFirst: reading };
}

function readNumericDate(numbers: readonly string[]): DateCell {
  const [first = '', second, third] = numbers;
  if (first.length === 4) {
    return buildUnorderedCell(buildReading(first, Number(second), Number(third)));
  }
  return {
    dayFirst: buildReading(third, Number(second), Number(first)),
    monthFirst: buildReading(third, Number(first), Number(second)),
  };
}

function readNamedMonthDate(month: number, numbers: readonly string[]): DateCell {
  const [first = '', second] = numbers;
  const reading =
    first.length === 4
      ? buildReading(first, month, Number(second))
      : buildReading(second, month, Number(first));
  return buildUnorderedCell(reading);
}

function expandCompactForms(text: string): string {
  if (SERIAL_DATE.test(text)) return fromDayNumber(parseInt(text, 10) - UNIX_EPOCH_SERIAL);
  return text.replace(COMPACT_DATE, '$1-$2-$3');
}

/** Returns 1-12, or `null` for another word. */
export function findMonth(word: string): number | null {
  return findTerm(word, (term) => term.values.month !== undefined)?.values.month ?? null;
}

/** Both readings are `null` for text that is not a date. A time of day is ignored. */
export function readDateCell(cell: string, getMonth: typeof findMonth): DateCell {
  if (cell.length > MAX_CELL_LENGTH) return buildUnorderedCell(null);
  const dateText = normalizeDigits(cell).replace(TIME_SUFFIX, '').replace(ORDINAL_SUFFIX, '');
  const text = expandCompactForms(dateText);
  const numbers = text.match(/\d+/g) ?? [];
  if (numbers.length === 3) return readNumericDate(numbers);
  if (numbers.length > 3) return buildUnorderedCell(null);

  const words = text.match(/[\p{L}\p{M}]+/gu);
  if (!words) return readNumericDate(numbers);
  // The last one, because the Spanish weekday "mar" can precede the month.
  const month = words.map(getMonth).findLast((value) => value !== null);
  return month ? readNamedMonthDate(month, numbers) : buildUnorderedCell(null);
}

export function isAmbiguousDate({ dayFirst, monthFirst }: DateCell): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst.day !== monthFirst.day;
}

/** The order on which all dates that exist in only one order agree, if any. */
export function detectDateOrder(dates: readonly DateCell[]): DateOrder | null {
  const hasDayFirst = dates.some((date) => date.dayFirst && !date.monthFirst);
  const hasMonthFirst = dates.some((date) => date.monthFirst && !date.dayFirst);
  if (hasDayFirst === hasMonthFirst) return null;
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

export function getRegionDateOrder(region: string): DateOrder {
  return parseNumericDate('1/2', region)?.month === 1 ? 'monthFirst' : 'dayFirst';
}

/** A date without a year is its latest occurrence up to `getLatestDate()`. */
export function resolveDateCell(
  date: DateCell,
  order: DateOrder,
  getLatestDate: () => CalendarDate,
): CalendarDate | null {
  const reading = date[order] ?? date.dayFirst ?? date.monthFirst;
  if (!reading) return null;
  const { year, month, day } = reading;
  if (year !== null) return buildCalendarDate(year, month, day);

  const latestDate = getLatestDate();
  const latestYear = Number(latestDate.slice(0, 4));
  const candidates = [latestYear, latestYear - 1].map((value) =>
    buildCalendarDate(value, month, day),
  );
  return candidates.find((value) => value <= latestDate && isCalendarDate(value)) ?? null;
}
