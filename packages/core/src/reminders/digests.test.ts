import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { buildItem, buildNudgeEvent, TODAY } from '../../test';
import { addDays } from '../calendar';
import { DIRECTIONS, ITEM_STATUSES } from '../contracts';
import { buildAgenda, type Item } from '../items';
import type { Tier } from '../tiers';
import { buildDigests, MAX_DIGEST_COUNT } from './digests';

afterEach(() => void vi.unstubAllEnvs());

const buildContext = (tier: Tier, today = TODAY) => ({ today, hasDigestTimePassed: false, tier });
const buildAgedItem = (dayCount: number, fields: Partial<Item> = {}) =>
  buildItem({ startedAt: addDays(TODAY, -dayCount), ...fields });
const listDates = (items: Item[], tier: Tier) =>
  buildDigests(items, buildContext(tier)).map(({ date }) => date);

test('has no digest without items', () => {
  expect(listDates([], 'pro')).toEqual([]);
});

test('has no digest on a date without a reminder, although an item is still due', () => {
  expect(listDates([buildAgedItem(4)], 'pro')[0]).toBe(addDays(TODAY, 1));
});

test('has no digest for a reminder that the owner answered earlier on that day', () => {
  expect(listDates([buildAgedItem(3, { events: [buildNudgeEvent(TODAY)] })], 'free')).toEqual([]);
});

test('has one digest for a date with several reminders', () => {
  expect(listDates([buildAgedItem(3), buildAgedItem(3)], 'free')).toEqual([TODAY]);
});

test('stops at 60 digests', () => {
  expect(listDates([buildAgedItem(0)], 'pro')).toHaveLength(60);
});

test('counts all due items and lists the three oldest', () => {
  const items = [3, 40, 10, 20].map((dayCount) => buildAgedItem(dayCount));

  expect(buildDigests(items, buildContext('free'))).toEqual([
    { date: TODAY, dueItemCount: 4, topItems: [items[1], items[3], items[2]] },
  ]);
});

test('follows a change of tier for the same item', () => {
  const items = [buildAgedItem(5)];
  listDates(items, 'pro');

  expect(listDates(items, 'free')).toEqual([]);
});

test('follows a change of time zone for the same item', () => {
  const nudge = { ...buildNudgeEvent(TODAY), at: Date.parse(`${TODAY}T02:00Z`) };
  const items = [buildAgedItem(3, { events: [nudge] })];
  vi.stubEnv('TZ', 'UTC');
  listDates(items, 'free');

  vi.stubEnv('TZ', 'America/Los_Angeles');

  expect(listDates(items, 'free')).toEqual([TODAY]);
});

const dateArbitrary = fc.integer({ min: -40, max: 40 }).map((offset) => addDays(TODAY, offset));
const itemArbitrary = fc
  .record({
    status: fc.constantFrom(...ITEM_STATUSES),
    direction: fc.constantFrom(...DIRECTIONS),
    startedAt: dateArbitrary,
    promisedDate: fc.option(dateArbitrary, { freq: 2 }),
    snoozedUntil: dateArbitrary,
    isSequenceEnabled: fc.boolean(),
    events: fc.array(dateArbitrary.map(buildNudgeEvent), { maxLength: 2 }),
  })
  .map(buildItem);

const COMPARED_DAY_COUNT = 90;

/** Builds Home's agenda for every date, which is slow and evidently correct. */
function buildDigestsFromAgenda(items: Item[], tier: Tier) {
  const digests = [];
  for (
    let offset = 0;
    offset < COMPARED_DAY_COUNT && digests.length < MAX_DIGEST_COUNT;
    offset += 1
  ) {
    const date = addDays(TODAY, offset);
    const entries = buildAgenda(items, buildContext(tier, date));
    const dueEntries = entries.filter(({ reminderState }) => reminderState.isDue);
    if (!dueEntries.some(({ reminderState }) => reminderState.nextReminderDate === date)) continue;
    const topItems = dueEntries.slice(0, 3).map(({ item }) => item);
    digests.push({ date, dueItemCount: dueEntries.length, topItems });
  }
  return digests;
}

test('agrees with the agenda of each date', () => {
  const tierArbitrary = fc.constantFrom<Tier>('free', 'pro');
  const property = fc.property(fc.array(itemArbitrary), tierArbitrary, (items, tier) => {
    const endDate = addDays(TODAY, COMPARED_DAY_COUNT);
    const digests = buildDigests(items, buildContext(tier)).filter(({ date }) => date < endDate);

    expect(digests).toEqual(buildDigestsFromAgenda(items, tier));
  });

  fc.assert(property, { seed: 1, numRuns: 60 });
});
