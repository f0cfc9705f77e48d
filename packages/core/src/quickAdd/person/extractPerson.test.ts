import { expect, test } from 'vitest';
import { parseNote } from '../../../test/fixtures/quickAddParser';

test.each([
  ['I owe Sara 20', 'Sara'],
  ['lent mary jane watson 25', 'mary jane watson'],
  ['McKenzie & Sons owe us 7,800', 'McKenzie & Sons'],
  ['Lent my neighbour Tom the ladder', 'Tom'],
  ['Lent my Kindle Paperwhite to Asha', 'Asha'],
  ['Will owes me 40', 'Will'],
  ['Lent April 20', 'April'],
  ['María del Carmen me debe 300', 'María del Carmen'],
  ['meri guitar ravi ke paas hai', 'ravi'],
  ['محمد عثمان سے 500 لینے ہیں', 'محمد عثمان'],
  ['أنا مدين لسارة بخمسين', 'سارة'],
  ['ليلى مدينة لي بخمسين', 'ليلى'],
])('finds the person of "%s"', (text, expected) => {
  expect(parseNote(text).personName).toBe(expected);
});

test.each(['Dining table delivery Saturday', 'Building permit approval expected July 1'])(
  'finds no person in "%s"',
  (text) => {
    expect(parseNote(text).personName).toBeNull();
  },
);

test('returns a known name in its known spelling', () => {
  expect(parseNote('jose luis 45', { knownPersonNames: ['José', 'José Luis'] }).personName).toBe(
    'José Luis',
  );
});

test('reads a known name as a month after a date preposition', () => {
  expect(parseNote('Sam owes me 50 by May 3', { knownPersonNames: ['May'] })).toMatchObject({
    personName: 'Sam',
    promisedDate: '2027-05-03',
  });
});

test('prefers the debtor to a known name in the reason', () => {
  expect(
    parseNote("Sam owes me 25 for Kate's gift", { knownPersonNames: ['Kate'] }).personName,
  ).toBe('Sam');
});

test('prefers a common given name to an unlisted lower-case noun', () => {
  expect(parseNote('pickleball 25 jenna').personName).toBe('jenna');
});

test('reads the recipient of an unlisted lower-case object as the person', () => {
  expect(parseNote('lent theremin to zeke').personName).toBe('zeke');
});
