import * as v from 'valibot';
import { expect, test } from 'vitest';
import { TODAY } from '../../test';
import { buildLinkResponseSchema, getRequestableDateRange } from './contracts';

const schema = buildLinkResponseSchema(getRequestableDateRange(TODAY));

test.each([TODAY, '2028-01-13'])('accepts the requested date %s', (date) => {
  expect(v.is(schema, { action: 'more_time', date })).toBe(true);
});

test.each(['2027-01-12', '2028-01-14', '2027-02-31', '13/01/2027', '', undefined])(
  'rejects the requested date %j',
  (date) => {
    expect(v.is(schema, { action: 'more_time', date })).toBe(false);
  },
);

test.each([
  ['a blank message', ' \r\n '],
  ['501 characters', 'a'.repeat(501)],
  ['a missing message', undefined],
])('rejects a reply with %s', (_description, message) => {
  expect(v.is(schema, { action: 'reply', message })).toBe(false);
});

test('counts a CRLF line break as one character', () => {
  const message = `${'a'.repeat(498)}\r\nb`;

  expect(v.parse(schema, { action: 'reply', message }).message).toHaveLength(500);
});

test('removes the characters that PostgreSQL cannot store from a reply', () => {
  expect(v.parse(schema, { action: 'reply', message: 'o\0k\ud83d' }).message).toBe('ok');
});
