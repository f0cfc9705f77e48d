import { expect, test } from 'vitest';
import { getFirstName, getInitials } from './names';
import { normalizeText } from './normalize';
import { truncateText } from './truncate';

test.each([
  ['  JOSÉ  Pérez', 'jose perez'],
  ['أحمد', 'احمد'],
  ['علی', 'علي'],
  ['Invoice ٤٢', 'invoice 42'],
])('normalizes "%s" like "%s"', (text, equivalentText) => {
  expect(normalizeText(text)).toBe(normalizeText(equivalentText));
});

test('does not cut inside an emoji', () => {
  expect(truncateText('ab👋', 3)).toBe('ab');
});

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
