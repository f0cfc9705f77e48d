import { expect, test } from 'vitest';
import { sumByCurrency, toDecimalString } from './money';

test.each([
  [5, 'USD', '0.05'],
  [1500, 'JPY', '1500'],
  [1250, 'KWD', '1.250'],
  [-150, 'EUR', '-1.50'],
])('writes %i minor units of %s as %s', (amountMinorUnits, currency, expected) => {
  expect(toDecimalString({ amountMinorUnits, currency })).toBe(expected);
});

test('sums each currency separately, with the given currency first', () => {
  const amounts = [
    { amountMinorUnits: 1, currency: 'EUR' },
    { amountMinorUnits: 2, currency: 'USD' },
    { amountMinorUnits: 3, currency: 'EUR' },
  ];

  expect(sumByCurrency(amounts, 'USD')).toEqual([
    { amountMinorUnits: 2, currency: 'USD' },
    { amountMinorUnits: 4, currency: 'EUR' },
  ]);
});
