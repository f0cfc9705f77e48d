import {
  addAmountIncrease,
  addPayment,
  createItem,
  deleteItem,
  editItem,
  isCurrencyLocked,
  reopenItem,
  resolveItem,
  snoozeItem,
  voidPayment,
  type ActionContext,
  type Item,
  type Mutation,
} from '@iou/core';
import { buildItemDraft, TODAY } from '@iou/core/test';

function buildLedgerInput(item: Item) {
  return { amountMinorUnits: 10_00, currency: item.currency!, date: TODAY, note: null };
}

/** Each edit writes a text that no other edit writes, so that the winner can be identified. */
export const ACTIONS = {
  createItem: (_item, context) => createItem(context.createId(), buildItemDraft(), context),
  editTitle: (item, context) => editItem(item, { title: context.createId() }, context),
  editNotes: (item, context) => editItem(item, { notes: context.createId() }, context),
  changeCurrency(item, context) {
    const currency = item.currency === 'USD' ? 'EUR' : 'USD';
    return isCurrencyLocked(item) ? [] : editItem(item, { currency }, context);
  },
  addPayment: (item, context) => addPayment(item, buildLedgerInput(item), context),
  addAmountIncrease: (item, context) => addAmountIncrease(item, buildLedgerInput(item), context),
  voidPayment(item, context) {
    const payment = item.payments.find(({ voidedAt }) => voidedAt === null);
    return payment ? voidPayment(item, payment, context) : [];
  },
  settleItem: (item, context) =>
    resolveItem(item, { resolution: 'settled', source: 'owner' }, context),
  reopenItem,
  snoozeItem: (item, context) => snoozeItem(item, 3, context),
  deleteItem,
} satisfies Record<string, (item: Item, context: ActionContext) => Mutation[]>;

export const ACTION_NAMES = Object.keys(ACTIONS) as (keyof typeof ACTIONS)[];
