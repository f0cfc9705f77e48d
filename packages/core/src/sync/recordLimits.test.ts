import { expect, test } from 'vitest';
import { buildDataset, buildItem, buildPayment } from '../../test';
import { toItemRecord } from '../items';
import { applyMutation } from './applyMutation';
import { MAX_RECORD_COUNTS_PER_ACCOUNT, MAX_RECORD_COUNTS_PER_ITEM } from './recordLimits';

const REJECTION = { isAccepted: false, reason: 'limit_exceeded' };

const fullItem = buildItem({
  payments: Array.from({ length: MAX_RECORD_COUNTS_PER_ITEM.payment }, () => buildPayment()),
});

test('rejects a payment above the limit of an item', () => {
  const payment = buildPayment({ itemId: fullItem.id });

  const outcome = applyMutation(buildDataset([fullItem]), { type: 'putPayment', payment });

  expect(outcome).toEqual(REJECTION);
});

test('voids a payment of an item that is at its limit', () => {
  const payment = { ...fullItem.payments[0]!, voidedAt: 1 };

  const outcome = applyMutation(buildDataset([fullItem]), { type: 'putPayment', payment });

  expect(outcome).toEqual({ isAccepted: true, changes: [{ type: 'payment', record: payment }] });
});

test('rejects an item above the limit of an account', () => {
  const dataset = buildDataset();
  for (let index = 0; index < MAX_RECORD_COUNTS_PER_ACCOUNT.item; index += 1) {
    dataset.items.set(String(index), fullItem);
  }

  const outcome = applyMutation(dataset, { type: 'putItem', item: toItemRecord(buildItem()) });

  expect(outcome).toEqual(REJECTION);
});
