import * as v from 'valibot';
import { RESOLUTIONS } from './item';
import { MAX_LENGTHS } from './limits';
import {
  buildTextSchema,
  calendarDateSchema,
  idSchema,
  localeSchema,
  timestampSchema,
} from './primitives';

export const NUDGE_TONES = ['friendly', 'polite', 'professional', 'firm'] as const;
export type NudgeTone = (typeof NUDGE_TONES)[number];

const baseFields = {
  id: idSchema,
  itemId: idSchema,
  at: timestampSchema,
  voidedAt: v.nullable(timestampSchema),
};

const dateChangeFields = { date: calendarDateSchema, previousDate: v.nullable(calendarDateSchema) };

type EventSchema<Type extends string, Payload extends v.ObjectEntries> = v.ObjectSchema<
  typeof baseFields & {
    type: v.LiteralSchema<Type, undefined>;
    payload: v.ObjectSchema<Payload, undefined>;
  },
  undefined
>;

function buildEventSchema<Type extends string, Payload extends v.ObjectEntries>(
  type: Type,
  payload: Payload,
): EventSchema<Type, Payload> {
  return v.object({ ...baseFields, type: v.literal(type), payload: v.object(payload) });
}

export const itemEventSchema = v.variant('type', [
  buildEventSchema('nudge', { tone: v.picklist(NUDGE_TONES), locale: localeSchema }),
  buildEventSchema('payment', { paymentId: idSchema }),
  buildEventSchema('payment_voided', { paymentId: idSchema }),
  buildEventSchema('amount_increased', { amountIncreaseId: idSchema }),
  buildEventSchema('promise', dateChangeFields),
  buildEventSchema('responded', {}),
  buildEventSchema('snooze', { until: calendarDateSchema }),
  buildEventSchema('resolved', { resolution: v.picklist(RESOLUTIONS) }),
  buildEventSchema('reopened', { isUndo: v.boolean() }),
  buildEventSchema('link_done', {}),
  buildEventSchema('link_more_time', dateChangeFields),
  buildEventSchema('link_reply', { message: buildTextSchema(1, MAX_LENGTHS.replyMessage) }),
  buildEventSchema('link_response_handled', { eventId: idSchema }),
]);

export type ItemEvent = v.InferOutput<typeof itemEventSchema>;
export type EventType = ItemEvent['type'];
export type EventOfType<Type extends EventType> = Extract<ItemEvent, { type: Type }>;

/** An event's `type` together with the matching `payload`. */
export type EventContent = {
  [Type in EventType]: Pick<EventOfType<Type>, 'type' | 'payload'>;
}[EventType];
