import * as v from 'valibot';
import { MAX_LENGTHS } from './limits';
import {
  amountSchema,
  buildTextSchema,
  calendarDateSchema,
  currencySchema,
  idSchema,
  timestampSchema,
} from './primitives';

const ledgerEntryFields = {
  id: idSchema,
  itemId: idSchema,
  amountMinorUnits: amountSchema,
  currency: currencySchema,
  note: v.nullable(buildTextSchema(1, MAX_LENGTHS.paymentNote)),
  voidedAt: v.nullable(timestampSchema),
};

export const paymentSchema = v.object({
  ...ledgerEntryFields,
  paidAt: calendarDateSchema,
  source: v.picklist(['owner', 'counterparty']),
});
export type Payment = v.InferOutput<typeof paymentSchema>;

export const amountIncreaseSchema = v.object({
  ...ledgerEntryFields,
  increasedAt: calendarDateSchema,
});
export type AmountIncrease = v.InferOutput<typeof amountIncreaseSchema>;
