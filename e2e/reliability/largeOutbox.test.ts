import { randomUUID } from 'node:crypto';
import { createItem, type Dataset } from '@iou/core';
import { buildItemDraft } from '@iou/core/test';
import { expect, test } from 'vitest';
import { startTestServer } from '../../apps/server/test/testServer';
import { backUpAccount } from './simulation/accountBackup';
import { buildPaymentAction, pollUntil, startDevicePair } from './support/device';
import { normalizeDataset } from './support/normalizeDataset';

const server = await startTestServer();
const ITEM_COUNT = 1000;

function getLedgers(dataset: Dataset) {
  return normalizeDataset(dataset).items.map(({ id, payments }) => ({ id, payments }));
}

/** Leaves `phone` offline with items and their payments, which fill two batches per partition. */
async function fillOutbox() {
  const { phone, tablet } = await startDevicePair(server.services, server.url);
  phone.goOffline();
  const itemIds = Array.from({ length: ITEM_COUNT }, () => randomUUID());
  await phone.commitAction((context) =>
    itemIds.flatMap((itemId) => createItem(itemId, buildItemDraft(), context)),
  );
  await phone.commitAction((context, dataset) =>
    itemIds.flatMap((itemId) => buildPaymentAction(dataset.items.get(itemId)!)(context, dataset)),
  );
  const expectedLedgers = getLedgers(phone.getState().dataset);

  /** Returns the ledgers of both devices after `phone` has synced through `faultyFetch`. */
  async function syncDevices(faultyFetch: typeof fetch) {
    phone.services.network.fetch = faultyFetch;
    await pollUntil(phone.syncNow).toBe(true);
    await tablet.syncNow();
    return [phone, tablet].map((device) => getLedgers(device.getState().dataset));
  }

  return { userId: phone.getAccount().userId, expectedLedgers, syncDevices };
}

test('stores a large outbox once when every third response is lost', async () => {
  const { expectedLedgers, syncDevices } = await fillOutbox();
  let responseCount = 0;

  const ledgersByDevice = await syncDevices(async (url, options) => {
    const response = await fetch(url, options);
    responseCount += 1;
    if (responseCount % 3 === 0) throw new TypeError('Network request failed');
    return response;
  });

  expect(ledgersByDevice).toEqual([expectedLedgers, expectedLedgers]);
});

test('pushes a batch again when a restore loses it before a concurrent batch arrives', async () => {
  const { userId, expectedLedgers, syncDevices } = await fillOutbox();
  const restoreAccount = await backUpAccount(server.services.database, userId);
  let lostResponse: Promise<Response> | undefined;

  const ledgersByDevice = await syncDevices(async (url, options) => {
    if (lostResponse) return lostResponse.then(() => fetch(url, options));
    lostResponse = fetch(url, options).finally(restoreAccount);
    return lostResponse;
  });

  expect(ledgersByDevice).toEqual([expectedLedgers, expectedLedgers]);
});
