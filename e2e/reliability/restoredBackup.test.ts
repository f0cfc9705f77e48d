import { deleteItem, editItem } from '@iou/core';
import { expect, test } from 'vitest';
import {
  buildPaymentAction,
  createCredentials,
  pollUntil,
  startDevice,
  startDevicePair,
} from './support/device';
import { cloneDatabase, startLocalServer } from './support/environment';
import { normalizeDataset } from './support/normalizeDataset';

/** Backs up a database with one item. `tablet` is offline from then on, and `phone` is online. */
async function backUpDatabase() {
  const databaseUrl = await cloneDatabase();
  const firstServer = await startLocalServer(databaseUrl);
  const pair = await startDevicePair(firstServer.services, firstServer.url);
  pair.tablet.goOffline();
  await firstServer.close();
  const backupUrl = await cloneDatabase(databaseUrl);
  const server = await startLocalServer(databaseUrl, firstServer.port);

  async function syncPhone() {
    await pollUntil(pair.phone.syncNow).toBe(true);
  }

  /** `tablet` syncs with the restored database before `phone` does. */
  async function restoreBackup() {
    await syncPhone();
    pair.phone.goOffline();
    await server.close();
    await startLocalServer(backupUrl, server.port);
    pair.tablet.goOnline();
    await pollUntil(pair.tablet.syncNow).toBe(true);
    pair.phone.goOnline();
    await syncPhone();
    await pair.tablet.syncNow();
  }

  return { ...pair, restoreBackup };
}

test('writes back the records that the backup lacks', async () => {
  const { phone, tablet, item, restoreBackup } = await backUpDatabase();
  await phone.commitAction(buildPaymentAction(item));
  const newItem = await phone.addItem();

  await restoreBackup();

  expect(tablet.getItem(item.id)?.payments).toHaveLength(1);
  expect(tablet.getItem(newItem.id)).toBeDefined();
});

test('deletes again an item that the backup still holds', async () => {
  const { phone, tablet, item, restoreBackup } = await backUpDatabase();
  await phone.commitAction(() => deleteItem(item));

  await restoreBackup();

  expect(tablet.getItem(item.id)).toBeUndefined();
});

test('detects the restore after the version counter has caught up', async () => {
  const { phone, tablet, item, restoreBackup } = await backUpDatabase();
  await phone.commitAction((context) => editItem(item, { title: 'From the phone' }, context));
  await tablet.commitAction((context) => editItem(item, { notes: 'From the tablet' }, context));

  await restoreBackup();

  expect(phone.getItem(item.id)).toMatchObject({
    title: 'From the phone',
    notes: 'From the tablet',
  });
  expect(normalizeDataset(tablet.getState().dataset)).toEqual(
    normalizeDataset(phone.getState().dataset),
  );
});

test('shows a payment that the restored database rejects', async () => {
  const { phone, tablet, item, restoreBackup } = await backUpDatabase();
  await phone.commitAction(buildPaymentAction(item));
  await tablet.commitAction((context) => editItem(item, { currency: 'EUR' }, context));

  await restoreBackup();

  expect(phone.getState().rejections).toMatchObject([
    { reason: 'currency_mismatch', mutation: { type: 'putPayment' } },
  ]);
});

test('writes back an account that was created after the backup, at its next sign-in', async () => {
  const firstServer = await startLocalServer(await cloneDatabase());
  const { phone, item, subject } = await startDevicePair(firstServer.services, firstServer.url);
  await firstServer.close();
  await phone.commitAction(buildPaymentAction(item));
  const server = await startLocalServer(await cloneDatabase(), firstServer.port);
  await pollUntil(() => phone.session.state.getState().status).toBe('expired');

  await phone.session.signIn(await createCredentials(server.services, subject));

  const newDevice = await startDevice(
    server.url,
    await createCredentials(server.services, subject),
  );
  expect(newDevice.getItem(item.id)?.payments).toHaveLength(1);
});
