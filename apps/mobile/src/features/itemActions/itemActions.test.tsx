import type { Item } from '@iou/core';
import { buildItem, buildPayment, buildResolvedItem } from '@iou/core/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp, typeText } from '../../../test/renderApp';

async function chooseAction(label: string, item: Item = buildItem()) {
  const app = await renderApp('/', { items: [item] });
  await pressControl('Actions for Sam Rivera');
  await pressControl(label);
  return app;
}

test('snoozes for the chosen number of days', async () => {
  const app = await chooseAction('Snooze');

  await pressControl(/3 days/);

  expect(app.getItems()).toMatchObject([{ status: 'snoozed', snoozedUntil: '2027-01-16' }]);
});

test('pauses reminders when the person responded', async () => {
  await chooseAction('Responded');

  expect(screen.getByText('Responded · reminders paused')).toBeVisible();
});

test('logs a new promise', async () => {
  const app = await chooseAction('New promise');

  await pressControl('In a week', 'radio');
  await pressControl('Save');

  expect(app.getItems()).toMatchObject([{ promisedDate: '2027-01-20' }]);
});

test.each([
  [/Paid in full/, 'settled'],
  [/Forgive the rest/, 'forgiven'],
  [/Cancelled/, 'cancelled'],
])('resolves a balance by %s as %s', async (label, resolution) => {
  const app = await chooseAction('Resolve');

  await pressControl(label);

  expect(app.getItems()).toMatchObject([{ status: 'resolved', resolution }]);
});

test('returns a resolved item to Home on Undo', async () => {
  await chooseAction(
    'Resolve',
    buildItem({ kind: 'item', amountMinorUnits: null, currency: null }),
  );
  await pressControl(/Returned/);

  await pressControl('Undo');

  expect(screen.getByText('Waiting 0 days')).toBeVisible();
});

test('deletes after a confirmation', async () => {
  const app = await chooseAction('Delete');

  await pressControl('Delete');

  expect([app.getItems(), app.getPathname()]).toEqual([[], '/']);
});

test('returns to the list from which a deleted item was opened', async () => {
  const app = await renderApp('/resolved', { items: [buildResolvedItem()] });
  await pressControl(/^Sam Rivera/);
  await pressControl('More actions');
  await pressControl('Delete');

  await pressControl('Delete');

  expect(app.getPathname()).toBe('/resolved');
});

test('reopens from the Resolved list', async () => {
  const app = await renderApp('/resolved', { items: [buildResolvedItem()] });

  await pressControl('Actions for Sam Rivera');
  await pressControl('Reopen');

  expect(app.getItems()).toMatchObject([{ status: 'waiting' }]);
});

test('opens the Paywall instead of reopening an eleventh item', async () => {
  const item = buildResolvedItem();
  const items = [item, ...Array.from({ length: 10 }, () => buildItem())];
  const app = await renderApp(`/items/${item.id}`, { items, tier: 'lapsed' });

  await pressControl('Reopen');

  expect(app.getPathname()).toBe('/paywall');
});

test('opens one menu on a double tap', async () => {
  const app = await renderApp('/', { items: [buildItem()] });
  const menuButton = screen.getByRole('button', { name: 'Actions for Sam Rivera' });
  fireEvent.press(menuButton);
  fireEvent.press(menuButton);
  await advanceTime();

  await pressControl('Close');

  expect(app.getPathname()).toBe('/');
});

test.each(['snooze', 'promise', 'payment', 'increase'])(
  'shows a notice instead of the %s sheet for a resolved item',
  async (routeName) => {
    const item = buildResolvedItem();

    await renderApp(`/items/${item.id}/${routeName}`, { items: [item] });

    expect(screen.getByRole('button', { name: 'Go back' })).toBeVisible();
  },
);

test('offers no nudge for an open item that is paid in full', async () => {
  const payments = [buildPayment({ amountMinorUnits: 100_00 })];
  await renderApp('/', { items: [buildItem({ amountMinorUnits: 100_00, payments })] });

  await pressControl('Actions for Sam Rivera');

  expect(screen.queryAllByText('Nudge', { includeHiddenElements: true })).toEqual([]);
});

test('withdraws Undo after a later change', async () => {
  const item = buildItem();
  await renderApp(`/items/${item.id}`, { items: [item] });
  await pressControl('Snooze');
  await pressControl(/3 days/);

  await pressControl('Edit');
  await typeText('For', 'Dinner');
  await pressControl('Save');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
