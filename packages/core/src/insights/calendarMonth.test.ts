import { expect, test } from 'vitest';
import { listMonths } from './calendarMonth';

test('lists months across the end of a year', () => {
  expect(listMonths('2027-01', 3)).toEqual(['2026-11', '2026-12', '2027-01']);
});
