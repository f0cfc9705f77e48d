import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { buildEvent, buildItem, buildNudgeEvent, getNoon } from '../../test';
import { getLocalTimestamp } from '../calendar';
import type { Item } from '../items';
import { buildReminderContext, getReminderState } from './reminderState';

function getStateAt(date: string, time: string, fields: Partial<Item> = {}) {
  const context = buildReminderContext(getLocalTimestamp(date, time), '08:00', 'pro');
  return getReminderState(buildItem({ startedAt: '2027-03-11', ...fields }), context);
}

// The first reminder is on 14 March 2027, when daylight saving starts in Los Angeles.
describe.each(['America/Los_Angeles', 'UTC', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  test.each([
    ['2027-03-13', '23:59', { nextReminderDate: '2027-03-14', sequenceStep: 0, isDue: false }],
    ['2027-03-14', '00:00', { nextReminderDate: '2027-03-14', sequenceStep: 0, isDue: true }],
    ['2027-03-14', '07:59', { nextReminderDate: '2027-03-14', sequenceStep: 0, isDue: true }],
    ['2027-03-14', '08:00', { nextReminderDate: '2027-03-16', sequenceStep: 1, isDue: true }],
    ['2027-03-15', '12:00', { nextReminderDate: '2027-03-16', sequenceStep: 1, isDue: true }],
    ['2027-04-11', '12:00', { nextReminderDate: '2027-04-17', sequenceStep: 4, isDue: true }],
  ])('computes the state on %s at %s', (date, time, expectedState) => {
    expect(getStateAt(date, time)).toEqual(expectedState);
  });

  test.each([
    ['2027-03-13', '23:59', true],
    ['2027-03-14', '00:00', false],
  ])('reads a nudge on %s at %s by its local date', (date, time, expectedIsDue) => {
    const nudge = { ...buildNudgeEvent(date), at: getLocalTimestamp(date, time) };

    expect(getStateAt('2027-03-15', '12:00', { events: [nudge] }).isDue).toBe(expectedIsDue);
  });
});

test('is due again at the reminder after a nudge', () => {
  const events = [buildNudgeEvent('2027-03-14')];

  expect(getStateAt('2027-03-16', '00:00', { events }).isDue).toBe(true);
});

test('is not due after a payment', () => {
  const content = { type: 'payment', payload: { paymentId: 'payment' } } as const;
  const events = [buildEvent(content, { at: getNoon('2027-03-14') })];

  expect(getStateAt('2027-03-15', '12:00', { events }).isDue).toBe(false);
});

test('ignores a voided nudge', () => {
  const events = [{ ...buildNudgeEvent('2027-03-14'), voidedAt: 1 }];

  expect(getStateAt('2027-03-15', '12:00', { events }).isDue).toBe(true);
});

test('is not due during a snooze', () => {
  const fields = { status: 'snoozed', snoozedUntil: '2027-03-18' } as const;

  expect(getStateAt('2027-03-17', '12:00', fields).isDue).toBe(false);
});
