import { expect, test } from 'vitest';
import { suggestPersonNames } from './suggestPersonNames';

const NAMES = ['Sam Rivera', 'Samira', 'José Luis', 'Kate', 'سارة'];

test.each([
  ['lent 20 to sa', ['Sam Rivera', 'Samira']],
  ['riv', ['Sam Rivera']],
  ['JOSE', ['José Luis']],
  ['سا', ['سارة']],
])('completes the last word of "%s"', (text, expected) => {
  expect(suggestPersonNames(text, NAMES)).toEqual(expected);
});

test('offers the full name for a first name typed earlier', () => {
  expect(suggestPersonNames('sam owes me 20', NAMES)).toEqual(['Sam Rivera']);
});

test('leaves out a name that is typed in full', () => {
  expect(suggestPersonNames('Kate owes me 20', NAMES)).toEqual([]);
});

test('suggests nothing for blank text', () => {
  expect(suggestPersonNames(' ', NAMES)).toEqual([]);
});

test('returns the first four of many matches', () => {
  const names = ['Ana', 'Andy', 'Anil', 'Ann', 'Anton'];

  expect(suggestPersonNames('an', names)).toEqual(['Ana', 'Andy', 'Anil', 'Ann']);
});
