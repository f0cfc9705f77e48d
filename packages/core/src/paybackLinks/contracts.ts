import * as v from 'valibot';
import { addMonths, type CalendarDate } from '../calendar';
import { calendarDateSchema, idSchema, MAX_LENGTHS, type PaybackLink } from '../contracts';
import { removeUnstorableCharacters } from '../text';

export const PAYBACK_LINK_LIFETIME_DAYS = 60;
export const MAX_DAILY_LINK_RESPONSE_COUNT = 20;

export const paybackLinkParamsSchema = v.object({ itemId: idSchema });

export const updatePaybackLinkRequestSchema = v.object({ includesPaymentMethods: v.boolean() });
export type UpdatePaybackLinkRequest = v.InferOutput<typeof updatePaybackLinkRequestSchema>;

/** The response body of `POST` and `PATCH /items/:itemId/payback-link`. */
export interface PaybackLinkResponse {
  link: PaybackLink;
  url: string;
}

/** The body of `POST /p/:token/respond`. */
export type LinkResponseRequest =
  | { action: 'done' }
  | { action: 'more_time'; date: CalendarDate }
  | { action: 'reply'; message: string };

/** Both ends are inclusive. */
export interface RequestableDateRange {
  minDate: CalendarDate;
  maxDate: CalendarDate;
}

export function getRequestableDateRange(today: CalendarDate): RequestableDateRange {
  return { minDate: today, maxDate: addMonths(today, 12) };
}

/** A browser counts a line break as one character for `maxlength`, but submits it as CRLF. */
const replyMessageSchema = v.pipe(
  v.string(),
  v.transform((text) => removeUnstorableCharacters(text).replaceAll('\r\n', '\n').trim()),
  v.nonEmpty('Expected a message that is not blank'),
  v.maxLength(MAX_LENGTHS.replyMessage),
);

export function buildLinkResponseSchema({
  minDate,
  maxDate,
}: RequestableDateRange): v.GenericSchema<unknown, LinkResponseRequest> {
  const dateSchema = v.pipe(
    calendarDateSchema,
    v.check(
      (date) => date >= minDate && date <= maxDate,
      `Expected a date from ${minDate} to ${maxDate}`,
    ),
  );
  return v.variant('action', [
    v.object({ action: v.literal('done') }),
    v.object({ action: v.literal('more_time'), date: dateSchema }),
    v.object({ action: v.literal('reply'), message: replyMessageSchema }),
  ]);
}
