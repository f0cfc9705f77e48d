import { expect, test } from 'vitest';
import { formatMoney } from './formatMoney';

test('shows the paisa of a PKR amount', () => {
  expect(formatMoney({ amountMinorUnits: 125_000_50, currency: 'PKR' }, 'en-US')).toContain(
    '125,000.50',
  );
});

test('keeps the order of a Latin currency sign in Arabic', () => {
  expect(formatMoney({ amountMinorUnits: 100, currency: 'USD' }, 'ar-SA')).toContain('US$\u200e');
});
