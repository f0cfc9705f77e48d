import { addDays } from '@iou/core';
import { buildItem, getNoon, TODAY } from '@iou/core/test';
import { createTestApp } from '../../../test/createTestApp';
import { findCurrentEntry } from '../../widgets/widgetContent';
import { publishWidgets } from './publishWidgets';

const DUE_ITEM = buildItem({ personName: 'Sam', startedAt: addDays(TODAY, -23) });

beforeEach(() => jest.useFakeTimers());

/** Returns what the widgets show `dayOffset` days after the app last ran. */
async function getEntry(options, dayOffset = 0) {
  const { services, session } = await createTestApp(options);
  await publishWidgets(services, session);
  return findCurrentEntry(
    services.widgets.state.getState().entries,
    getNoon(addDays(TODAY, dayOffset)),
  );
}

test('shows the oldest due item on the small widget', async () => {
  expect((await getEntry({ items: [DUE_ITEM] })).small).toEqual({
    type: 'summary',
    heading: 'Sam · $100.00',
    dayCountText: '23',
    caption: 'days waiting',
    urgency: 'danger',
    url: `iou://items/${DUE_ITEM.id}`,
  });
});

test('counts only due items in the heading of the medium widget', async () => {
  const { medium } = await getEntry({ items: [DUE_ITEM, buildItem()] });

  expect([medium.heading, medium.rows.length]).toEqual(['Follow up today · 1', 2]);
});

test.each([
  [{ amountMinorUnits: null, currency: null, title: 'Camera' }, 'Sam Rivera', 'Camera'],
  [{ direction: 'payable' }, 'Sam Rivera', 'You owe $100.00'],
  [{ personName: '' }, 'Concert tickets', '$100.00'],
])('lists an item with %o as %s, %s', async (fields, name, detail) => {
  const { medium } = await getEntry({ items: [buildItem(fields)] });

  expect(medium.rows[0]).toMatchObject({ name, detail });
});

test('keeps names and amounts off the Lock Screen', async () => {
  expect((await getEntry({ items: [DUE_ITEM] })).lockScreen).toEqual({
    title: '1 to follow up',
    subtitle: 'Longest: 23 days',
    url: 'iou://',
  });
});

test('advances the day count while the app is closed', async () => {
  expect((await getEntry({ items: [DUE_ITEM] }, 5)).small.dayCountText).toBe('28');
});

test('shows no outdated count after the timeline has ended', async () => {
  expect((await getEntry({ items: [DUE_ITEM] }, 45)).small.text).toBe('Open the app to update');
});

test('says so when nothing is due', async () => {
  expect((await getEntry({ items: [buildItem()] })).small.text).toBe('Nothing to follow up');
});

test('opens Quick Add from the empty state', async () => {
  expect((await getEntry({ items: [] })).medium.url).toBe('iou://quick-add');
});

test("follows the profile's language", async () => {
  expect((await getEntry({ profile: { locale: 'ar' } })).direction).toBe('rtl');
});

test('has no value that an iOS property list cannot store', async () => {
  const values = [];
  const entry = await getEntry({
    items: [DUE_ITEM, buildItem({ amountMinorUnits: null, currency: null })],
  });

  JSON.stringify(entry, (_key, value) => (values.push(value), value));

  expect(values.filter((value) => value === null || value === undefined)).toEqual([]);
});
