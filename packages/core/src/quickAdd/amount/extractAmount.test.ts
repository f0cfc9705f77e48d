import { expect, test } from 'vitest';
import { parseNote } from '../../../test/fixtures/quickAddParser';

test.each([
  ['1,250.50', 1250_50],
  ['1.250,50', 1250_50],
  ['1 500', 1500_00],
  ['2.5k', 2500_00],
  ['$.50', 50],
  ['99 cents', 99],
  ['thirteen dollars and forty-five cents', 13_45],
  ['two and a half grand', 2500_00],
  ['one million two hundred thousand', 1_200_000_00],
  ['two hundred fifty thousand', 250_000_00],
  ['millón y medio', 1_500_000_00],
  ['साढ़े तीन हज़ार', 3500_00],
  ['پونے دو لاکھ', 175_000_00],
  ['ألف وخمسمية وخمسة وعشرين', 1525_00],
])('reads the number "%s"', (text, expected) => {
  expect(parseNote(text).amountMinorUnits).toBe(expected);
});

test.each([
  'Maya borrowed 3 books',
  'Lent Tom 40 trestles',
  'Pablo has my iPhone 13',
  'Lent the Ford F-150 to Wade',
  'Lent Kurt my 2019 Honda',
  'Owen borrowed my 20 pound dumbbells',
  'Owen borrowed my 5m rope',
  'Acme has not paid invoice 2291',
  'Sam owes me, call 07700900123',
  'Sam will pay at 5',
  'Lent the Roomba 690 to Gwen',
  'Harriet took 2 of my cookbooks',
  'Jill owes me 10% of 500',
  'Dave paid 20 of the 50 he owes',
])('finds no amount in "%s"', (text) => {
  expect(parseNote(text)).toMatchObject({ amountMinorUnits: null, currency: null });
});

test.each([
  'Sam owes me 20 on March 5',
  'Sam owes me 20 March 5',
  'Sam owes me 20 in March',
  'Sam owes me twenty next week',
  'Sam Friday 20',
  'لي عند خالد 20 يوم الخميس',
])('does not take the amount of "%s" for part of the date', (text) => {
  expect(parseNote(text).amountMinorUnits).toBe(20_00);
});

test('prefers the stated remainder to the original amount', () => {
  expect(parseNote('Ivy borrowed 100, paid back 40, 60 left').amountMinorUnits).toBe(60_00);
});

test.each([
  ['$20', 'MXN', 'MXN'],
  ['$20', 'EUR', 'USD'],
  ['$20 CAD', 'USD', 'CAD'],
  ['20 dollars', 'MXN', 'USD'],
  ['Rs 20', 'PKR', 'PKR'],
  ['20 riyals', 'QAR', 'QAR'],
  ['20 Norwegian kroner', 'USD', 'NOK'],
  ['20', 'GBP', 'GBP'],
])('reads "%s" with the default %s as %s', (text, defaultCurrency, expected) => {
  expect(parseNote(text, { defaultCurrency }).currency).toBe(expected);
});

test("uses the currency's own exponent", () => {
  expect(parseNote('Sam owes me 12.5 KWD').amountMinorUnits).toBe(12_500);
});

test.each(['Sam owes me ¥10.5', 'Sam owes me $0', 'Sam owes me 9000 billion dollars'])(
  'leaves the invalid amount of "%s" empty',
  (text) => {
    expect(parseNote(text).amountMinorUnits).toBeNull();
  },
);

test.each([
  ['half a dollar', 50],
  ['10 dollars and a quarter', 10_25],
  ['ربع مليون دولار', 250_000_00],
])('reads the portion in "%s"', (text, expected) => {
  expect(parseNote(text).amountMinorUnits).toBe(expected);
});

test('multiplies a scale by the scale before it', () => {
  expect(parseNote('Sam owes me a hundred grand').amountMinorUnits).toBe(100_000_00);
});

test('takes the currency from a subunit that names one', () => {
  expect(parseNote('30 pence')).toMatchObject({ amountMinorUnits: 30, currency: 'GBP' });
});

test('leaves the amount empty when its currency has an unlisted country', () => {
  expect(parseNote('Sam owes me 50 ruritanian dollars').amountMinorUnits).toBeNull();
});

test('reads a lent number that looks like a year as a title', () => {
  expect(parseNote('Lent Paul 1984')).toMatchObject({
    kind: 'item',
    amountMinorUnits: null,
    title: '1984',
  });
});

test('reads rupees in Urdu as PKR when the region and default currency are not rupee-based', () => {
  const context = { region: 'US', defaultCurrency: 'USD' };
  expect(parseNote('علی سے 500 روپے لینے ہیں', context).currency).toBe('PKR');
});
