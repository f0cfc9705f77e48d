import { getLocalTimestamp, type CalendarDate, type TimeOfDay, type Timestamp } from '../calendar';

/** What became of the notification that an earlier rebuild scheduled for a date. */
export type DigestStatus = 'unscheduled' | 'pending' | 'delivered';

/** A wall-clock time in the device's time zone, or at once. */
export type DigestTrigger = { date: CalendarDate; time: TimeOfDay } | 'immediate';

/**
 * Returns `null` when the digest of `date` must not be scheduled. A change of the digest time or of
 * the time zone can move that time across `now` in either direction, so `status` decides whether
 * the digest is still owed.
 */
export function getDigestTrigger(
  date: CalendarDate,
  time: TimeOfDay,
  status: DigestStatus,
  now: Timestamp,
): DigestTrigger | null {
  if (status === 'delivered') return null;
  if (getLocalTimestamp(date, time) > now) return { date, time };
  return status === 'pending' ? 'immediate' : null;
}
