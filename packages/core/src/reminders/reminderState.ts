import {
  getLocalDate,
  getLocalTimestamp,
  type CalendarDate,
  type TimeOfDay,
  type Timestamp,
} from '../calendar';
import { findLatestEvent, type Item } from '../items/item';
import type { Tier } from '../tiers';
import { getReminderPosition } from './reminderDates';

const MAX_SEQUENCE_STEP = 4;

/** Changes only at midnight, at the digest time and with the tier, so it can key a cache. */
export interface ReminderContext {
  today: CalendarDate;
  hasDigestTimePassed: boolean;
  tier: Tier;
}

export interface ReminderState {
  /** The date of the first reminder later than now. It fires at the digest time. */
  nextReminderDate: CalendarDate | null;
  /** The number of reminders that have fired, capped at 4. */
  sequenceStep: number;
  isDue: boolean;
}

export function buildReminderContext(
  now: Timestamp,
  digestTime: TimeOfDay,
  tier: Tier,
): ReminderContext {
  const today = getLocalDate(now);
  return { today, hasDigestTimePassed: now >= getLocalTimestamp(today, digestTime), tier };
}

/** The local date on which the owner last nudged or logged a payment. */
export function getLastFollowUpDate(item: Item): CalendarDate | null {
  const event = findLatestEvent(item, ['nudge', 'payment']);
  return event && getLocalDate(event.at);
}

export function getReminderState(item: Item, context: ReminderContext): ReminderState {
  const { today, hasDigestTimePassed, tier } = context;
  const { latestDate, nextDate, passedCount } = getReminderPosition(item, tier, today);
  const isPendingToday = latestDate === today && !hasDigestTimePassed;
  return {
    nextReminderDate: isPendingToday ? today : nextDate,
    sequenceStep: Math.min(MAX_SEQUENCE_STEP, isPendingToday ? passedCount - 1 : passedCount),
    isDue: latestDate !== null && latestDate > (getLastFollowUpDate(item) ?? ''),
  };
}
