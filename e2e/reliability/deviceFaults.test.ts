import { randomUUID } from 'node:crypto';
import { DAY_MS, editItem, getBalance, resolveItem } from '@iou/core';
import { expect, test } from 'vitest';
import { startTestServer } from '../../apps/server/test/testServer';
import {
  buildPaymentAction,
  createCredentials,
  pollUntil,
  startDevice,
  startDevicePair,
} from './support/device';

const server = await startTestServer();
const SETTLEMENT = { resolution: 'settled', source: 'owner' } as const;

/** Leaves `phone` signed out by an expired session, with 600 unsynced mutations. */
async function expireSessionWithFullOutbox() {
  const subject = randomUUID();
  const phone = await startDevice(server.url, await createCredentials(server.services, subject));
  phone.goOffline();
  for (let index = 0; index < 600; index += 1) await phone.addItem();
  await server.runWithClockOffset(366 * DAY_MS, () => {
    phone.goOnline();
    return pollUntil(() => phone.session.state.getState().status).toBe('expired');
  });
  return { phone, subject };
}

test('pushes the outbox of an expired session after the next sign-in', async () => {
  const { phone, subject } = await expireSessionWithFullOutbox();

  await phone.session.signIn(await createCredentials(server.services, subject));

  expect(phone.getState().snapshot.dataset.items.size).toBe(600);
});

test("neither shows nor uploads an expired session's outbox for another account", async () => {
  const { phone } = await expireSessionWithFullOutbox();

  await phone.session.signIn(await createCredentials(server.services, randomUUID()));
  await phone.syncNow();

  expect(phone.getState().dataset.items.size).toBe(0);
});

test('ends the session on a device when it is revoked', async () => {
  const { phone } = await startDevicePair(server.services, server.url);

  await phone.getAccount().api.request('DELETE', '/auth/session');

  await pollUntil(() => phone.session.state.getState().status).toBe('expired');
});

test('counts one payment when two offline devices settle the same item', async () => {
  const { phone, tablet, item } = await startDevicePair(server.services, server.url);
  for (const device of [phone, tablet]) {
    device.goOffline();
    await device.commitAction((context) => resolveItem(item, SETTLEMENT, context));
  }

  for (const device of [phone, tablet]) {
    device.goOnline();
    await device.syncNow();
  }

  expect(getBalance(tablet.getItem(item.id)!)?.paidMinorUnits).toBe(100_00);
});

test('shows a rejected mutation and pushes the ones after it', async () => {
  const { phone, tablet, item } = await startDevicePair(server.services, server.url);
  tablet.goOffline();
  await tablet.commitAction((context) => editItem(item, { currency: 'EUR' }, context));
  await tablet.commitAction((context) => editItem(item, { title: 'Renamed' }, context));
  await phone.commitAction(buildPaymentAction(item));
  await phone.syncNow();

  tablet.goOnline();
  await tablet.syncNow();

  expect(tablet.getState().rejections).toMatchObject([{ reason: 'currency_locked' }]);
  expect(tablet.getItem(item.id)).toMatchObject({ currency: 'USD', title: 'Renamed' });
});

test('pulls an unreadable bucket again after a restart', async () => {
  const { phone, item, subject } = await startDevicePair(server.services, server.url);
  const { values } = phone.services.storage;
  phone.getAccount().sync.stop();
  for (const key of values.keys()) if (key.includes('/bucket/')) values.set(key, '{"items');

  await phone.session.signIn(await createCredentials(server.services, subject));

  expect(phone.getItem(item.id)?.title).toBe(item.title);
});

test('removes the local data of an account that another device deletes', async () => {
  const { phone, tablet } = await startDevicePair(server.services, server.url);

  await phone.session.deleteAccount();

  await pollUntil(() => tablet.session.state.getState().status).toBe('signedOut');
  await pollUntil(() => tablet.services.storage.values.size).toBe(0);
});
