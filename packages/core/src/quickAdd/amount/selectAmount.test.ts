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

test.each([
  'Sam owed 100, paid 40',
  'Lent Sam 100 he paid back $40',
  'Valeria me debía 800, ya me dio 300',
  'राजू ने 3000 लिए थे, 1000 लौटा दिए',
  'عمر أخذ مني 1000 ورجع 400',
])('leaves the partly repaid amount of "%s" empty', (text) => {
  expect(parseNote(text).amountMinorUnits).toBeNull();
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

test.each([
  'Hannah owes me $15 for lunch and $8 for coffee',
  'Hannah still owes me 15 for lunch, 25 for dinner',
  'Hannah owes me 15 dollars and 20 for gas',
  'Hannah owes me 50 for dinner plus 10 for gas',
  'Hannah owes 12.75 for lunch + 3.50 tip',
  'अमित से 200 चाय के और 500 पेट्रोल के लेने हैं',
])('leaves the sum in "%s" empty', (text) => {
  expect(parseNote(text).amountMinorUnits).toBeNull();
});

test.each([
  '3 tickets at $25 each, Chloe owes me',
  'Chloe owes me for 5 hours, $40/hr',
  '4 entradas a 150 cada una, me las debe Raúl',
  '3 تذاكر كل وحدة 120 عند تركي',
])('leaves the unit price in "%s" empty', (text) => {
  expect(parseNote(text).amountMinorUnits).toBeNull();
});

test.each(['Rob and I split the $90 bill', 'Andrea me debe la mitad de los 900 del hotel'])(
  'leaves the divided amount in "%s" empty',
  (text) => {
    expect(parseNote(text).amountMinorUnits).toBeNull();
  },
);

test.each(['Ben owes me 5-10 dollars', 'Ben owes me 20 or 30', 'Arjun se 2-3 hazar lene hai'])(
  'reads the range in "%s" as neither an amount nor a date',
  (text) => {
    expect(parseNote(text)).toMatchObject({ amountMinorUnits: null, promisedDate: null });
  },
);

test.each([
  'Tom owes me 30, the bill was 90',
  'Tom owes me 30 for 2 Ubers',
  'Tom owes me 30, paying 10 a month',
  'Tom owes me 30, half of the bill',
  "Tom's half of the bill, 30",
  'Tom and Ann owe me 30 each',
  'Lent Tom 30, he returns the 30 on Friday',
])('reads the amount that needs no calculation in "%s"', (text) => {
  expect(parseNote(text).amountMinorUnits).toBe(30_00);
});

test('reads a loan as money although its amount stays empty', () => {
  expect(parseNote('Lent Sam 100 and 50').kind).toBe('money');
});
