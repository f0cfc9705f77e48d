import { buildItem, buildPayment, buildResolvedItem } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../../../test/renderApp';

const getRow = (name: string) => screen.getByRole('button', { name: new RegExp(name) });

test('shows what a person owes in each currency, and what they are owed', async () => {
  const items = [
    buildItem({ amountMinorUnits: 100_00, payments: [buildPayment({ amountMinorUnits: 40_00 })] }),
    buildItem({ amountMinorUnits: 180_00, currency: 'EUR' }),
    buildItem({ amountMinorUnits: 5_00, direction: 'payable' }),
  ];

  await renderApp('/people', { items });

  expect(getRow('Sam Rivera')).toHaveTextContent(/\$60\.00and €180\.00you owe \$5\.00/);
});

test('shows a borrowed object', async () => {
  const items = [buildItem({ kind: 'item', amountMinorUnits: null, currency: null })];

  await renderApp('/people', { items });

  expect(getRow('Sam Rivera')).toHaveTextContent(/1 itemborrowed/);
});

test('shows how long a settled person usually takes', async () => {
  await renderApp('/people', { items: [buildResolvedItem({ startedAt: '2027-01-09' })] });

  expect(getRow('Sam Rivera')).toHaveTextContent(/Usually settles in 4 days/);
});

test('search ignores accents and hides the other people', async () => {
  await renderApp('/people', { items: [buildItem({ personName: 'José' }), buildItem()] });

  await pressControl('Search people');
  await typeText('Search people', 'jose');

  expect(screen.getByText('José')).toBeVisible();
  expect(screen.queryByText('Sam Rivera')).toBeNull();
});

test('offers an import while there is nobody', async () => {
  const app = await renderApp('/people');

  await pressControl('Import a spreadsheet');

  expect(app.getPathname()).toBe('/import');
});

test.each(['A&B / Co?', '100% Juice', '50%25 #1', 'عائشہ'])('opens the person %s', async (name) => {
  await renderApp('/people', { items: [buildItem({ personName: name })] });

  await pressControl(/1 open/);

  expect(screen.getByRole('heading', { name })).toBeVisible();
});
