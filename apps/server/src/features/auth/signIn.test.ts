import { createHash, randomUUID } from 'node:crypto';
import { DAY_MS } from '@iou/core';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/testServer';
import { createTestUser, PROFILE_DEFAULTS } from '../../../test/testUser';

const server = await startTestServer();
const { signToken } = server.services.identityKeys;

function signInWithGoogle(claims: object) {
  const identityToken = signToken('google', { sub: randomUUID(), ...claims });
  return server.request
    .post('/auth/google')
    .send({ identityToken, profileDefaults: PROFILE_DEFAULTS });
}

function signInWithApple(rawNonce: string) {
  const nonce = createHash('sha256').update('expected-nonce').digest('hex');
  return server.request.post('/auth/apple').send({
    identityToken: signToken('apple', { sub: randomUUID(), nonce }),
    authorizationCode: 'code',
    rawNonce,
    displayName: 'Aisha Khan',
    profileDefaults: PROFILE_DEFAULTS,
  });
}

test('creates the profile with the account', async () => {
  const user = await createTestUser(server);

  const dataset = await user.getDataset();

  expect(dataset.profile).toMatchObject({ displayName: 'Aisha Khan', digestTime: '08:00' });
});

test('creates the Personal workspace with the account', async () => {
  const user = await createTestUser(server);

  const dataset = await user.getDataset();

  expect(dataset.workspaces.get(user.userId)?.isPersonal).toBe(true);
});

test('finds the same account for the same subject', async () => {
  const [first, second] = await Promise.all([
    signInWithGoogle({ sub: 'same' }),
    signInWithGoogle({ sub: 'same' }),
  ]);

  expect([first.status, second.body.userId]).toEqual([200, first.body.userId]);
});

test('keeps two subjects with the same email apart', async () => {
  const first = await signInWithGoogle({ email: 'shared@example.com' });
  const second = await signInWithGoogle({ email: 'shared@example.com' });

  expect(second.body.userId).not.toBe(first.body.userId);
});

test("accepts Google's issuer without a scheme", async () => {
  expect((await signInWithGoogle({ iss: 'accounts.google.com' })).status).toBe(200);
});

test.each([
  ['another audience', { aud: 'another-app' }],
  ['another issuer', { iss: 'https://appleid.apple.com' }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
])('refuses an identity token with %s', async (_description, claims) => {
  expect((await signInWithGoogle(claims)).status).toBe(401);
});

test("stores Apple's refresh token", async () => {
  const { body } = await signInWithApple('expected-nonce');

  const user = await server.services.database.kysely
    .selectFrom('users')
    .select('appleRefreshToken')
    .where('id', '=', body.userId)
    .executeTakeFirst();

  expect(user?.appleRefreshToken).toBe('refresh-token-for-code');
});

test('refuses an Apple token issued for another nonce', async () => {
  expect((await signInWithApple('another-nonce')).status).toBe(401);
});

test('revokes only the session that signs out', async () => {
  const phone = await createTestUser(server, { subject: 'two-devices' });
  const tablet = await createTestUser(server, { subject: 'two-devices' });

  await phone.request.delete('/auth/session');

  expect((await phone.request.get('/sync/pull?after=0')).status).toBe(401);
  expect((await tablet.request.get('/sync/pull?after=0')).status).toBe(200);
});

test('refuses a session after one year', async () => {
  const user = await createTestUser(server);

  const response = await server.runWithClockOffset(366 * DAY_MS, () =>
    user.request.get('/sync/pull?after=0'),
  );

  expect(response.status).toBe(401);
});
