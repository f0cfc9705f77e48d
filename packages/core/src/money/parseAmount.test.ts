import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney } from './formatMoney';
import { MAX_AMOUNT_MINOR_UNITS } from './money';
import { formatAmountInput, parseAmount } from './parseAmount';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

/** Model-written cases. */
const CASES = readFileSync(new URL('../../test/fixtures/amounts.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const moneyArbitrary = fc.record({
  amountMinorUnits: fc.oneof(
    fc.integer({ min: 1, max: 9_999_999 }),
    fc.integer({ min: 1, max: MAX_AMOUNT_MINOR_UNITS }),
  ),
  currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'INR', 'PKR', 'SAR'),
});
const localeArbitrary = fc.constantFrom('en-US', 'es-ES', 'es-MX', 'hi-IN', 'ur-PK', 'ar-SA');

test.each(CASES)('reads $text in $context.currency as $expected', ({ text, context, expected }) => {
  expect(parseAmount(text, context)).toBe(expected);
});

test.each([
  ['١٬٢٥٠', 'KWD', 1_250_000],
  ['١٫٢٥٠', 'KWD', 1_250],
  ['١٫٢٥٠', 'USD', null],
  ['1,234,567', 'KWD', 1_234_567_000],
  ['Rs. 500', 'PKR', 500_00],
  ['12,50\u00a0€', 'EUR', 12_50],
  ['1.234.56', 'USD', null],
  ['1,234.567,89', 'USD', null],
  ['5 0', 'USD', null],
  ['50 dollars or so', 'USD', null],
])('reads %s in %s as %s', (text, currency, expected) => {
  expect(parseAmount(text, { currency, locale: 'en' })).toBe(expected);
});

test('reads back the text with which an amount field starts', () => {
  fc.assert(
    fc.property(moneyArbitrary, localeArbitrary, (money, locale) => {
      const text = formatAmountInput(money, locale);
      expect(parseAmount(text, { currency: money.currency, locale })).toBe(money.amountMinorUnits);
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads back a displayed amount, so display never rounds', () => {
  fc.assert(
    fc.property(moneyArbitrary, localeArbitrary, (money, locale) => {
      const text = formatMoney(money, locale);
      expect(parseAmount(text, { currency: money.currency, locale })).toBe(money.amountMinorUnits);
    }),
    PROPERTY_OPTIONS,
  );
});
