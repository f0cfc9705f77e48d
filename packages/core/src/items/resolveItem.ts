import { v5 as deriveUuid } from 'uuid';
import { getLocalDate } from '../calendar';
import type { Mutation, Payment, Resolution } from '../contracts';
import { getRemainingMoney } from './balance';
import { findLatestEvent, isOpen, type Item } from './item';
import {
  buildEventInsert,
  buildItemUpdate,
  buildPaymentInsert,
  type ActionContext,
} from './mutationBuilders';
import { markLinkResponsesHandled } from './statusActions';

const RESOLUTION_ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-2e7a1b9d4f60';

export interface ResolutionInput {
  resolution: Resolution;
  /** Who reported the payment that `settled` logs for a remaining balance. */
  source: Payment['source'];
}

/** Equal on every device until the item is reopened, so that two resolutions merge into one. */
function deriveResolutionId(item: Item, recordName: string): string {
  const reopenedEventId = findLatestEvent(item, ['reopened'])?.id ?? '';
  return deriveUuid(`${item.id}/${reopenedEventId}/${recordName}`, RESOLUTION_ID_NAMESPACE);
}

function payRemainingBalance(
  item: Item,
  source: Payment['source'],
  context: ActionContext,
): Mutation[] {
  const remainingMoney = getRemainingMoney(item);
  if (!remainingMoney || remainingMoney.amountMinorUnits === 0) return [];

  // A concurrent edit can return a settled item to waiting without a `reopened` event. Its
  // stored payment would then absorb this one, so each stored id is skipped.
  let attemptIndex = 0;
  const derivePaymentId = (): string => deriveResolutionId(item, `payment/${attemptIndex}`);
  while (item.payments.some(({ id }) => id === derivePaymentId())) attemptIndex += 1;

  const payment: Payment = {
    id: derivePaymentId(),
    itemId: item.id,
    ...remainingMoney,
    note: null,
    voidedAt: null,
    paidAt: getLocalDate(context.now),
    source,
  };
  return buildPaymentInsert(payment, context, deriveResolutionId(item, payment.id));
}

export function resolveItem(
  item: Item,
  { resolution, source }: ResolutionInput,
  context: ActionContext,
): Mutation[] {
  if (!isOpen(item)) return [];
  const resolvedAt = context.now;
  const fields = { status: 'resolved', snoozedUntil: null, resolvedAt, resolution } as const;
  const content = { type: 'resolved', payload: { resolution } } as const;
  return [
    ...(resolution === 'settled' ? payRemainingBalance(item, source, context) : []),
    buildItemUpdate(item, fields, context),
    buildEventInsert(item.id, content, context, deriveResolutionId(item, resolution)),
    ...markLinkResponsesHandled(item, context),
  ];
}
