import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseNote } from '../../test/fixtures/quickAddParser';
import { isCalendarDate } from '../calendar';
import { MAX_LENGTHS } from '../contracts';
import { LOCALES } from '../locales';
import { isCurrencyCode, MAX_AMOUNT_MINOR_UNITS } from '../money';
import { parseQuickAdd } from './parseQuickAdd';

function readCases(fileName: string) {
  const lines = readFileSync(new URL(`../../test/fixtures/${fileName}`, import.meta.url), 'utf8');
  return lines
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

const CASES = ['quickAddDevelopment.jsonl', 'quickAddRegression.jsonl'].flatMap(readCases);

test.each(CASES)('reads $id: $text', ({ text, context, expected }) => {
  expect(parseQuickAdd(text, context)).toMatchObject(expected);
});

test.each(LOCALES)('reads Spanish while the app is in %s', (locale) => {
  expect(parseNote('Le debo 25 a Carmen', { locale })).toMatchObject({
    personName: 'Carmen',
    direction: 'payable',
  });
});

describe('title', () => {
  test.each([
    ['Jess still owes me $18 for pizza', 'Pizza'],
    ['Jake promised to fix the fence by Sunday', 'Fix the fence'],
    ['Pablo tiene mi iPhone 13, me lo devuelve el lunes', 'iPhone 13'],
    ['مریم سے اپنی ۳ کتابیں واپس لینی ہیں', '۳ کتابیں'],
  ])('is what remains of "%s"', (text, expected) => {
    expect(parseNote(text).title).toBe(expected);
  });

  test("is the kind's name in the app's language when nothing remains", () => {
    expect(parseNote('Sam owes me 50 Friday', { locale: 'es' }).title).toBe('Dinero');
  });

  test('is cut to its maximum length', () => {
    expect(parseNote(`Sam has my ${'x'.repeat(200)}`).title).toHaveLength(MAX_LENGTHS.title);
  });
});

test('leaves every optional field of blank text empty', () => {
  expect(parseNote(' ')).toEqual({
    kind: 'other',
    direction: 'receivable',
    personName: null,
    amountMinorUnits: null,
    currency: null,
    promisedDate: null,
    startedAt: null,
    title: 'Other',
  });
});

test('returns values that an item accepts, for any text', () => {
  const word = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...CASES.flatMap(({ text }) => text.split(' '))) },
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[0-9][0-9/.,:-]{0,20}$/),
    fc.constantFrom('constructor', '__proto__', '\0', '\ud800', '9'.repeat(400)),
  );
  const note = fc.tuple(fc.array(word, { maxLength: 60, size: 'max' }), fc.constantFrom(' ', ''));

  fc.assert(
    fc.property(note, ([words, separator]) => {
      const parsed = parseNote(words.join(separator), { knownPersonNames: words.slice(0, 2) });

      const dates = [parsed.promisedDate, parsed.startedAt].filter((date) => date !== null);
      expect(dates.every(isCalendarDate)).toBe(true);
      expect(parsed.title).toMatch(/^\S/);
      expect(parsed.title.length).toBeLessThanOrEqual(MAX_LENGTHS.title);
      expect(parsed.personName?.length ?? 0).toBeLessThanOrEqual(MAX_LENGTHS.personName);
      expect(isCurrencyCode(parsed.currency ?? '')).toBe(parsed.amountMinorUnits !== null);
      expect(parsed.amountMinorUnits ?? 1).toSatisfy(
        (amount) => Number.isInteger(amount) && amount > 0 && amount <= MAX_AMOUNT_MINOR_UNITS,
      );
    }),
    { seed: 4, numRuns: 500 },
  );
});
