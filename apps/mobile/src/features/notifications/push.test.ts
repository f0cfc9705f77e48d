import { toItemRecord } from '@iou/core';
import { buildItem } from '@iou/core/test';
import { startNotificationApp, waitForRebuild } from '../../../test/startNotificationApp';

const handlers = { 'PUT /push-token': () => ({ status: 204 }) };

type App = Awaited<ReturnType<typeof startNotificationApp>>;

function listRegistrations(app: App) {
  return app.network.requests.filter(({ route }) => route === 'PUT /push-token');
}

async function restoreConnection(app: App) {
  app.device.connectivity.setValue(false);
  app.device.connectivity.setValue(true);
  await waitForRebuild();
}

test('registers the push token once', async () => {
  const app = await startNotificationApp({ handlers });

  await restoreConnection(app);

  expect(listRegistrations(app)).toMatchObject([{ body: { pushToken: expect.any(String) } }]);
});

test('registers no push token without the permission', async () => {
  const app = await startNotificationApp({ handlers, permission: 'denied' });

  expect(listRegistrations(app)).toEqual([]);
});

test('retries a failed registration on reconnection', async () => {
  const app = await startNotificationApp();

  await restoreConnection(app);

  expect(listRegistrations(app)).toHaveLength(2);
});

test('pulls and moves the digest when a push arrives in the background', async () => {
  const item = buildItem();
  const app = await startNotificationApp({ items: [item], tier: 'free' });
  app.device.foreground.setValue(false);
  const record = { ...toItemRecord(item), promisedDate: '2027-02-01' };
  app.server.writeChanges([{ type: 'item', record }]);

  await app.notifications.receivePush();

  expect(app.getPending()).toMatchObject([{ trigger: { date: '2027-02-02' } }]);
});

test('ignores a push while nobody is signed in', async () => {
  const app = await startNotificationApp({ isSignedIn: false });

  await app.notifications.receivePush();

  expect(app.network.requests).toEqual([]);
});
