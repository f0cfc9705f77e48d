import { addDays, getLocalDate, type CalendarDate } from '../calendar';
import type { EventOfType, Mutation } from '../contracts';
import { getUnhandledLinkResponses, isOpen, type Item } from './item';
import {
  buildEventInsert,
  buildItemUpdate,
  WAITING_STATUS_FIELDS,
  type ActionContext,
} from './mutationBuilders';

export const SNOOZE_DAY_COUNTS = [1, 3, 7] as const;

/** Every decision of the owner about an item also answers its pending link responses. */
export function markLinkResponsesHandled(item: Item, context: ActionContext): Mutation[] {
  return getUnhandledLinkResponses(item).map(({ id: eventId }) =>
    buildEventInsert(item.id, { type: 'link_response_handled', payload: { eventId } }, context),
  );
}

/** Reminders of a responded item stay paused until the owner acts on it. */
export function resumeReminders(item: Item, context: ActionContext): Mutation[] {
  return item.status === 'responded' ? [buildItemUpdate(item, WAITING_STATUS_FIELDS, context)] : [];
}

export function snoozeItem(item: Item, dayCount: number, context: ActionContext): Mutation[] {
  const until = addDays(getLocalDate(context.now), dayCount);
  const fields = { ...WAITING_STATUS_FIELDS, status: 'snoozed', snoozedUntil: until } as const;
  return [
    buildItemUpdate(item, fields, context),
    buildEventInsert(item.id, { type: 'snooze', payload: { until } }, context),
    ...markLinkResponsesHandled(item, context),
  ];
}

export function markResponded(item: Item, context: ActionContext): Mutation[] {
  return [
    buildItemUpdate(item, { ...WAITING_STATUS_FIELDS, status: 'responded' }, context),
    buildEventInsert(item.id, { type: 'responded', payload: {} }, context),
    ...markLinkResponsesHandled(item, context),
  ];
}

export function logPromise(item: Item, date: CalendarDate, context: ActionContext): Mutation[] {
  const payload = { date, previousDate: item.promisedDate };
  return [
    buildItemUpdate(item, { ...WAITING_STATUS_FIELDS, promisedDate: date }, context),
    buildEventInsert(item.id, { type: 'promise', payload }, context),
    ...markLinkResponsesHandled(item, context),
  ];
}

export function logNudge(
  item: Item,
  payload: EventOfType<'nudge'>['payload'],
  context: ActionContext,
): Mutation[] {
  return [
    buildEventInsert(item.id, { type: 'nudge', payload }, context),
    ...resumeReminders(item, context),
    ...markLinkResponsesHandled(item, context),
  ];
}

export function reopenItem(item: Item, context: ActionContext): Mutation[] {
  if (isOpen(item)) return [];
  return [
    buildItemUpdate(item, WAITING_STATUS_FIELDS, context),
    buildEventInsert(item.id, { type: 'reopened', payload: { isUndo: false } }, context),
  ];
}
