import { afterEach, expect, test, vi } from 'vitest';
import { planDigests } from './planDigests';

afterEach(() => void vi.unstubAllEnvs());

const DATE = '2027-06-11';
/** 08:00 on `DATE` in London. */
const LONDON_HISTORY = { [DATE]: Date.parse('2027-06-11T07:00Z') };

function planDates(
  timeZone: string,
  nowText: string,
  dates: string[],
  state: Partial<Parameters<typeof planDigests>[1]> = {},
) {
  vi.stubEnv('TZ', timeZone);
  const digests = dates.map((date) => ({ date, dueItemCount: 1, topItems: [] }));
  const now = Date.parse(nowText);
  return planDigests(digests, { now, digestTime: '08:00', pendingIds: [], history: {}, ...state });
}

test.each([
  ['America/New_York', '2027-03-13', '2027-03-13T13:00Z'],
  ['America/New_York', '2027-03-14', '2027-03-14T12:00Z'],
  ['Pacific/Auckland', '2027-04-03', '2027-04-02T19:00Z'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-03T20:00Z'],
])('keeps the wall-clock time across daylight saving in %s on %s', (timeZone, date, expected) => {
  const { plannedDigests } = planDates(timeZone, '2027-03-01T00:00Z', [date]);

  expect(plannedDigests).toMatchObject([{ firesAt: Date.parse(expected) }]);
});

test('fires an hour later when daylight saving skips the digest time', () => {
  const state = { digestTime: '02:30' };

  const { plannedDigests } = planDates(
    'America/New_York',
    '2027-03-01T00:00Z',
    ['2027-03-14'],
    state,
  );

  expect(plannedDigests).toMatchObject([{ firesAt: Date.parse('2027-03-14T03:30-04:00') }]);
});

test('does not repeat a delivered digest after westward travel', () => {
  const state = { history: LONDON_HISTORY };

  expect(planDates('America/New_York', '2027-06-11T11:00Z', [DATE], state).plannedDigests).toEqual(
    [],
  );
});

test('fires a pending digest at once after eastward travel past its time', () => {
  const state = { history: LONDON_HISTORY, pendingIds: [`digest-${DATE}`] };

  const { plannedDigests } = planDates('Asia/Karachi', '2027-06-11T05:00Z', [DATE], state);

  expect(plannedDigests).toMatchObject([{ trigger: 'immediate' }]);
});

test('fires a digest at once that the system has delayed', () => {
  const state = { history: LONDON_HISTORY, pendingIds: [`digest-${DATE}`] };

  const { plannedDigests } = planDates('Europe/London', '2027-06-11T07:10Z', [DATE], state);

  expect(plannedDigests).toMatchObject([{ trigger: 'immediate' }]);
});

test('schedules a future digest again that the system has lost', () => {
  const state = { history: LONDON_HISTORY };

  expect(
    planDates('Europe/London', '2027-06-10T12:00Z', [DATE], state).plannedDigests,
  ).toHaveLength(1);
});

test('forgets a digest that was cancelled before its time', () => {
  const state = { history: LONDON_HISTORY, pendingIds: [`digest-${DATE}`] };

  expect(planDates('Europe/London', '2027-06-10T12:00Z', [], state).history).toEqual({});
});

test('forgets a delivered digest after two days', () => {
  const state = { history: LONDON_HISTORY };

  expect(planDates('Europe/London', '2027-06-14T12:00Z', [], state).history).toEqual({});
});
