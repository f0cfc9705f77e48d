import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { buildItem } from '../../test';
import { addDays, countDaysBetween } from '../calendar';
import type { Item } from '../items';
import type { Tier } from '../tiers';
import { getReminderPosition } from './reminderDates';

/** The month that follows contains a daylight-saving change in the United States and in New Zealand. */
const ANCHOR_DATE = '2027-03-10';

/** The reminders of the 31 days from `ANCHOR_DATE`, as days after it. */
function listReminderOffsets(fields: Partial<Item>, tier: Tier = 'pro') {
  const item = buildItem({ startedAt: ANCHOR_DATE, ...fields });
  return Array.from({ length: 31 }, (_, offset) => addDays(ANCHOR_DATE, offset))
    .filter((date) => getReminderPosition(item, tier, date).latestDate === date)
    .map((date) => countDaysBetween(ANCHOR_DATE, date));
}

function buildSnooze(offset: number) {
  return { status: 'snoozed', snoozedUntil: addDays(ANCHOR_DATE, offset) } as const;
}

const promisedFields = { startedAt: '2027-01-01', promisedDate: ANCHOR_DATE };

describe.each(['America/Los_Angeles', 'UTC', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  test.each<[string, Partial<Item>, number[]]>([
    ['no promised date', {}, [3, 5, 9, 16, 23, 30]],
    ['a promised date', promisedFields, [1, 3, 7, 14, 21, 28]],
    ['a snooze between two reminders', buildSnooze(6), [6, 9, 16, 23, 30]],
    ['a snooze that ends on a reminder', buildSnooze(16), [16, 23, 30]],
    ['a snooze that ends before the first reminder', buildSnooze(1), [1, 3, 5, 9, 16, 23, 30]],
    ['the sequence off', { isSequenceEnabled: false }, [3]],
    ['the status responded', { status: 'responded' }, []],
    ['the status resolved', { status: 'resolved' }, []],
    [
      'a date that the owner promised',
      { ...promisedFields, direction: 'payable' },
      [0, 1, 3, 7, 14, 21, 28],
    ],
    ['a debt of the owner and no date', { direction: 'payable' }, [3, 5, 9, 16, 23, 30]],
  ])('schedules the reminders of a pro item with %s', (_name, fields, expectedOffsets) => {
    expect(listReminderOffsets(fields)).toEqual(expectedOffsets);
  });

  test.each<[string, Partial<Item>, number[]]>([
    ['no promised date', {}, [3]],
    ['a promised date', promisedFields, [1]],
    ['a snooze after the first reminder', buildSnooze(10), [10]],
    ['a snooze before the first reminder', buildSnooze(1), [1, 3]],
    ['a date that the owner promised', { ...promisedFields, direction: 'payable' }, [0, 1]],
  ])('schedules the reminders of a free item with %s', (_name, fields, expectedOffsets) => {
    expect(listReminderOffsets(fields, 'free')).toEqual(expectedOffsets);
  });
});

test('locates a date that is years into the weekly repeats', () => {
  const item = buildItem({ startedAt: '2020-01-01' });

  expect(getReminderPosition(item, 'pro', '2027-01-13')).toEqual({
    latestDate: '2027-01-08',
    nextDate: '2027-01-15',
    passedCount: 368,
  });
});
