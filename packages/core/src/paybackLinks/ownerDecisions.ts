import type { CalendarDate } from '../calendar';
import type { EventOfType, Mutation } from '../contracts';
import {
  buildItemUpdate,
  getUnhandledLinkResponses,
  isOpen,
  logPromise,
  markLinkResponsesHandled,
  resolveItem,
  resumeReminders,
  snoozeItem,
  type ActionContext,
  type Item,
} from '../items';

export const LINK_RESPONSE_SNOOZE_DAY_COUNT = 3;

interface DateChange {
  date: CalendarDate;
  /** The promised date before the first unhandled request for more time. */
  previousDate: CalendarDate | null;
  /** False when the restore would change nothing, or overwrite a later edit by the owner. */
  isRestorable: boolean;
}

/** All unhandled link responses of an item as one decision for the owner. */
export type PendingDecision = {
  /** Oldest first. */
  replies: EventOfType<'link_reply'>[];
} & ({ type: 'done' } | { type: 'reply' } | ({ type: 'more_time' } & DateChange));

/** The latest `link_done` or `link_more_time` sets the type. Replies accompany it. */
export function getPendingDecision(item: Item): PendingDecision | null {
  const responses = getUnhandledLinkResponses(item);
  if (responses.length === 0 || !isOpen(item)) return null;

  const replies = responses.filter((event) => event.type === 'link_reply');
  const latestClaim = responses.filter((event) => event.type !== 'link_reply').at(-1);
  if (!latestClaim) return { type: 'reply', replies };
  if (latestClaim.type === 'link_done') return { type: 'done', replies };

  const firstRequest = responses.find((event) => event.type === 'link_more_time') ?? latestClaim;
  const { previousDate } = firstRequest.payload;
  const { date } = latestClaim.payload;
  const isRestorable = item.promisedDate === date && previousDate !== date;
  return { type: 'more_time', replies, date, previousDate, isRestorable };
}

export function confirmLinkDone(item: Item, context: ActionContext): Mutation[] {
  return resolveItem(item, { resolution: 'settled', source: 'counterparty' }, context);
}

/** Rejects a `link_done` or dismisses a `link_reply`. */
export function dismissLinkResponses(item: Item, context: ActionContext): Mutation[] {
  return snoozeItem(item, LINK_RESPONSE_SNOOZE_DAY_COUNT, context);
}

export function acceptRequestedDate(item: Item, context: ActionContext): Mutation[] {
  return [...resumeReminders(item, context), ...markLinkResponsesHandled(item, context)];
}

export function restorePromisedDate(
  item: Item,
  previousDate: CalendarDate | null,
  context: ActionContext,
): Mutation[] {
  if (previousDate !== null) return logPromise(item, previousDate, context);
  return [
    buildItemUpdate(item, { promisedDate: null }, context),
    ...resumeReminders(item, context),
    ...markLinkResponsesHandled(item, context),
  ];
}
