import { expect, test } from 'vitest';
import { buildItem, TODAY } from '../../test';
import { getUrgency } from './urgency';

test.each([
  ['2027-01-07', null, 'normal'],
  ['2027-01-06', null, 'warning'],
  ['2026-12-23', null, 'danger'],
  ['2026-12-23', TODAY, 'normal'],
])('an item since %s, promised for %s, has urgency %s', (startedAt, promisedDate, expected) => {
  expect(getUrgency(buildItem({ startedAt, promisedDate }), TODAY)).toBe(expected);
});
