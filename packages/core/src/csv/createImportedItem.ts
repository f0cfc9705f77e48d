import { addDays, getLocalDate, getLocalTimestamp, type CalendarDate } from '../calendar';
import type { Mutation, Payment } from '../contracts';
import {
  buildEventInsert,
  buildPaymentInsert,
  estimateServerTime,
  type ActionContext,
} from '../items';
import type { ImportedItem } from './importResult';

/** A file rarely says when a debt was paid. A past date keeps it out of this month's insights. */
function getPaymentDate(item: ImportedItem, today: CalendarDate): CalendarDate {
  const date = item.paidAt ?? item.promisedDate;
  if (date !== null && date <= today) return date;
  return item.startedAt !== null && item.startedAt < today ? item.startedAt : today;
}

function createPayment(
  itemId: string,
  { amountMinorUnits, remainingMinorUnits, currency }: ImportedItem,
  paidAt: CalendarDate,
  context: ActionContext,
): Mutation[] {
  const paidMinorUnits = (amountMinorUnits ?? 0) - (remainingMinorUnits ?? 0);
  if (paidMinorUnits === 0 || currency === null) return [];
  const payment: Payment = {
    id: context.createId(),
    itemId,
    amountMinorUnits: paidMinorUnits,
    currency,
    note: null,
    voidedAt: null,
    paidAt,
    source: 'owner',
  };
  return buildPaymentInsert(payment, context);
}

/** Creates the item in its imported status, with one payment for what is already paid. */
export function createImportedItem(
  itemId: string,
  importedItem: ImportedItem,
  workspaceId: string,
  context: ActionContext,
): Mutation[] {
  const { remainingMinorUnits, paidAt, ...fields } = importedItem;
  const { status, resolution } = fields;
  const today = getLocalDate(context.now);
  const paymentDate = getPaymentDate(importedItem, today);
  const item = {
    ...fields,
    id: itemId,
    workspaceId,
    personName: fields.personName ?? '',
    startedAt: fields.startedAt ?? today,
    itemDescription: null,
    isSequenceEnabled: true,
    // An export does not hold the end of a snooze.
    snoozedUntil: status === 'snoozed' ? addDays(today, 1) : null,
    resolvedAt: resolution && Math.max(0, getLocalTimestamp(paymentDate, '00:00')),
    createdAt: estimateServerTime(context),
    groupUpdatedAt: {},
  };
  const mutations: Mutation[] = [
    { type: 'putItem', item },
    ...createPayment(itemId, importedItem, paymentDate, context),
  ];
  if (resolution) {
    mutations.push(
      buildEventInsert(itemId, { type: 'resolved', payload: { resolution } }, context),
    );
  }
  return mutations;
}
