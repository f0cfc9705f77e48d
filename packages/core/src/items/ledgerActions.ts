import type { CalendarDate, Timestamp } from '../calendar';
import type { AmountIncrease, ItemEvent, Mutation, Payment } from '../contracts';
import type { Money } from '../money';
import type { Item } from './item';
import { buildEventInsert, buildPaymentInsert, type ActionContext } from './mutationBuilders';
import { resumeReminders } from './statusActions';

export interface LedgerInput extends Money {
  date: CalendarDate;
  note: string | null;
}

/** The fields that a payment and an increase share. */
function buildLedgerFields(
  item: Item,
  { amountMinorUnits, currency, note }: LedgerInput,
  context: ActionContext,
): Omit<AmountIncrease, 'increasedAt'> {
  return {
    id: context.createId(),
    itemId: item.id,
    amountMinorUnits,
    currency,
    note,
    voidedAt: null,
  };
}

export function addPayment(item: Item, input: LedgerInput, context: ActionContext): Mutation[] {
  const payment: Payment = {
    ...buildLedgerFields(item, input, context),
    paidAt: input.date,
    source: 'owner',
  };
  return [...buildPaymentInsert(payment, context), ...resumeReminders(item, context)];
}

function voidEvents(events: readonly ItemEvent[], voidedAt: Timestamp): Mutation[] {
  return events.map((event) => ({ type: 'putEvent', event: { ...event, voidedAt } }));
}

/** Also voids the payment's event, so that it no longer counts as the owner's latest activity. */
export function voidPayment(item: Item, payment: Payment, context: ActionContext): Mutation[] {
  const paymentId = payment.id;
  const events = item.events.filter(
    (event) => event.type === 'payment' && event.payload.paymentId === paymentId,
  );
  return [
    { type: 'putPayment', payment: { ...payment, voidedAt: context.now } },
    ...voidEvents(events, context.now),
    buildEventInsert(item.id, { type: 'payment_voided', payload: { paymentId } }, context),
  ];
}

export function addAmountIncrease(
  item: Item,
  input: LedgerInput,
  context: ActionContext,
): Mutation[] {
  const amountIncrease: AmountIncrease = {
    ...buildLedgerFields(item, input, context),
    increasedAt: input.date,
  };
  const payload = { amountIncreaseId: amountIncrease.id };
  return [
    { type: 'putAmountIncrease', amountIncrease },
    buildEventInsert(item.id, { type: 'amount_increased', payload }, context),
  ];
}

export function voidAmountIncrease(
  item: Item,
  amountIncrease: AmountIncrease,
  context: ActionContext,
): Mutation[] {
  const events = item.events.filter(
    (event) =>
      event.type === 'amount_increased' && event.payload.amountIncreaseId === amountIncrease.id,
  );
  return [
    { type: 'putAmountIncrease', amountIncrease: { ...amountIncrease, voidedAt: context.now } },
    ...voidEvents(events, context.now),
  ];
}
