import { toItemRecord } from '@iou/core';
import { buildItem, buildPayment } from '@iou/core/test';
import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../../../test/renderApp';

const item = buildItem({
  amountMinorUnits: 100_00,
  payments: [buildPayment({ amountMinorUnits: 40_00 })],
});

const renderForm = () => renderApp(`/items/${item.id}/edit`, { items: [item] });

test('keeps a field that another device changed while the form was open', async () => {
  const app = await renderForm();
  await typeText('Notes', 'Second row');
  app.server.writeChanges([
    { type: 'item', record: { ...toItemRecord(item), promisedDate: '2027-02-01' } },
  ]);
  await act(() => app.getAccount().sync.syncNow());

  await pressControl('Save');

  expect(app.getItems()).toMatchObject([{ notes: 'Second row', promisedDate: '2027-02-01' }]);
});

test.each([
  ['39', 'The total can’t be less than what’s already paid.'],
  ['', 'An item with payments needs an amount.'],
])('rejects the amount "%s" after a payment of 40', async (amountText, message) => {
  await renderForm();

  await typeText('Amount', amountText);
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('locks the currency after a payment', async () => {
  const app = await renderForm();

  await pressControl('Currency: USD');

  expect(app.getEffects('toast')).toEqual(['The currency can’t change after a payment.']);
});

test.each(['free', 'lapsed'] as const)(
  'locks the reminder sequence for a %s user',
  async (tier) => {
    const app = await renderApp(`/items/${item.id}/edit`, { items: [item], tier });

    await pressControl(/Keep reminding me/);

    expect(app.getPathnameWithParams()).toMatch(/^\/paywall.*feature=reminderSequence/);
  },
);
