import { USER_ID } from '@iou/core/test';
import { createTestApp } from '../../../test/createTestApp';
import { buildErrorResponse, type StubResponse } from '../../../test/fakes/stubNetwork';
import {
  getSubmittedReceipts,
  grantPurchases,
  PURCHASE_ROUTE,
  RECEIPT,
} from '../../../test/stubPurchases';
import { startPurchaseDelivery } from './purchaseDelivery';

/** Starts the app of a free user whose store account owns `ownedReceipts`. */
async function startApp({
  ownedReceipts = [RECEIPT],
  response = null as StubResponse | null,
} = {}) {
  jest.useFakeTimers();
  const app = await createTestApp({ tier: 'free' });
  if (response) app.network.handlers[PURCHASE_ROUTE] = () => response;
  else grantPurchases(app);
  app.services.billing.state.setState({ ownedReceipts });
  startPurchaseDelivery(app.services, app.getAccount());
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

test('verifies and finishes a purchase that completed while the app was closed', async () => {
  const app = await startApp();

  expect(app.getDataset().entitlement?.isActive).toBe(true);
  expect(app.getEffects('finished purchase')).toEqual(['yearly']);
});

test('verifies a deferred purchase when it is approved', async () => {
  const app = await startApp({ ownedReceipts: [] });
  app.services.billing.state.setState({ behavior: 'defer' });
  await app.services.billing.startCheckout('monthly', USER_ID);

  app.services.billing.approveDeferredPurchase();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.getDataset().entitlement?.isActive).toBe(true);
});

test.each([
  ['pending', { body: { state: 'pending' } }],
  ['unverified', buildErrorResponse(503, 'store_unavailable')],
  ['invalid', buildErrorResponse(422, 'invalid_receipt')],
])('leaves a purchase unfinished while it is %s', async (_name, response) => {
  const app = await startApp({ response });

  expect(app.getEffects('finished purchase')).toEqual([]);
});

test('retries a purchase that the server could not verify', async () => {
  const app = await startApp({ response: buildErrorResponse(503, 'store_unavailable') });
  grantPurchases(app);

  await jest.advanceTimersByTimeAsync(1000);

  expect(app.getEffects('finished purchase')).toEqual(['yearly']);
});

test('does not submit a delivered purchase again at the next foreground', async () => {
  const app = await startApp();

  app.device.foreground.setValue(false);
  app.device.foreground.setValue(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSubmittedReceipts(app)).toEqual([RECEIPT]);
});
