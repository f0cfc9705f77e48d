import {
  countDaysBetween,
  countWaitingDays,
  findLatestEvent,
  getEffectiveStatus,
  getLocalDate,
  getRemainingMoney,
  getUrgency,
  isOpen,
  isPaidInFull,
  type CalendarDate,
  type Item,
  type ReminderState,
} from '@iou/core';
import { msg, plural } from '@lingui/core/macro';
import type { Language } from '../i18n/language';
import type { ColorName } from '../theme/colors';

export function describeResolution(item: Item, { i18n }: Language): string {
  if (item.resolution === 'forgiven') return i18n._(msg`Forgiven`);
  if (item.resolution === 'cancelled') return i18n._(msg`Cancelled`);
  if (item.amountMinorUnits !== null) return i18n._(msg`Paid in full`);
  return i18n._(item.kind === 'item' ? msg`Returned` : msg`Resolved`);
}

/** "$60.00", "You owe $60.00" or "Paid in full". `null` for an item without an amount. */
export function describeRemainingAmount(item: Item, { i18n, formatter }: Language): string | null {
  const remainingMoney = getRemainingMoney(item);
  if (!remainingMoney) return null;
  if (remainingMoney.amountMinorUnits === 0) return i18n._(msg`Paid in full`);
  const amount = formatter.formatMoney(remainingMoney);
  return item.direction === 'payable' ? i18n._(msg`You owe ${amount}`) : amount;
}

/** "Waiting 9 days", "Open 9 days" for a payable item, or how a resolved item ended. */
export function describeWaitingTime(item: Item, today: CalendarDate, language: Language): string {
  if (!isOpen(item)) return describeResolution(item, language);
  const dayCount = countWaitingDays(item, today);
  return language.i18n._(
    item.direction === 'payable'
      ? msg({ message: plural(dayCount, { one: 'Open # day', other: 'Open # days' }) })
      : msg({ message: plural(dayCount, { one: 'Waiting # day', other: 'Waiting # days' }) }),
  );
}

export function getWaitingTimeColor(item: Item, today: CalendarDate): ColorName {
  if (!isOpen(item)) return item.resolution === 'settled' ? 'primary' : 'textSecondary';
  const urgency = getUrgency(item, today);
  return urgency === 'normal' ? 'text' : urgency;
}

function describePromise(
  promisedDate: CalendarDate,
  today: CalendarDate,
  { i18n, formatter }: Language,
): string {
  const dayCount = countDaysBetween(today, promisedDate);
  if (dayCount === -1) return i18n._(msg`Promised for yesterday`);
  if (dayCount === 0) return i18n._(msg`Promised for today`);
  if (dayCount === 1) return i18n._(msg`Promised for tomorrow`);
  const date = formatter.formatRelativeDate(promisedDate, today);
  return i18n._(msg`Promised for ${date}`);
}

function describeReminder(
  reminderDate: CalendarDate,
  today: CalendarDate,
  { i18n, formatter }: Language,
): string {
  const dayCount = countDaysBetween(today, reminderDate);
  if (dayCount === 0) return i18n._(msg`Reminder today`);
  if (dayCount === 1) return i18n._(msg`Reminder tomorrow`);
  const date = formatter.formatRelativeDate(reminderDate, today);
  return i18n._(msg`Reminder on ${date}`);
}

function describeNudge(nudgeDate: CalendarDate, today: CalendarDate, { i18n }: Language): string {
  const dayCount = countDaysBetween(nudgeDate, today);
  if (dayCount <= 0) return i18n._(msg`Nudged today`);
  if (dayCount === 1) return i18n._(msg`Nudged yesterday`);
  return i18n._(
    msg({ message: plural(dayCount, { one: 'Nudged # day ago', other: 'Nudged # days ago' }) }),
  );
}

/** The caption under the waiting time: what happens next, or why the item is due. */
export function describeNextStep(
  item: Item,
  { isDue, nextReminderDate }: ReminderState,
  today: CalendarDate,
  language: Language,
): string {
  const { i18n, formatter } = language;
  const status = getEffectiveStatus(item, today);
  if (item.resolvedAt !== null) {
    return formatter.formatRelativeDate(getLocalDate(item.resolvedAt), today);
  }
  if (isPaidInFull(item)) return i18n._(msg`Paid in full`);
  if (status === 'responded') return i18n._(msg`Responded · reminders paused`);
  if (status === 'snoozed' && item.snoozedUntil !== null) {
    const date = formatter.formatDate(item.snoozedUntil, today);
    return i18n._(msg`Snoozed until ${date}`);
  }
  if (item.promisedDate !== null && (isDue || item.promisedDate >= today)) {
    return describePromise(item.promisedDate, today, language);
  }
  if (!isDue && nextReminderDate !== null) {
    return describeReminder(nextReminderDate, today, language);
  }
  const nudge = findLatestEvent(item, ['nudge']);
  if (nudge) return describeNudge(getLocalDate(nudge.at), today, language);
  return i18n._(isDue ? msg`Time to follow up` : msg`No more reminders`);
}
