import { randomUUID } from 'node:crypto';
import { AutoRenewStatus, Status } from '@apple/app-store-server-library';
import { DAY_MS, STORE_PRODUCT_IDS } from '@iou/core';
import { expect, test } from 'vitest';
import { createAppStoreSigner, generateKeyPair } from '../../test/mocks/appStoreSigner';
import { startMockAppStore } from '../../test/mocks/mockAppStore';
import { createAppStoreBilling } from './appStoreBilling';

const store = await startMockAppStore();
const billing = createAppStoreBilling(store.configuration, store.apiUrls);
const EXPIRES_AT = Date.UTC(2030, 0, 1);
const SUBSCRIPTION = { productId: STORE_PRODUCT_IDS.monthly, expiresDate: EXPIRES_AT };

test('reports the signed product, the expiry time and the buyer of a subscription', async () => {
  const buyerId = randomUUID();
  const { id, receipt } = store.addPurchase({ ...SUBSCRIPTION, appAccountToken: buyerId });

  expect(await billing.verifyReceipt({ ...receipt, product: 'lifetime' })).toEqual({
    id,
    product: 'monthly',
    state: 'active',
    expiresAt: EXPIRES_AT,
    isAutoRenewing: true,
    buyerId,
  });
});

test('reports a lifetime purchase without an expiry time', async () => {
  const { receipt } = store.addPurchase();

  expect(await billing.verifyReceipt(receipt)).toMatchObject({ state: 'active', expiresAt: null });
});

test('accepts a Sandbox purchase', async () => {
  const { receipt } = store.addPurchase({ environment: 'Sandbox' });

  expect(await billing.verifyReceipt(receipt)).toMatchObject({ state: 'active' });
});

test('reports a renewal that followed the receipt', async () => {
  const { receipt, record } = store.addPurchase(SUBSCRIPTION);
  record.transaction.expiresDate = EXPIRES_AT + 30 * DAY_MS;

  expect(await billing.verifyReceipt(receipt)).toMatchObject({
    expiresAt: EXPIRES_AT + 30 * DAY_MS,
  });
});

test('reports a refund of a lifetime purchase that followed the receipt', async () => {
  const { receipt, record } = store.addPurchase();
  record.transaction.revocationDate = Date.now();

  expect(await billing.verifyReceipt(receipt)).toMatchObject({ state: 'inactive' });
});

test('keeps a cancelled subscription active without renewal', async () => {
  const { receipt, record } = store.addPurchase(SUBSCRIPTION);
  record.renewal.autoRenewStatus = AutoRenewStatus.OFF;

  expect(await billing.verifyReceipt(receipt)).toMatchObject({
    state: 'active',
    isAutoRenewing: false,
  });
});

test('extends a subscription to the end of its grace period', async () => {
  const { receipt, record } = store.addPurchase(SUBSCRIPTION);
  record.status = Status.BILLING_GRACE_PERIOD;
  record.renewal.gracePeriodExpiresDate = EXPIRES_AT + 16 * DAY_MS;

  expect(await billing.verifyReceipt(receipt)).toMatchObject({
    state: 'active',
    expiresAt: EXPIRES_AT + 16 * DAY_MS,
  });
});

test.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'] as const)(
  'reports a subscription with the status %s as inactive',
  async (status) => {
    const { receipt, record } = store.addPurchase(SUBSCRIPTION);
    record.status = Status[status];

    expect(await billing.verifyReceipt(receipt)).toMatchObject({ state: 'inactive' });
  },
);

test.each([
  { bundleId: 'com.example.other' },
  { productId: 'other.product' },
  { environment: 'LocalTesting' },
  { environment: 'Xcode' },
])('rejects a transaction with %o', async (overrides) => {
  const { receipt } = store.addPurchase(overrides);

  expect(await billing.verifyReceipt(receipt)).toBeNull();
});

test('rejects a transaction signed under another root certificate', async () => {
  const { receipt, record } = store.addPurchase();
  const token = createAppStoreSigner().signPayload(record.transaction);

  expect(await billing.verifyReceipt({ ...receipt, token })).toBeNull();
});

test('rejects a token that is not a signed transaction', async () => {
  const { receipt } = store.addPurchase();

  expect(await billing.verifyReceipt({ ...receipt, token: 'malformed' })).toBeNull();
});

test('rejects a transaction that the store no longer has', async () => {
  const { id, receipt } = store.addPurchase();
  store.purchases.delete(id);

  expect(await billing.verifyReceipt(receipt)).toBeNull();
});

test('throws when the store refuses the API key', async () => {
  const configuration = {
    ...store.configuration,
    APP_STORE_PRIVATE_KEY: generateKeyPair().privateKey,
  };
  const misconfigured = createAppStoreBilling(configuration, store.apiUrls);

  await expect(misconfigured.verifyReceipt(store.addPurchase().receipt)).rejects.toThrow(
    'status 401',
  );
});
