import {
  addDays,
  getLocalDate,
  getLocalTimestamp,
  type CalendarDate,
  type TimeOfDay,
  type Timestamp,
} from '../calendar';
import type { Digest } from './digests';

/** Westward travel can move the local date back by up to two days. */
const RETAINED_DAY_COUNT = 2;

/** A wall-clock time in the device's time zone, or at once. */
export type DigestTrigger = { date: CalendarDate; time: TimeOfDay } | 'immediate';

/** The time for which each date's digest was scheduled. The system keeps no record of past ones. */
export type DigestHistory = Record<CalendarDate, Timestamp>;

interface DeviceState {
  now: Timestamp;
  digestTime: TimeOfDay;
  /** The ids of the notifications that have not fired yet. */
  pendingIds: readonly string[];
  history: DigestHistory;
}

export interface PlannedDigest {
  id: string;
  digest: Digest;
  trigger: DigestTrigger;
  firesAt: Timestamp;
}

function getNotificationId(date: CalendarDate): string {
  return `digest-${date}`;
}

function isPending(date: CalendarDate, { pendingIds }: DeviceState): boolean {
  return pendingIds.includes(getNotificationId(date));
}

function isDelivered(date: CalendarDate, state: DeviceState): boolean {
  return !isPending(date, state) && (state.history[date] ?? Infinity) <= state.now;
}

function planDigest(digest: Digest, state: DeviceState): PlannedDigest | null {
  const { date } = digest;
  const { now, digestTime } = state;
  if (isDelivered(date, state)) return null;

  const id = getNotificationId(date);
  const firesAt = getLocalTimestamp(date, digestTime);
  if (firesAt > now) return { id, digest, trigger: { date, time: digestTime }, firesAt };
  return isPending(date, state) ? { id, digest, trigger: 'immediate', firesAt: now } : null;
}

/**
 * Returns the digests to schedule, and the history once they are scheduled. A change of the digest
 * time or the time zone can move today's time across `now` in either direction: a delivered digest
 * is then not repeated, and a pending one fires at once.
 */
export function planDigests(
  digests: readonly Digest[],
  state: DeviceState,
): { plannedDigests: PlannedDigest[]; history: DigestHistory } {
  const plannedDigests = digests.flatMap((digest) => planDigest(digest, state) ?? []);
  const firstRetainedDate = addDays(getLocalDate(state.now), -RETAINED_DAY_COUNT);
  const deliveredEntries = Object.entries(state.history).filter(
    ([date]) => date >= firstRetainedDate && isDelivered(date, state),
  );
  const history = Object.fromEntries(deliveredEntries);
  for (const { digest, firesAt } of plannedDigests) history[digest.date] = firesAt;
  return { plannedDigests, history };
}
