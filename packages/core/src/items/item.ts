import { countDaysBetween, type CalendarDate, type Timestamp } from '../calendar';
import type {
  AmountIncrease,
  Attachment,
  EventOfType,
  EventType,
  ItemEvent,
  ItemRecord,
  ItemStatus,
  PaybackLink,
  Payment,
} from '../contracts';

/** An item with the records that belong to it. Never mutated, so identity implies equality. */
export interface Item extends ItemRecord {
  payments: readonly Payment[];
  amountIncreases: readonly AmountIncrease[];
  events: readonly ItemEvent[];
  paybackLinks: readonly PaybackLink[];
  attachments: readonly Attachment[];
}

export type LinkResponse = EventOfType<'link_done' | 'link_more_time' | 'link_reply'>;

export function toItemRecord(item: Item): ItemRecord {
  const { payments, amountIncreases, events, paybackLinks, attachments, ...record } = item;
  return record;
}

export function isOpen(item: ItemRecord): boolean {
  return item.status !== 'resolved';
}

/** A snooze ends without a write, so the stored status can be outdated. */
export function getEffectiveStatus(item: ItemRecord, today: CalendarDate): ItemStatus {
  const hasSnoozeEnded = item.snoozedUntil !== null && item.snoozedUntil <= today;
  return item.status === 'snoozed' && hasSnoozeEnded ? 'waiting' : item.status;
}

export function countWaitingDays(item: ItemRecord, today: CalendarDate): number {
  return Math.max(0, countDaysBetween(item.startedAt, today));
}

/** Ignores voided events. Equal times are ordered by id, so that all devices agree. */
export function findLatestEvent<Type extends EventType>(
  item: Item,
  types: readonly Type[],
): EventOfType<Type> | null {
  let latestEvent: EventOfType<Type> | null = null;
  for (const event of item.events) {
    if (event.voidedAt !== null || !hasEventType(event, types)) continue;
    if (!latestEvent || compareEvents(event, latestEvent) > 0) latestEvent = event;
  }
  return latestEvent;
}

export function hasEventType<Type extends EventType>(
  event: ItemEvent,
  types: readonly Type[],
): event is EventOfType<Type> {
  return (types as readonly EventType[]).includes(event.type);
}

/** Oldest first. */
export function compareEvents(first: ItemEvent, second: ItemEvent): number {
  return first.at - second.at || (first.id < second.id ? -1 : 1);
}

export function isLinkResponse(event: ItemEvent): event is LinkResponse {
  const { type } = event;
  return type === 'link_done' || type === 'link_more_time' || type === 'link_reply';
}

/** The link responses that no `link_response_handled` event names, oldest first. */
export function getUnhandledLinkResponses(item: Item): LinkResponse[] {
  const responses: LinkResponse[] = [];
  const handledEventIds: string[] = [];
  for (const event of item.events) {
    if (event.voidedAt !== null) continue;
    if (event.type === 'link_response_handled') handledEventIds.push(event.payload.eventId);
    else if (isLinkResponse(event)) responses.push(event);
  }
  return responses.filter(({ id }) => !handledEventIds.includes(id)).sort(compareEvents);
}

export function findActivePaybackLink(item: Item, now: Timestamp): PaybackLink | null {
  return item.paybackLinks.find((link) => link.isActive && link.expiresAt > now) ?? null;
}
