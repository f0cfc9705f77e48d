import { expect, test } from 'vitest';
import { formatMoney } from './formatMoney';
import { sumByCurrency, toDecimalString } from './money';

test.each([
  [5, 'USD', '0.05'],
  [1500, 'JPY', '1500'],
  [1250, 'KWD', '1.250'],
  [-150, 'EUR', '-1.50'],
])('writes %i minor units of %s as %s', (amountMinorUnits, currency, expected) => {
  expect(toDecimalString({ amountMinorUnits, currency })).toBe(expected);
});

test('shows the paisa of a PKR amount', () => {
  expect(formatMoney({ amountMinorUnits: 125_000_50, currency: 'PKR' }, 'en-US')).toContain(
    '125,000.50',
  );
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

test('keeps the order of a Latin currency sign in Arabic', () => {
  expect(formatMoney({ amountMinorUnits: 100, currency: 'USD' }, 'ar-SA')).toContain('US$\u200e');
});
