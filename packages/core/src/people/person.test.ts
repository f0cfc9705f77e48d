import { describe, expect, test } from 'vitest';
import { buildItem, buildPayment, buildResolvedItem, getNoon } from '../../test';
import { addDays } from '../calendar';
import type { Item } from '../items';
import {
  buildPeople,
  findPerson,
  getMedianSettlementDayCount,
  getOutstanding,
  searchPeople,
} from './person';

const buildPerson = (items: Item[]) => buildPeople(items)[0]!;

describe('buildPeople', () => {
  test('groups spellings that differ in case, accents or spacing', () => {
    const items = ['José Núñez', 'jose  nunez'].map((personName) => buildItem({ personName }));

    expect(buildPeople(items).map((person) => person.openItems.length)).toEqual([2]);
  });

  test('orders by longest wait, then settled people by name', () => {
    const items = [
      buildResolvedItem({ personName: 'Zara' }),
      buildItem({ personName: 'Bilal', startedAt: '2027-01-10' }),
      buildResolvedItem({ personName: 'Ana' }),
      buildItem({ personName: 'Priya', startedAt: '2026-12-01' }),
    ];

    expect(buildPeople(items).map(({ name }) => name)).toEqual(['Priya', 'Bilal', 'Ana', 'Zara']);
  });

  test('omits items that name nobody', () => {
    expect(buildPeople([buildItem({ personName: '' })])).toEqual([]);
  });
});

test('findPerson accepts another spelling of the name', () => {
  const items = [buildItem({ personName: 'José' }), buildItem({ personName: 'Sam' })];

  expect(findPerson(items, 'JOSE')?.name).toBe('José');
});

test('searchPeople matches every word in any order', () => {
  const people = buildPeople(
    ['Sam Rivera', 'Sam Lee'].map((personName) => buildItem({ personName })),
  );

  expect(searchPeople(people, 'riv sam').map(({ name }) => name)).toEqual(['Sam Rivera']);
});

describe('getOutstanding', () => {
  test('sums the remaining amounts per currency', () => {
    const person = buildPerson([
      buildItem({
        amountMinorUnits: 100_00,
        payments: [buildPayment({ amountMinorUnits: 40_00 })],
      }),
      buildItem({ amountMinorUnits: 5_00 }),
      buildItem({ amountMinorUnits: 180_00, currency: 'EUR' }),
    ]);

    expect(getOutstanding(person, 'receivable', 'USD').amounts).toEqual([
      { amountMinorUnits: 65_00, currency: 'USD' },
      { amountMinorUnits: 180_00, currency: 'EUR' },
    ]);
  });

  test('excludes resolved items and the other direction', () => {
    const person = buildPerson([buildResolvedItem(), buildItem({ direction: 'payable' })]);

    expect(getOutstanding(person, 'receivable', 'USD').amounts).toEqual([]);
  });

  test('counts borrowed objects', () => {
    const person = buildPerson([
      buildItem({ kind: 'item', amountMinorUnits: null, currency: null }),
    ]);

    expect(getOutstanding(person, 'receivable', 'USD').objectCount).toBe(1);
  });
});

describe('getMedianSettlementDayCount', () => {
  test.each([
    [[2, 4, 90], 4],
    [[2, 6], 4],
  ])('returns the median of %j', (dayCounts, expected) => {
    const startedAt = '2026-06-01';
    const items = dayCounts.map((dayCount) =>
      buildResolvedItem({ startedAt, resolvedAt: getNoon(addDays(startedAt, dayCount)) }),
    );

    expect(getMedianSettlementDayCount(buildPerson(items))).toBe(expected);
  });

  test("ignores forgiven items and the owner's own debts", () => {
    const person = buildPerson([
      buildResolvedItem({ resolution: 'forgiven' }),
      buildResolvedItem({ direction: 'payable' }),
    ]);

    expect(getMedianSettlementDayCount(person)).toBeNull();
  });
});
