import { expect, test } from 'vitest';
import { buildLineItems, startMockGooglePlay } from '../../test/mocks/mockGooglePlay';

const store = await startMockGooglePlay();
const { verifyReceipt } = store.billing;

test("reports the store's product, the expiry time and the buyer of a subscription", async () => {
  const expiresAt = Date.UTC(2030, 0, 1);
  const { receipt } = store.addSubscription({
    lineItems: buildLineItems(expiresAt),
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'buyer' },
  });

  const purchase = await verifyReceipt({ ...receipt, product: 'yearly' });

  expect(purchase).toMatchObject({ product: 'monthly', expiresAt, buyerId: 'buyer' });
});

test.each([
  ['ACTIVE', 'active'],
  ['IN_GRACE_PERIOD', 'active'],
  ['CANCELED', 'active'],
  ['PENDING', 'pending'],
  ['ON_HOLD', 'inactive'],
  ['PAUSED', 'inactive'],
  ['EXPIRED', 'inactive'],
  ['PENDING_PURCHASE_CANCELED', 'inactive'],
])('reports a subscription in the state %s as %s', async (storeState, state) => {
  const { receipt } = store.addSubscription({
    subscriptionState: `SUBSCRIPTION_STATE_${storeState}`,
  });

  expect(await verifyReceipt(receipt)).toMatchObject({ state });
});

test.each([
  ['PURCHASED', 'active'],
  ['PENDING', 'pending'],
  ['CANCELLED', 'inactive'],
])('reports a lifetime purchase in the state %s as %s', async (purchaseState, state) => {
  const { receipt } = store.addLifetimePurchase({ purchaseStateContext: { purchaseState } });

  expect(await verifyReceipt(receipt)).toMatchObject({ state, expiresAt: null });
});

test('rejects a purchase of another product', async () => {
  const { receipt } = store.addLifetimePurchase({ productLineItem: [{ productId: 'other' }] });

  expect(await verifyReceipt(receipt)).toBeNull();
});

test("rejects a subscription's token that is submitted as a lifetime purchase", async () => {
  const { receipt } = store.addSubscription();

  expect(await verifyReceipt({ ...receipt, product: 'lifetime' })).toBeNull();
});

test.each([400, 404, 410])('rejects a token that gets status %i', async (status) => {
  const { receipt } = store.addSubscription();
  store.errorStatuses.set(receipt.token, status);

  expect(await verifyReceipt(receipt)).toBeNull();
});

test.each([401, 403, 429, 503])('throws when the store responds with status %i', async (status) => {
  const { receipt } = store.addSubscription();
  store.errorStatuses.set(receipt.token, status);

  await expect(verifyReceipt(receipt)).rejects.toMatchObject({ status });
});
