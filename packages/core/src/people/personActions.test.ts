import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyToItem,
  buildActionContext,
  buildDataset,
  buildItem,
  buildResolvedItem,
} from '../../test';
import type { Item } from '../items';
import { applyMutation } from '../sync';
import { buildPeople } from './person';
import { addAllocatedPayments, allocatePayment, setPersonName } from './personActions';

function allocateUsd(items: Item[], amountMinorUnits: number) {
  const person = buildPeople(items)[0]!;
  return allocatePayment(person, 'receivable', { amountMinorUnits, currency: 'USD' });
}

describe('allocatePayment', () => {
  test('pays the oldest debt first', () => {
    const items = [
      buildItem({ title: 'Newer', amountMinorUnits: 100_00, startedAt: '2027-01-02' }),
      buildItem({ title: 'Older', amountMinorUnits: 30_00, startedAt: '2027-01-01' }),
    ];

    expect(allocateUsd(items, 50_00)).toMatchObject([
      { item: { title: 'Older' }, payment: { amountMinorUnits: 30_00 }, remainingMinorUnits: 0 },
      {
        item: { title: 'Newer' },
        payment: { amountMinorUnits: 20_00 },
        remainingMinorUnits: 80_00,
      },
    ]);
  });

  test('skips other currencies, the other direction and resolved items', () => {
    const items = [
      buildItem({ currency: 'EUR' }),
      buildItem({ direction: 'payable' }),
      buildResolvedItem(),
    ];

    expect(allocateUsd(items, 50_00)).toEqual([]);
  });

  test('allocates exactly the payment, up to the total debt', () => {
    const amount = fc.integer({ min: 1, max: 1000 });
    const property = fc.property(fc.array(amount, { minLength: 1 }), amount, (debts, payment) => {
      const items = debts.map((amountMinorUnits) => buildItem({ amountMinorUnits }));
      const sumValues = (values: number[]) => values.reduce((total, value) => total + value, 0);

      const shares = allocateUsd(items, payment).map((share) => share.payment.amountMinorUnits);

      expect(sumValues(shares)).toBe(Math.min(payment, sumValues(debts)));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('addAllocatedPayments', () => {
  function payItem(amountMinorUnits: number, resolvesPaidItems: boolean) {
    const item = buildItem({ amountMinorUnits: 100_00 });
    const allocations = allocateUsd([item], amountMinorUnits);
    const options = { date: '2027-01-11', resolvesPaidItems };
    return applyToItem(item, addAllocatedPayments(allocations, options, buildActionContext()));
  }

  test('resolves an item that is paid in full, with one payment on the given date', () => {
    expect(payItem(100_00, true)).toMatchObject({
      resolution: 'settled',
      payments: [{ amountMinorUnits: 100_00, paidAt: '2027-01-11' }],
    });
  });

  test('leaves a partly paid item open', () => {
    expect(payItem(40_00, true).status).toBe('waiting');
  });

  test('leaves a paid item open when resolvesPaidItems is false', () => {
    expect(payItem(100_00, false).status).toBe('waiting');
  });

  test('logs nothing for a debt that the payment does not reach', () => {
    expect(payItem(0, true).payments).toEqual([]);
  });
});

test('renaming to a name in use merges both people, resolved items included', () => {
  const items = [
    buildItem({ personName: 'Sammy' }),
    buildResolvedItem({ personName: 'Sammy' }),
    buildItem({ personName: 'Sam' }),
  ];
  const dataset = buildDataset(items);

  for (const mutation of setPersonName(items.slice(0, 2), 'Sam', buildActionContext())) {
    applyMutation(dataset, mutation);
  }

  expect(buildPeople(dataset.items.values()).map(({ name }) => name)).toEqual(['Sam']);
});
