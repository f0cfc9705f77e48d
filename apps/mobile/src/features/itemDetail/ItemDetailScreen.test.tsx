import type { Item } from '@iou/core';
import { buildEvent, buildItem, buildPayment } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp';

function buildPaidItem(amountMinorUnits: number): Item {
  const payment = buildPayment({ amountMinorUnits });
  const events = [buildEvent({ type: 'payment', payload: { paymentId: payment.id } })];
  return buildItem({ amountMinorUnits: 100_00, payments: [payment], events });
}

const renderDetail = (item: Item) => renderApp(`/items/${item.id}`, { items: [item] });

test('shows the share that is paid', async () => {
  await renderDetail(buildPaidItem(40_00));

  expect(screen.getByRole('progressbar', { name: '$40.00 of $100.00 paid' })).toBeVisible();
});

test('shows an overpayment', async () => {
  await renderDetail(buildPaidItem(130_00));

  expect(screen.getByText('Overpaid by $30.00')).toBeVisible();
});

test('voids a payment from the timeline', async () => {
  await renderDetail(buildPaidItem(40_00));

  await pressControl(/^Payment/);
  await pressControl('Remove');

  expect(screen.getByText('$0.00 of $100.00 paid')).toBeVisible();
});

test('has no payment action for an item without an amount', async () => {
  await renderDetail(buildItem({ amountMinorUnits: null, currency: null }));

  expect(screen.queryByRole('button', { name: 'Add payment' })).toBeNull();
});

test('explains an unknown item', async () => {
  await renderApp('/items/unknown');

  expect(screen.getByText('This item isn’t here')).toBeVisible();
});
