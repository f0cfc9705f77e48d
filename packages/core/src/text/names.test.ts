import { expect, test } from 'vitest';
import { getFirstName, getInitials } from './names';

test.each([
  ['Sam Rivera', 'Sam'],
  ['Dr. Khan', 'Dr. Khan'],
  ['عبد الله', 'عبد الله'],
])('addresses "%s" as "%s"', (fullName, expected) => {
  expect(getFirstName(fullName)).toBe(expected);
});

test.each([
  ['sam de rivera', 'SR'],
  ['سامي الحربي', 'س'],
  ['👋', ''],
])('abbreviates "%s" as "%s"', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});
