import { expect, test } from 'vitest';
import { getDateInTimeZone } from './getDateInTimeZone';

test.each([
  ['Asia/Karachi', '2027-01-14'],
  ['America/Los_Angeles', '2027-01-13'],
  ['Unknown/Zone', '2027-01-13'],
])('returns the date of 20:00 UTC in %s', (timeZone, expectedDate) => {
  expect(getDateInTimeZone(Date.parse('2027-01-13T20:00Z'), timeZone)).toBe(expectedDate);
});
