import { expect, test } from 'vitest';
import { parseNote } from '../../../test/fixtures/quickAddParser';

test.each(['Dinner was $120, Sam owes me 40', 'La cena fue de $120, Luis me debe 40'])(
  'prefers the stated debt to another amount with a currency in "%s"',
  (text) => {
    expect(parseNote(text).amountMinorUnits).toBe(40_00);
  },
);

test.each(['Sam owes me 20 + 15', 'Sam owes me 3 x 15', 'لي عند خالد ألف إلا مية'])(
  'leaves the calculation in "%s" empty',
  (text) => {
    expect(parseNote(text).amountMinorUnits).toBeNull();
  },
);

test('leaves a partly repaid amount empty', () => {
  expect(parseNote('Sam owed 100, paid 40').amountMinorUnits).toBeNull();
});

test('reads the stated remainder of a partly repaid amount', () => {
  expect(parseNote('Sam owes me 100, paid 40, 60 left').amountMinorUnits).toBe(60_00);
});

test('leaves two adjacent number words empty', () => {
  expect(parseNote('Sam owes me twelve fifty').amountMinorUnits).toBeNull();
});

test('leaves a scale empty when its count has an unlisted spelling', () => {
  expect(parseNote('ram se bahattar hazar lene hai').amountMinorUnits).toBeNull();
});
