import { getBalance } from '@iou/core';
import { buildItem, buildPayment } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { pickValue, pressControl, renderApp, typeText } from '../../../test/renderApp';

const item = buildItem({
  amountMinorUnits: 100_00,
  payments: [buildPayment({ amountMinorUnits: 40_00 })],
});

async function enterAmount(sheetName: 'payment' | 'increase', amountText: string) {
  const app = await renderApp(`/items/${item.id}/${sheetName}`, { items: [item] });
  await typeText('Amount', amountText);
  return { ...app, getBalance: () => getBalance(app.getItems()[0])! };
}

test('rejects a payment above the remaining balance', async () => {
  await enterAmount('payment', '70');

  expect(screen.getByRole('alert')).toHaveTextContent('Exceeds amount owed.');
  expect(screen.getByRole('button', { name: 'Add payment' })).toBeDisabled();
});

test('offers to resolve when a payment brings the balance to 0', async () => {
  const app = await enterAmount('payment', '60');

  await pressControl('Add payment');

  expect(app.getBalance().remainingMinorUnits).toBe(0);
  expect(screen.getByText('Nothing is left to pay. Resolve it now?')).toBeVisible();
});

test('stores the chosen payment date', async () => {
  const app = await enterAmount('payment', '10,50');

  await pressControl(/Paid on/);
  await pickValue('date', '2027-01-11');
  await pressControl('Add payment');

  expect(app.getItems()[0].payments).toContainEqual(
    expect.objectContaining({ amountMinorUnits: 10_50, paidAt: '2027-01-11' }),
  );
});

test('undoes a payment', async () => {
  const app = await enterAmount('payment', '10');
  await pressControl('Add payment');

  await pressControl('Undo');

  expect(app.getBalance().remainingMinorUnits).toBe(60_00);
});

test('raises the total by an increase', async () => {
  const app = await enterAmount('increase', '25');

  await pressControl('Add to total');

  expect(app.getBalance().totalMinorUnits).toBe(125_00);
});
