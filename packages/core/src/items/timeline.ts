import type { Timestamp } from '../calendar';
import type { AmountIncrease, EventOfType, EventType, ItemEvent, Payment } from '../contracts';
import { compareEvents, type Item } from './item';

type LedgerEventType = 'payment' | 'payment_voided' | 'amount_increased';

export type TimelineEntry = { type: 'created'; id: string; at: Timestamp } | EventEntry;

type EventEntry =
  | EventOfType<Exclude<EventType, LedgerEventType | 'link_response_handled'>>
  | (EventOfType<'payment' | 'payment_voided'> & { payment: Payment })
  | (EventOfType<'amount_increased'> & { amountIncrease: AmountIncrease });

/** Orders the events of one action, which share their time. A higher rank is later. */
const SAME_TIME_RANKS: Partial<Record<EventType, number>> = { resolved: 1 };

/** A ledger event is omitted when the server rejected its payment or increase. */
function toTimelineEntry(item: Item, event: ItemEvent): EventEntry | null {
  switch (event.type) {
    case 'payment':
    case 'payment_voided': {
      const payment = item.payments.find(({ id }) => id === event.payload.paymentId);
      return payment ? { ...event, payment } : null;
    }
    case 'amount_increased': {
      const { amountIncreaseId } = event.payload;
      const amountIncrease = item.amountIncreases.find(({ id }) => id === amountIncreaseId);
      return amountIncrease ? { ...event, amountIncrease } : null;
    }
    case 'reopened':
      return event.payload.isUndo ? null : event;
    case 'link_response_handled':
      return null;
    default:
      return event;
  }
}

function compareEntries(first: EventEntry, second: EventEntry): number {
  const rankDifference = (SAME_TIME_RANKS[first.type] ?? 0) - (SAME_TIME_RANKS[second.type] ?? 0);
  return first.at - second.at || rankDifference || compareEvents(first, second);
}

/** Newest first, without voided events. The creation is derived from the item, not stored. */
export function buildTimeline(item: Item): TimelineEntry[] {
  const eventEntries = item.events
    .filter((event) => event.voidedAt === null)
    .flatMap((event) => toTimelineEntry(item, event) ?? [])
    .sort(compareEntries)
    .reverse();
  return [...eventEntries, { type: 'created', id: item.id, at: item.createdAt }];
}
