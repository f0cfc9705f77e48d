import { randomUUID } from 'node:crypto';
import { deleteItem, removeBidiControls, type EventContent } from '@iou/core';
import { buildEvent } from '@iou/core/test';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { startMockExpoPush } from '../../../test/mocks/mockExpoPush';
import { startTestServer } from '../../../test/testServer';
import { createTestUser, type TestUser } from '../../../test/testUser';
import { SESSION_LIFETIME_MS } from '../../accounts/sessions';
import { writeUserRecords } from '../../database/writeUserRecords';
import { addJob } from '../../jobs/addJob';
import { checkPushReceipts } from './pushDelivery';
import { listPushTokens } from './pushTokens';
import { sendLinkResponsePush } from './sendLinkResponsePush';

const expo = await startMockExpoPush();
// expo-server-sdk reads this variable when it is imported.
vi.stubEnv('EXPO_BASE_URL', expo.url);
const { createExpoPushSender } = await import('../../adapters/expoPushSender');
const pushSender = createExpoPushSender({ EXPO_ACCESS_TOKEN: 'access-token' });
const server = await startTestServer({ pushSender });
const { kysely } = server.services.database;

const MORE_TIME: EventContent = {
  type: 'link_more_time',
  payload: { date: '2027-06-10', previousDate: null },
};

const buildToken = () => `ExponentPushToken[${randomUUID()}]`;
const listMessages = (token: string) => expo.state.messages.filter(({ to }) => to === token);

async function createDevice(subject: string = randomUUID(), pushToken = buildToken()) {
  const user = await createTestUser(server, { subject });
  await user.request.put('/push-token').send({ pushToken }).expect(204);
  return { ...user, subject, pushToken };
}

/** Stores a link response, and returns the payload of its push job. */
async function addLinkResponse(user: TestUser) {
  const { id: itemId } = await user.addItem({ title: 'Camera loan' });
  const record = buildEvent(MORE_TIME, { itemId });
  const write = { changes: [{ type: 'event', record } as const], result: null };
  await writeUserRecords(server.services, user.userId, async () => write);
  return { userId: user.userId, itemId, eventId: record.id };
}

async function pushLinkResponse(user: TestUser) {
  await sendLinkResponsePush(server.services, await addLinkResponse(user));
}

async function findReceiptJob(userId: string) {
  const { rows } = await sql<{ payload: unknown; minutes: number }>`
    select payload, round(extract(epoch from run_at - created_at) / 60)::int as minutes
    from graphile_worker._private_jobs where payload->>'userId' = ${userId}
  `.execute(kysely);
  return rows[0];
}

test('refuses a push token without a session', async () => {
  const response = await server.request.put('/push-token').send({ pushToken: buildToken() });

  expect(response.status).toBe(401);
});

test.each(['', 'token', 'ExponentPushToken[\0]', null])(
  'refuses the push token %j',
  async (pushToken) => {
    const user = await createTestUser(server);

    const response = await user.request.put('/push-token').send({ pushToken });

    expect(response.status).toBe(400);
  },
);

test('takes a token from the account that used the device before', async () => {
  const previousOwner = await createDevice();

  await createDevice(randomUUID(), previousOwner.pushToken);

  expect(await listPushTokens(server.services, previousOwner.userId)).toEqual([]);
});

test('sends an alert that opens the item', async () => {
  const device = await createDevice();
  const payload = await addLinkResponse(device);

  await sendLinkResponsePush(server.services, payload);

  const [alert] = listMessages(device.pushToken);
  const data = { itemId: payload.itemId };
  expect(alert).toMatchObject({ title: 'Reply received', data, channelId: 'linkResponses' });
  expect(removeBidiControls(alert!.body!)).toBe('Camera loan: needs more time');
});

test('sends a silent message after the alert', async () => {
  const device = await createDevice();
  const payload = await addLinkResponse(device);

  await sendLinkResponsePush(server.services, payload);

  expect(listMessages(device.pushToken)[1]).toEqual({
    to: device.pushToken,
    data: { itemId: payload.itemId },
    priority: 'normal',
    _contentAvailable: true,
  });
});

test('the job is retried after an outage of the push service', async () => {
  const device = await createDevice();
  const payload = await addLinkResponse(device);
  expo.state.failingRequestCount = 1;

  await addJob(kysely, { taskName: 'sendLinkResponsePush', payload });

  await expect.poll(() => listMessages(device.pushToken), { timeout: 20_000 }).toHaveLength(2);
});

test('sends to a second device of the account', async () => {
  const phone = await createDevice();
  const tablet = await createDevice(phone.subject);

  await pushLinkResponse(phone);

  expect(listMessages(tablet.pushToken)).toHaveLength(2);
});

test('sends nothing to a device that signed out', async () => {
  const phone = await createDevice();
  const tablet = await createDevice(phone.subject);
  await tablet.request.delete('/auth/session').expect(204);

  await pushLinkResponse(phone);

  expect(listMessages(tablet.pushToken)).toEqual([]);
});

test('sends nothing to a device whose session has expired', async () => {
  const device = await createDevice();
  const payload = await addLinkResponse(device);

  await server.runWithClockOffset(SESSION_LIFETIME_MS, () =>
    sendLinkResponsePush(server.services, payload),
  );

  expect(listMessages(device.pushToken)).toEqual([]);
});

test('sends nothing for a deleted item', async () => {
  const device = await createDevice();
  const payload = await addLinkResponse(device);
  await device.pushMutations(deleteItem(await device.getItem(payload.itemId)));

  await sendLinkResponsePush(server.services, payload);

  expect(listMessages(device.pushToken)).toEqual([]);
});

test('removes only the token that a ticket reports as invalid', async () => {
  const phone = await createDevice();
  const tablet = await createDevice(phone.subject);
  expo.state.ticketErrorsByToken.set(tablet.pushToken, 'DeviceNotRegistered');

  await pushLinkResponse(phone);

  expect(await listPushTokens(server.services, phone.userId)).toEqual([phone.pushToken]);
});

test('keeps the token after an error that is not about the token', async () => {
  const device = await createDevice();
  expo.state.ticketErrorsByToken.set(device.pushToken, 'InvalidCredentials');

  await pushLinkResponse(device);

  expect(await listPushTokens(server.services, device.userId)).toEqual([device.pushToken]);
});

test('schedules the receipt check 15 minutes after the push', async () => {
  const device = await createDevice();

  await pushLinkResponse(device);

  expect(await findReceiptJob(device.userId)).toMatchObject({ minutes: 15 });
});

test('removes only the token that a receipt reports as invalid', async () => {
  const phone = await createDevice();
  const tablet = await createDevice(phone.subject);
  expo.state.receiptErrorsByToken.set(tablet.pushToken, 'DeviceNotRegistered');
  await pushLinkResponse(phone);

  await checkPushReceipts(server.services, (await findReceiptJob(phone.userId))!.payload);

  expect(await listPushTokens(server.services, phone.userId)).toEqual([phone.pushToken]);
});

test('splits more than 100 messages over several requests', async () => {
  const messages = Array.from({ length: 150 }, () => ({ to: buildToken(), alert: null, data: {} }));

  expect(await pushSender.sendMessages(messages)).toHaveLength(150);
});

test('authenticates with the access token', async () => {
  await pushLinkResponse(await createDevice());

  expect(expo.state.authorization).toBe('Bearer access-token');
});
