import { afterEach, expect, test, vi } from 'vitest';
import { buildItem, buildPayment, buildResolvedItem, getNoon, TODAY } from '../../test';
import { addDays, getLocalTimestamp } from '../calendar';
import type { Item } from '../items';
import { buildInsights, getRecoveredMinorUnits } from './buildInsights';

afterEach(() => void vi.unstubAllEnvs());

const getRecoveredCents = (items: Item[], month = '2027-01') =>
  getRecoveredMinorUnits(buildInsights(items, TODAY), month, 'USD');
const getRecap = (items: Item[], month = '2027-01') =>
  buildInsights(items, TODAY).recapsByMonth.get(month);

test('sums the payments by the month in which they were received', () => {
  const payments = ['2026-12-01', '2026-12-31', '2027-01-01'].map((paidAt) =>
    buildPayment({ paidAt }),
  );

  expect(getRecoveredCents([buildItem({ payments })], '2026-12')).toBe(80_00);
});

test.each<[string, Partial<Item>]>([
  ['a voided payment', { payments: [buildPayment({ voidedAt: 1 })] }],
  ['a payment that the owner made', { direction: 'payable', payments: [buildPayment()] }],
  [
    'a payment in another currency',
    { currency: 'EUR', payments: [buildPayment({ currency: 'EUR' })] },
  ],
  [
    'a forgiven balance',
    { status: 'resolved', resolution: 'forgiven', resolvedAt: getNoon(TODAY) },
  ],
])('does not count %s as recovered', (_name, fields) => {
  expect(getRecoveredCents([buildItem(fields)])).toBe(0);
});

test('lists the currencies with recovered or outstanding money', () => {
  const items = [
    buildItem({ currency: 'PKR' }),
    buildResolvedItem({ currency: 'EUR', payments: [buildPayment({ currency: 'EUR' })] }),
    buildResolvedItem({ currency: 'JPY', resolution: 'cancelled' }),
  ];

  expect(buildInsights(items, TODAY).currencies).toEqual(['EUR', 'PKR']);
});

test('averages the days to resolve over the resolved items', () => {
  const items = [
    buildResolvedItem({ startedAt: addDays(TODAY, -4) }),
    buildResolvedItem({ startedAt: addDays(TODAY, -11) }),
    buildItem({ startedAt: addDays(TODAY, -100) }),
  ];

  expect(buildInsights(items, TODAY).averageResolutionDayCount).toBe(8);
});

test('has no average without a resolved item', () => {
  expect(buildInsights([buildItem()], TODAY).averageResolutionDayCount).toBeNull();
});

test('groups the remaining balances by age', () => {
  const items = [0, 6, 7, 29, 30, 89, 90].map((dayCount) =>
    buildItem({ startedAt: addDays(TODAY, -dayCount), payments: [buildPayment()] }),
  );

  expect(buildInsights(items, TODAY).outstandingByCurrency.get('USD')).toEqual({
    underWeek: 120_00,
    underMonth: 120_00,
    underQuarter: 120_00,
    older: 60_00,
  });
});

test('ages the same item as the days pass', () => {
  const items = [buildItem()];
  buildInsights(items, TODAY);

  const { outstandingByCurrency } = buildInsights(items, addDays(TODAY, 90));

  expect(outstandingByCurrency.get('USD')?.older).toBe(100_00);
});

test('counts a lent object as returned only when it was settled', () => {
  const items = [
    buildResolvedItem({ kind: 'item' }),
    buildResolvedItem({ kind: 'item', resolution: 'forgiven' }),
  ];

  expect(getRecap(items)).toMatchObject({ resolvedCount: 2, returnedObjectCount: 1 });
});

test('names the longest wait that ended in the month', () => {
  const items = [
    buildResolvedItem({ title: 'Rent', startedAt: addDays(TODAY, -5) }),
    buildResolvedItem({ title: 'Ladder', startedAt: addDays(TODAY, -61) }),
  ];

  expect(getRecap(items)?.longestWait).toEqual({ title: 'Ladder', dayCount: 61 });
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'assigns a resolution to its local month in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const items = [
      buildResolvedItem({ resolvedAt: getLocalTimestamp('2026-12-31', '23:59') }),
      buildResolvedItem({ resolvedAt: getLocalTimestamp('2027-01-01', '00:00') }),
    ];

    expect(getRecap(items)?.resolvedCount).toBe(1);
  },
);
