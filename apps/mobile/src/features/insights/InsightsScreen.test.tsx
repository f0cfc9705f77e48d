import { buildItem, buildPayment, buildResolvedItem, getNoon } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp';

function buildPaidItem(paidAt: string, amountMinorUnits: number, currency = 'USD') {
  const payments = [buildPayment({ paidAt, amountMinorUnits, currency })];
  return buildItem({ startedAt: paidAt, amountMinorUnits, currency, payments });
}

const ladder = buildResolvedItem({
  kind: 'item',
  title: 'Ladder',
  amountMinorUnits: null,
  currency: null,
  startedAt: '2026-10-20',
  promisedDate: '2026-12-24',
  resolvedAt: getNoon('2026-12-20'),
});
const items = [buildPaidItem('2026-11-05', 30_00), buildPaidItem('2026-12-05', 100_00), ladder];

describe.each(['free', 'lapsed'] as const)('a %s user', (tier) => {
  test('sees what Insights offers, without figures', async () => {
    await renderApp('/insights', { tier, items });

    expect(screen.getByText('Money recovered')).toBeOnTheScreen();
    expect(screen.queryByText('$100.00')).toBeNull();
  });

  test('opens the Paywall from the locked screen', async () => {
    const app = await renderApp('/insights', { tier });

    await pressControl('Unlock Insights');

    expect(app.getPathnameWithParams()).toBe('/paywall?feature=insights');
  });
});

test('says what to do when nothing is owed to the user', async () => {
  await renderApp('/insights', { items: [buildItem({ direction: 'payable' })] });

  expect(screen.getByRole('button', { name: 'Add an item' })).toBeOnTheScreen();
});

test('opens on the latest month with data', async () => {
  await renderApp('/insights', { items });

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'December 2026: $100.00',
  );
});

test('compares the selected month with the one before', async () => {
  await renderApp('/insights', { items });

  expect(screen.getByText('$70.00 more than November')).toBeOnTheScreen();
});

test('shows the month of a pressed bar', async () => {
  await renderApp('/insights', { items });

  await pressControl(/^January 2027/, 'radio');

  expect(screen.getByText('Recovered in January')).toBeOnTheScreen();
  expect(screen.getByText('$100.00 less than December')).toBeOnTheScreen();
});

test('pages back to earlier months', async () => {
  await renderApp('/insights', { items: [buildPaidItem('2026-03-05', 25_00)] });

  await pressControl('Earlier months');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('March 2026: $25.00');
});

test('shows one currency at a time', async () => {
  await renderApp('/insights', { items: [...items, buildPaidItem('2026-12-09', 8_00, 'EUR')] });

  await pressControl('Currency: USD');
  await pressControl(/^EUR/, 'radio');

  expect(screen.getByRole('radio', { name: 'December 2026: €8.00' })).toBeOnTheScreen();
});

test('shows the average days to resolve and the promises kept', async () => {
  await renderApp('/insights', { items: [ladder, buildItem({ promisedDate: '2027-01-02' })] });

  expect(screen.getByText('61 days')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('shows the share of the outstanding money in each age range', async () => {
  const oldItem = buildItem({ startedAt: '2026-01-01', amountMinorUnits: 300_00 });
  await renderApp('/insights', { items: [oldItem, buildItem()] });

  expect(screen.getByRole('progressbar', { name: 'Over 3 months' })).toHaveAccessibilityValue({
    now: 75,
  });
});

test('sums up the selected month in the recap', async () => {
  await renderApp('/insights', { items });

  expect(screen.getByText('You closed 1 loop and got 1 thing back.')).toBeOnTheScreen();
  expect(screen.getByText('You recovered $100.00.')).toBeOnTheScreen();
  expect(screen.getByText('Longest wait ended: Ladder, after 61 days.')).toBeOnTheScreen();
});

test('shares the recap as an image', async () => {
  const app = await renderApp('/insights', { items });

  await pressControl('Share recap');

  expect(app.getEffects('image')).toEqual(['December 2026 recap']);
});

test('says so when the recap cannot be shared', async () => {
  const app = await renderApp('/insights', { items });
  app.services.imageSharer.shareView = () => Promise.reject(new Error('The capture failed'));

  await pressControl('Share recap');

  expect(app.getEffects('toast')).toEqual(['Couldn’t share the image. Try again.']);
});
