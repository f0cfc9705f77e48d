import { buildCalendarDate, getDateParts, type CalendarDate } from './calendarDate';

/** An instant, in milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A wall-clock time as `HH:mm`, 24-hour. */
export type TimeOfDay = string;

/** The date of `timestamp` in the runtime's time zone. */
export function getLocalDate(timestamp: Timestamp): CalendarDate {
  const date = new Date(timestamp);
  return buildCalendarDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** The wall-clock time of `timestamp` in the runtime's time zone. */
export function getLocalTime(timestamp: Timestamp): TimeOfDay {
  return new Date(timestamp).toTimeString().slice(0, 5);
}

/** Uses the runtime's time zone. A `time` that daylight saving skips moves forward by the gap. */
export function getLocalTimestamp(date: CalendarDate, time: TimeOfDay): Timestamp {
  const { year, month, day } = getDateParts(date);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes).getTime();
}
