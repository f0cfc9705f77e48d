import type { Item } from '@iou/core';
import { buildItem, buildResolvedItem } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../test/renderApp';

async function chooseAction(label: string, item: Item = buildItem()) {
  const app = await renderApp('/', { items: [item] });
  await press('Actions for Sam Rivera');
  await press(label);
  return app;
}

test('snoozes for the chosen number of days', async () => {
  const app = await chooseAction('Snooze');

  await press(/3 days/);

  expect(app.getItems()).toMatchObject([{ status: 'snoozed', snoozedUntil: '2027-01-16' }]);
});

test('pauses reminders when the person responded', async () => {
  await chooseAction('Responded');

  expect(screen.getByText('Responded · reminders paused')).toBeVisible();
});

test('logs a new promise', async () => {
  const app = await chooseAction('New promise');

  await press('In a week', 'radio');
  await press('Save');

  expect(app.getItems()).toMatchObject([{ promisedDate: '2027-01-20' }]);
});

test.each([
  [/Paid in full/, 'settled'],
  [/Forgive the rest/, 'forgiven'],
  [/Cancelled/, 'cancelled'],
])('resolves a balance by %s as %s', async (label, resolution) => {
  const app = await chooseAction('Resolve');

  await press(label);

  expect(app.getItems()).toMatchObject([{ status: 'resolved', resolution }]);
});

test('returns a resolved item to Home on Undo', async () => {
  await chooseAction(
    'Resolve',
    buildItem({ kind: 'item', amountMinorUnits: null, currency: null }),
  );
  await press(/Returned/);

  await press('Undo');

  expect(screen.getByText('Waiting 0 days')).toBeVisible();
});

test('deletes after a confirmation', async () => {
  const app = await chooseAction('Delete');

  await press('Delete');

  expect([app.getItems(), app.getPathname()]).toEqual([[], '/']);
});

test('reopens from the Resolved list', async () => {
  const app = await renderApp('/resolved', { items: [buildResolvedItem()] });

  await press('Actions for Sam Rivera');
  await press('Reopen');

  expect(app.getItems()).toMatchObject([{ status: 'waiting' }]);
});

test('opens the Paywall instead of reopening an eleventh item', async () => {
  const item = buildResolvedItem();
  const items = [item, ...Array.from({ length: 10 }, () => buildItem())];
  const app = await renderApp(`/items/${item.id}`, { items, tier: 'lapsed' });

  await press('Reopen');

  expect(app.getPathname()).toBe('/paywall');
});
