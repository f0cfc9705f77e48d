import { addDays, snoozeItem } from '@iou/core';
import { buildItem, TODAY } from '@iou/core/test';
import { createTestApp } from '../../../test/createTestApp';
import { PUBLISH_DELAY_MS, startWidgets } from './startWidgets';

const getEntries = ({ services }) => services.widgets.state.getState().entries;

const snoozeDueItem = (app) =>
  app.getAccount().store.commitAction((context) => snoozeItem(app.getItems()[0], 3, context));

async function startWithDueItem() {
  jest.useFakeTimers();
  const app = await createTestApp({ items: [buildItem({ startedAt: addDays(TODAY, -23) })] });
  startWidgets(app.services, app.session);
  await jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);
  return app;
}

test('publishes the items after the app starts', async () => {
  const app = await startWithDueItem();

  expect(getEntries(app)[0].small.dayCountText).toBe('23');
});

test('publishes a change after the delay', async () => {
  const app = await startWithDueItem();

  await snoozeDueItem(app);
  await jest.advanceTimersByTimeAsync(2 * PUBLISH_DELAY_MS);

  expect(getEntries(app)[0].small.text).toBe('Nothing to follow up');
});

test('publishes a pending change as the app moves to the background', async () => {
  const app = await startWithDueItem();

  await snoozeDueItem(app);
  app.device.foreground.setValue(false);

  expect(getEntries(app)[0].small.text).toBe('Nothing to follow up');
});

test('removes the items from the widgets on sign-out', async () => {
  const app = await startWithDueItem();

  await app.session.signOut();

  expect(getEntries(app).map(({ medium }) => medium.text)).toEqual(['Sign in to see your items']);
});
