import {
  addDays,
  getDigestTrigger,
  getLocalDate,
  getLocalTimestamp,
  type CalendarDate,
  type Digest,
  type DigestStatus,
  type DigestTrigger,
  type TimeOfDay,
  type Timestamp,
} from '@iou/core';
import type { DigestHistory } from './digestHistory';

/** Westward travel can move the local date back by up to two days. */
const RETAINED_DAY_COUNT = 2;

interface DeviceState {
  now: Timestamp;
  digestTime: TimeOfDay;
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

function getStatus(date: CalendarDate, { now, pendingIds, history }: DeviceState): DigestStatus {
  if (pendingIds.includes(getNotificationId(date))) return 'pending';
  return (history[date] ?? Infinity) <= now ? 'delivered' : 'unscheduled';
}

/** Returns the digests that must be pending, and the history once they are. */
export function planDigests(
  digests: readonly Digest[],
  state: DeviceState,
): { plannedDigests: PlannedDigest[]; history: DigestHistory } {
  const { now, digestTime } = state;
  const plannedDigests = digests.flatMap((digest) => {
    const { date } = digest;
    const trigger = getDigestTrigger(date, digestTime, getStatus(date, state), now);
    const firesAt = Math.max(now, getLocalTimestamp(date, digestTime));
    return trigger ? { id: getNotificationId(date), digest, trigger, firesAt } : [];
  });

  const firstRetainedDate = addDays(getLocalDate(now), -RETAINED_DAY_COUNT);
  const deliveredEntries = Object.entries(state.history).filter(
    ([date]) => date >= firstRetainedDate && getStatus(date, state) === 'delivered',
  );
  const history = Object.fromEntries(deliveredEntries);
  for (const { digest, firesAt } of plannedDigests) history[digest.date] = firesAt;
  return { plannedDigests, history };
}
