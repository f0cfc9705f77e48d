import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildItem, buildNudgeEvent, buildResolvedItem, TODAY } from '../../test';
import { addDays } from '../calendar';
import { getReminderState } from '../reminders';
import { buildWidgetTimeline } from './buildWidgetTimeline';

const buildAgedItem = (dayCount, overrides = {}) =>
  buildItem({ startedAt: addDays(TODAY, -dayCount), ...overrides });
const getDayCounts = (day) => day.topItems.map(({ waitingDayCount }) => waitingDayCount);

test('advances the day count with each entry', () => {
  const timeline = buildWidgetTimeline([buildAgedItem(5)], TODAY, 'pro');

  expect(timeline.slice(0, 3).map(getDayCounts)).toEqual([[5], [6], [7]]);
});

test('raises the urgency on the day that the threshold is reached', () => {
  const [today, tomorrow] = buildWidgetTimeline([buildAgedItem(20)], TODAY, 'pro');

  expect([today.topItems[0].urgency, tomorrow.topItems[0].urgency]).toEqual(['warning', 'danger']);
});

test('lists the three oldest due items', () => {
  const items = [4, 23, 9, 12].map((dayCount) => buildAgedItem(dayCount));

  expect(getDayCounts(buildWidgetTimeline(items, TODAY, 'pro')[0])).toEqual([23, 12, 9]);
});

test('lists upcoming items after due ones, by their next reminder', () => {
  const promisedItem = buildAgedItem(40, { promisedDate: addDays(TODAY, 10) });
  const items = [promisedItem, buildAgedItem(2), buildAgedItem(4)];

  expect(getDayCounts(buildWidgetTimeline(items, TODAY, 'pro')[0])).toEqual([4, 2, 40]);
});

test('schedules the same item again for another tier', () => {
  const item = buildAgedItem(6, { events: [buildNudgeEvent(TODAY)] });
  buildWidgetTimeline([item], TODAY, 'free');

  expect(buildWidgetTimeline([item], TODAY, 'pro').at(-1).dueCount).toBe(1);
});

test('omits resolved items', () => {
  expect(buildWidgetTimeline([buildResolvedItem()], TODAY, 'pro')[0].topItems).toEqual([]);
});

test('agrees with the reminder rules on the due count of every day', () => {
  const arbitraryDate = (min, max) => fc.integer({ min, max }).map((days) => addDays(TODAY, days));
  const arbitraryItem = fc
    .record({
      startedAt: arbitraryDate(-40, 0),
      promisedDate: fc.option(arbitraryDate(-10, 40)),
      status: fc.constantFrom('waiting', 'snoozed', 'responded'),
      snoozedUntil: arbitraryDate(-3, 7),
      direction: fc.constantFrom('receivable', 'payable'),
      events: fc.array(arbitraryDate(-5, 0).map(buildNudgeEvent), { maxLength: 1 }),
    })
    .map(buildItem);

  fc.assert(
    fc.property(fc.array(arbitraryItem), fc.constantFrom('free', 'pro'), (items, tier) => {
      for (const { date, dueCount } of buildWidgetTimeline(items, TODAY, tier)) {
        const context = { today: date, tier, hasDigestTimePassed: false };
        expect(dueCount).toBe(items.filter((item) => getReminderState(item, context).isDue).length);
      }
    }),
    { seed: 1 },
  );
});
