import { expect, test } from 'vitest';
import { buildDataset, buildItem, buildPayment } from '../../test';
import type { Item } from '../items';
import { applyMutation } from './applyMutation';
import { buildRecoveryMutations } from './recoveryMutations';

const paidItem = buildItem({ payments: [buildPayment()] });

function recoverItem(serverItem: Item, deviceItem: Item) {
  const dataset = buildDataset([serverItem]);
  const reasons = buildRecoveryMutations(buildDataset([deviceItem]))
    .map((mutation) => applyMutation(dataset, mutation))
    .flatMap((outcome) => (outcome.isAccepted ? [] : outcome.reason));
  return { item: dataset.items.get(serverItem.id), reasons };
}

test('restores a currency change that followed a void, without a rejection', () => {
  const voidedPayment = { ...paidItem.payments[0]!, voidedAt: 2000 };
  const deviceItem = {
    ...paidItem,
    currency: 'EUR',
    groupUpdatedAt: { amount: 3000 },
    payments: [voidedPayment, buildPayment({ itemId: paidItem.id, currency: 'EUR' })],
  };

  const { item, reasons } = recoverItem(paidItem, deviceItem);

  expect(item).toMatchObject(deviceItem);
  expect(reasons).toEqual([]);
});

test('restores the other fields when a payment on the server locks the currency', () => {
  const edits = { title: 'Edited', currency: 'EUR', groupUpdatedAt: { title: 2000, amount: 2000 } };

  const { item, reasons } = recoverItem(paidItem, { ...paidItem, ...edits, payments: [] });

  expect(item).toMatchObject({ title: 'Edited', currency: 'USD' });
  expect(reasons).toEqual(['currency_locked']);
});

test('keeps an edit that is later than the recovered one', () => {
  const serverItem = { ...paidItem, title: 'Later', groupUpdatedAt: { title: 3000 } };
  const deviceItem = { ...paidItem, title: 'Earlier', groupUpdatedAt: { title: 2000 } };

  expect(recoverItem(serverItem, deviceItem).item?.title).toBe('Later');
});
