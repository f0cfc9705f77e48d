import { buildItem, buildPayment } from '@iou/core/test';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, type TestApp } from '../../../test/renderApp';

const ITEM = buildItem({ personName: 'Sam', title: 'Dinner' });

function commitPayment(app: TestApp) {
  const payment = buildPayment({ itemId: ITEM.id, amountMinorUnits: 40_00 });
  return app.getAccount().store.commitAction(() => [{ type: 'putPayment', payment }]);
}

/** Another device has changed the item's currency, so the server rejects the payment. */
async function commitRejectedPayment(app: TestApp) {
  app.server.writeChanges([{ type: 'item', record: { ...ITEM, currency: 'EUR' } }]);
  await commitPayment(app);
  await app.getAccount().sync.syncNow();
}

test('shows the time of the last sync', async () => {
  await renderApp('/settings/sync');

  expect(screen.getByText(/^Last synced Jan 13 at 12:00/)).toBeVisible();
});

test('counts the changes that wait while offline', async () => {
  await renderApp('/settings/sync', {
    items: [ITEM],
    async prepareApp(app) {
      delete app.network.handlers['POST /sync/push'];
      app.device.connectivity.setValue(false);
      await commitPayment(app);
    },
  });

  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText(/^1 change is saved on this phone/)).toBeVisible();
});

test('reports an unreachable server', async () => {
  const app = await renderApp('/settings/sync');
  delete app.network.handlers['GET /sync/pull'];

  await pressControl('Sync now');

  expect(screen.getByText('Can’t connect')).toBeVisible();
});

test('leads from Settings to a rejected change and its cause', async () => {
  await renderApp('/settings', { items: [ITEM], prepareApp: commitRejectedPayment });

  await pressControl(/1 change not saved/);

  expect(screen.getByText('Payment · $40.00 · Sam · Dinner')).toBeVisible();
  expect(screen.getByText(/currency was changed on another device/)).toBeVisible();
});

test('removes a dismissed rejection', async () => {
  await renderApp('/settings/sync', { items: [ITEM], prepareApp: commitRejectedPayment });

  await pressControl('Dismiss');

  expect(screen.queryByText(/Payment/)).toBeNull();
});
