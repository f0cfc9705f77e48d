import { buildItem, getNoon } from '@iou/core/test';
import { act, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';

const drill = buildItem({ kind: 'item', title: 'Drill', amountMinorUnits: null, currency: null });

test('invites the first item', async () => {
  await renderApp('/');

  expect(screen.getByText('Nothing pending — add what you’re waiting on')).toBeVisible();
});

test('lists a due item under "Follow up today"', async () => {
  await renderApp('/', { items: [buildItem({ startedAt: '2027-01-04' })] });

  expect(screen.getByRole('heading', { name: 'Follow up today' })).toBeVisible();
});

test('says how long a debt of the user has been open', async () => {
  await renderApp('/', { items: [buildItem({ direction: 'payable' })] });

  expect(screen.getByText('Open 0 days')).toBeVisible();
});

test('offers no nudge for what the user owes', async () => {
  await renderApp('/', { items: [buildItem({ direction: 'payable' })] });

  expect(screen.getByRole('button', { name: /^Actions for/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /Nudge/ })).toBeNull();
});

test('filters by chip', async () => {
  await renderApp('/', { items: [drill, buildItem({ title: 'Tickets' })] });

  await pressControl('Items', 'radio');

  expect(screen.getByText('Drill')).toBeVisible();
  expect(screen.queryByText('Tickets')).toBeNull();
});

test('advances the day count at midnight', async () => {
  const app = await renderApp('/', { items: [buildItem()] });

  app.clock.now = getNoon('2027-01-14');
  await advanceTime(60_000);

  expect(screen.getByText('Waiting 1 day')).toBeVisible();
});

test('says that it is offline', async () => {
  const app = await renderApp('/');

  act(() => app.device.connectivity.setValue(false));

  expect(screen.getByText('Offline · changes will sync later')).toBeVisible();
});
