import type { Timestamp } from '../calendar';
import type { EventContent, ItemRecord, Mutation } from '../contracts';
import {
  buildEventInsert,
  buildItemUpdate,
  getUnhandledLinkResponses,
  isOpen,
  WAITING_STATUS_FIELDS,
  type ActionContext,
  type Item,
  type LinkResponse,
} from '../items';
import { getGroupUpdatedAt } from '../sync';
import type { LinkResponseRequest } from './contracts';

const DUPLICATE_WINDOW_MS = 60_000;

export function canHavePaybackLink(item: ItemRecord): boolean {
  return isOpen(item) && item.direction === 'receivable';
}

function toEventContent(item: Item, request: LinkResponseRequest): EventContent {
  switch (request.action) {
    case 'done':
      return { type: 'link_done', payload: {} };
    case 'more_time':
      return {
        type: 'link_more_time',
        payload: { date: request.date, previousDate: item.promisedDate },
      };
    case 'reply':
      return { type: 'link_reply', payload: { message: request.message } };
  }
}

/** Dated 1 ms after the write it replaces, so that an offline resolve by the owner still wins. */
function buildStatusUpdate(item: Item, status: 'waiting' | 'responded'): Mutation {
  return {
    type: 'updateItem',
    itemId: item.id,
    fields: { ...WAITING_STATUS_FIELDS, status },
    updatedAt: getGroupUpdatedAt(item, 'status') + 1,
  };
}

export function logLinkResponse(
  item: Item,
  request: LinkResponseRequest,
  eventId: string,
  context: ActionContext,
): Mutation[] {
  const eventInsert = buildEventInsert(item.id, toEventContent(item, request), context, eventId);
  if (request.action !== 'more_time') return [eventInsert, buildStatusUpdate(item, 'responded')];
  return [
    eventInsert,
    buildStatusUpdate(item, 'waiting'),
    buildItemUpdate(item, { promisedDate: request.date }, context),
  ];
}

function matchesRequest(event: LinkResponse, request: LinkResponseRequest): boolean {
  switch (request.action) {
    case 'done':
      return event.type === 'link_done';
    case 'more_time':
      return event.type === 'link_more_time' && event.payload.date === request.date;
    case 'reply':
      return event.type === 'link_reply' && event.payload.message === request.message;
  }
}

/** A double submit: `request` equals the latest unhandled response, which is under a minute old. */
export function isDuplicateLinkResponse(
  item: Item,
  request: LinkResponseRequest,
  now: Timestamp,
): boolean {
  const latestResponse = getUnhandledLinkResponses(item).at(-1);
  if (!latestResponse) return false;
  return now - latestResponse.at < DUPLICATE_WINDOW_MS && matchesRequest(latestResponse, request);
}
