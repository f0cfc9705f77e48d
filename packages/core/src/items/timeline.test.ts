import { expect, test } from 'vitest';
import { applyToItem, buildActionContext, buildItem, TODAY } from '../../test';
import type { Item } from './item';
import { addAmountIncrease, addPayment, voidAmountIncrease, voidPayment } from './ledgerActions';
import { buildTimeline } from './timeline';

const context = buildActionContext();
const INPUT = { amountMinorUnits: 40_00, currency: 'USD', date: TODAY, note: null };

const getTimelineTypes = (item: Item) => buildTimeline(item).map(({ type }) => type);

test('shows a voided payment as removed', () => {
  const item = buildItem();
  const paidItem = applyToItem(item, addPayment(item, INPUT, context));

  const correctedItem = applyToItem(paidItem, voidPayment(paidItem, paidItem.payments[0], context));

  expect(getTimelineTypes(correctedItem)).toEqual(['payment_voided', 'created']);
});

test('omits a voided increase', () => {
  const item = buildItem();
  const increasedItem = applyToItem(item, addAmountIncrease(item, INPUT, context));

  const mutations = voidAmountIncrease(increasedItem, increasedItem.amountIncreases[0], context);

  expect(getTimelineTypes(applyToItem(increasedItem, mutations))).toEqual(['created']);
});
