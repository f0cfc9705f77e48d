import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildAmountIncrease, buildPayment } from '@iou/core/test';
import { afterAll, expect, test, vi } from 'vitest';
import { findMatchingTables } from '../../../test/scanDatabase';
import { createUploader } from '../../../test/testAttachments';
import { startTestServer } from '../../../test/testServer';
import { createTestUser, PROFILE_DEFAULTS } from '../../../test/testUser';
import { signIn } from '../../accounts/signIn';
import { createDiskAttachmentStorage } from '../../adapters/diskAttachmentStorage';
import { addJob } from '../../jobs/addJob';
import { APPLE_REVOCATION_TASK } from './appleRevocation';

const POLL_OPTIONS = { timeout: 30_000 };

const attachmentDirectory = await mkdtemp(join(tmpdir(), 'iou-attachments-'));
afterAll(() => rm(attachmentDirectory, { recursive: true }));
const revokeToken = vi.fn();
const server = await startTestServer({
  attachmentStorage: createDiskAttachmentStorage({ ATTACHMENT_DIRECTORY: attachmentDirectory }),
  appleAuthorization: { exchangeCode: vi.fn(), revokeToken },
});
const { database } = server.services;

/** Gives the user a row in every table that has a `user_id`, a file and a delayed job. */
async function createPopulatedUser() {
  const user = await createUploader(server);
  const { userId, itemId } = user;
  await user.addAttachment();
  await user.pushMutations([
    { type: 'putPayment', payment: buildPayment({ itemId }) },
    { type: 'putAmountIncrease', amountIncrease: buildAmountIncrease({ itemId }) },
    { type: 'deleteItem', itemId: (await user.addItem()).id },
  ]);
  const { link } = (await user.request.post(`/items/${itemId}/payback-link`)).body;
  await server.request.post(`/p/${link.token}/respond`).send({ action: 'done' }).expect(200);
  await database.kysely
    .insertInto('purchases')
    .values({
      userId,
      id: userId,
      store: 'appStore',
      product: 'yearly',
      token: '',
      state: 'active',
    })
    .execute();
  await addJob(database.kysely, { taskName: 'delayed', payload: { userId }, delaySeconds: 900 });
  return user;
}

async function findFiles(userId: string) {
  return (await readdir(attachmentDirectory)).filter((fileName) => fileName.includes(userId));
}

async function createAndDeleteAccount(identity: object) {
  const { sessionToken } = await signIn(
    server.services,
    { provider: 'apple', subject: randomUUID(), email: null, displayName: '', ...identity },
    PROFILE_DEFAULTS,
  );
  await server.request.delete('/account').auth(sessionToken, { type: 'bearer' }).expect(204);
}

test('the populated user has a row in every table with a user_id', async () => {
  const { userId } = await createPopulatedUser();

  const { rows } = await database.pool.query(
    "select table_name from information_schema.columns where column_name = 'user_id'",
  );

  expect(await findMatchingTables(database, userId)).toEqual(
    expect.arrayContaining(rows.map((row) => row.table_name)),
  );
});

test('leaves no row or job of the account in any table', async () => {
  const { request, userId, itemId } = await createPopulatedUser();

  await request.delete('/account').expect(204);

  await expect
    .poll(() => findMatchingTables(database, `${userId}|${itemId}`), POLL_OPTIONS)
    .toEqual([]);
});

test('leaves no file of the account on disk', async () => {
  const { request, userId } = await createPopulatedUser();
  expect(await findFiles(userId)).toHaveLength(1);

  await request.delete('/account');

  await expect.poll(() => findFiles(userId), POLL_OPTIONS).toEqual([]);
});

test("keeps another account's rows, jobs and files", async () => {
  const [deleted, kept] = await Promise.all([createPopulatedUser(), createPopulatedUser()]);
  const expectedTables = await findMatchingTables(database, kept.userId);

  await deleted.request.delete('/account');
  await expect.poll(() => findFiles(deleted.userId), POLL_OPTIONS).toEqual([]);

  expect(await findMatchingTables(database, kept.userId)).toEqual(expectedTables);
  expect(await findFiles(kept.userId)).toHaveLength(1);
});

test("deletes the address's unused sign-in code", async () => {
  const email = 'aisha@example.com';
  await server.request.post('/auth/email/code').send({ email, locale: 'en' }).expect(204);

  await createAndDeleteAccount({ provider: 'email', subject: email, email });

  expect(await findMatchingTables(database, email)).toEqual([]);
});

test("ends another device's event stream", async () => {
  const phone = await createTestUser(server, { subject: 'two-devices' });
  const tablet = await createTestUser(server, { subject: 'two-devices' });
  const headers = { Authorization: `Bearer ${tablet.sessionToken}` };
  const stream = await fetch(`${server.url}/sync/events`, { headers });

  await phone.request.delete('/account');

  expect(await stream.text()).toBe(': connected\n\n');
});

test('refuses the session of a deleted account', async () => {
  const { request } = await createTestUser(server);

  await request.delete('/account');

  expect((await request.get('/sync/pull?after=0')).status).toBe(401);
});

test('refuses a deletion without a session', async () => {
  expect((await server.request.delete('/account')).status).toBe(401);
});

test("retries the revocation of Apple's token until it succeeds", async () => {
  revokeToken.mockReset().mockRejectedValueOnce(new Error('Status 503'));

  await createAndDeleteAccount({ appleRefreshToken: 'retried-token' });
  await expect.poll(() => findMatchingTables(database, 'retried-token'), POLL_OPTIONS).toEqual([]);

  expect(revokeToken.mock.calls).toEqual([['retried-token'], ['retried-token']]);
});

test("discards Apple's token after the last failed attempt", async () => {
  revokeToken.mockReset().mockRejectedValue(new Error('Status 503'));
  const payload = { refreshToken: 'refused-token' };

  await addJob(database.kysely, { taskName: APPLE_REVOCATION_TASK, payload, maxAttemptCount: 1 });

  await expect.poll(() => findMatchingTables(database, 'refused-token'), POLL_OPTIONS).toEqual([]);
});
