import { randomUUID } from 'node:crypto';
import { DAY_MS, getTier, type Receipt } from '@iou/core';
import { describe, expect, test } from 'vitest';
import { buildLineItems, startMockGooglePlay } from '../../../test/mocks/mockGooglePlay';
import { startTestServer } from '../../../test/testServer';
import { createTestUser, type TestUser } from '../../../test/testUser';
import { addJob } from '../../jobs/addJob';
import { createBillingFeature } from '.';
import { verifyDuePurchases } from './verifyDuePurchases';

const store = await startMockGooglePlay();
const server = await startTestServer({ billing: store.billing });

function submitReceipt(user: TestUser, receipt: Receipt) {
  return user.request.post('/billing/purchases').send(receipt);
}

async function createBuyer(...receipts: Receipt[]) {
  const user = await createTestUser(server);
  for (const receipt of receipts) await submitReceipt(user, receipt).expect(200);
  return user;
}

async function getUserTier(user: TestUser, offsetMs = 0) {
  return getTier((await user.getDataset()).entitlement, Date.now() + offsetMs);
}

function verifyPurchasesAfter(offsetMs: number) {
  return server.runWithClockOffset(offsetMs, () => verifyDuePurchases(server.services));
}

describe('a submitted receipt', () => {
  test('sets the synced entitlement', async () => {
    const user = await createBuyer(store.addLifetimePurchase().receipt);

    expect((await user.getDataset()).entitlement).toEqual({
      id: user.userId,
      product: 'lifetime',
      isActive: true,
      activeUntil: null,
    });
  });

  test.each([
    ['subscription', store.addSubscription],
    ['lifetime purchase', store.addLifetimePurchase],
  ])('of a %s is acknowledged', async (_name, addPurchase) => {
    const { receipt, record } = addPurchase();

    await createBuyer(receipt);

    expect(record.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test('writes no new version when it is repeated', async () => {
    const { receipt } = store.addSubscription();
    const user = await createBuyer(receipt);
    const before = await user.pullChanges();

    await submitReceipt(user, receipt).expect(200, { state: 'active' });

    expect((await user.pullChanges()).changes).toEqual(before.changes);
  });

  test('grants nothing while its payment is pending', async () => {
    const { receipt } = store.addSubscription({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });

    expect(await getUserTier(await createBuyer(receipt))).toBe('free');
  });

  test('does not replace a lifetime purchase with a subscription', async () => {
    const user = await createBuyer(
      store.addLifetimePurchase().receipt,
      store.addSubscription().receipt,
    );

    expect((await user.getDataset()).entitlement).toMatchObject({ product: 'lifetime' });
  });

  test.each([
    [410, 422, 'invalid_receipt'],
    [500, 503, 'store_unavailable'],
  ])(
    'that gets %i from the store is answered with %i and %s',
    async (storeStatus, status, code) => {
      const { receipt } = store.addSubscription();
      store.errorStatuses.set(receipt.token, storeStatus);

      const response = await submitReceipt(await createTestUser(server), receipt);

      expect(response).toMatchObject({ status, body: { error: { code } } });
    },
  );

  test('requires a session', async () => {
    const response = await server.request
      .post('/billing/purchases')
      .send(store.addSubscription().receipt);

    expect(response.status).toBe(401);
  });
});

describe('a purchase', () => {
  test('is refused to a second account', async () => {
    const { receipt } = store.addLifetimePurchase();
    await createBuyer(receipt);

    const response = await submitReceipt(await createTestUser(server), receipt);

    expect(response.body.error.code).toBe('purchase_of_other_account');
  });

  test('is granted to one of the accounts that submit it at the same time', async () => {
    const { receipt } = store.addLifetimePurchase();
    const users = await Promise.all([1, 2, 3].map(() => createTestUser(server)));

    await Promise.all(users.map((user) => submitReceipt(user, receipt)));

    const tiers = await Promise.all(users.map((user) => getUserTier(user)));
    expect(tiers.sort()).toEqual(['free', 'free', 'pro']);
  });

  test('goes to the account that paid when another account submits it first', async () => {
    const [buyer, other] = [await createTestUser(server), await createTestUser(server)];
    const { receipt } = store.addLifetimePurchase({ obfuscatedExternalAccountId: buyer.userId });

    await submitReceipt(other, receipt).expect(409);

    expect([await getUserTier(buyer), await getUserTier(other)]).toEqual(['pro', 'free']);
  });

  test('moves to the account that pays for it again', async () => {
    const { receipt, record } = store.addSubscription();
    const [previous, buyer] = [await createBuyer(receipt), await createTestUser(server)];
    record.externalAccountIdentifiers = { obfuscatedExternalAccountId: buyer.userId };

    await submitReceipt(buyer, receipt).expect(200);

    expect([await getUserTier(previous), await getUserTier(buyer)]).toEqual(['free', 'pro']);
  });

  test('of a deleted account can be restored to a new one', async () => {
    const { receipt } = store.addLifetimePurchase({ obfuscatedExternalAccountId: randomUUID() });

    expect(await getUserTier(await createBuyer(receipt))).toBe('pro');
  });
});

describe('the recurring verification', () => {
  test('runs as the task that the cron item names', async () => {
    const { receipt, record } = store.addLifetimePurchase();
    const user = await createBuyer(receipt);
    record.purchaseStateContext = { purchaseState: 'CANCELLED' };
    const { kysely } = server.services.database;
    await kysely
      .updateTable('purchases')
      .set({ verifyAt: 0 })
      .where('id', '=', receipt.token)
      .execute();
    const [{ task }] = createBillingFeature(server.services).cronItems!;

    await addJob(kysely, { taskName: task, payload: {} });

    await expect.poll(() => getUserTier(user), { timeout: 20_000 }).toBe('free');
  });

  test('extends a renewed subscription', async () => {
    const { receipt, record } = store.addSubscription();
    const user = await createBuyer(receipt);
    record.lineItems = buildLineItems(Date.now() + 60 * DAY_MS);

    await verifyPurchasesAfter(30 * DAY_MS);

    expect(await getUserTier(user, 45 * DAY_MS)).toBe('pro');
  });

  test('ends a subscription that is on hold', async () => {
    const { receipt, record } = store.addSubscription();
    const user = await createBuyer(receipt);
    record.subscriptionState = 'SUBSCRIPTION_STATE_ON_HOLD';

    await verifyPurchasesAfter(DAY_MS);

    expect(await getUserTier(user)).toBe('free');
  });

  test('ends a refunded lifetime purchase', async () => {
    const { receipt, record } = store.addLifetimePurchase();
    const user = await createBuyer(receipt);
    record.purchaseStateContext = { purchaseState: 'CANCELLED' };

    await verifyPurchasesAfter(DAY_MS);

    expect(await getUserTier(user)).toBe('free');
  });

  test('grants a pending purchase once it is paid', async () => {
    const { receipt, record } = store.addSubscription({
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    });
    const user = await createBuyer(receipt);
    record.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';

    await verifyPurchasesAfter(DAY_MS);

    expect(await getUserTier(user)).toBe('pro');
  });

  test.each([
    [503, 'pro'],
    [410, 'free'],
  ])('that gets status %i from the store leaves the tier %s', async (status, tier) => {
    const { receipt } = store.addLifetimePurchase();
    const user = await createBuyer(receipt);
    store.errorStatuses.set(receipt.token, status);

    await verifyPurchasesAfter(DAY_MS);

    expect(await getUserTier(user)).toBe(tier);
  });
});
