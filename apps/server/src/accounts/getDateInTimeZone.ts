import type { CalendarDate, Timestamp } from '@iou/core';

/** Uses UTC when the device reported a `timeZone` that this runtime does not know. */
export function getDateInTimeZone(timestamp: Timestamp, timeZone: string): CalendarDate {
  try {
    // The Swedish locale formats a date as YYYY-MM-DD.
    return new Date(timestamp).toLocaleDateString('sv', { timeZone });
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    return getDateInTimeZone(timestamp, 'UTC');
  }
}
