import { afterEach, describe, expect, test, vi } from 'vitest';
import { addMonths, countDaysBetween, getWeekday, isCalendarDate } from './calendarDate';
import { getLocalDate, getLocalTimestamp } from './localTime';

afterEach(() => vi.unstubAllEnvs());

test.each(['2027-02-31', '2027-13-01', '2027-1-1', '0001-01-01', ''])('rejects "%s"', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

test('clamps a month addition to the last day of the month', () => {
  expect(addMonths('2028-01-31', 1)).toBe('2028-02-29');
});

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  test('counts whole days across a daylight-saving change', () => {
    vi.stubEnv('TZ', timeZone);

    expect(countDaysBetween('2027-03-01', '2027-05-01')).toBe(61);
  });

  test('gives the weekday of the date itself', () => {
    vi.stubEnv('TZ', timeZone);

    expect(getWeekday('2027-01-15')).toBe(5);
  });

  test.each(['00:00', '23:59'])('keeps the local date at %s', (time) => {
    vi.stubEnv('TZ', timeZone);

    expect(getLocalDate(getLocalTimestamp('2027-03-14', time))).toBe('2027-03-14');
  });
});
