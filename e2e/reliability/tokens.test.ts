import { randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { afterAll, describe, expect, test } from 'vitest';
import { createApp } from '../../apps/server/src/createApp';
import { startTestServer } from '../../apps/server/test/testServer';
import { createTestUser } from '../../apps/server/test/testUser';

const server = await startTestServer();
const { sessionKey } = server.services.settings;

/** Every other route must require a session, so a new route is checked without being listed. */
const PUBLIC_PATH_PATTERN = /^\/(?:health$|auth\/(?:apple|google|email)|p\/|terms$|privacy$)/;

const { features } = createApp(server.services);
afterAll(() => Promise.all(features.map((feature) => feature.close?.())));
const authenticatedRoutes = features
  .flatMap(({ router }) => router.stack.flatMap(({ route }) => route ?? []))
  .filter(({ path }) => !PUBLIC_PATH_PATTERN.test(path))
  .map(({ path, stack }) => [stack[0]!.method.toUpperCase(), path] as const);

const user = await createTestUser(server);
const revokedUser = await createTestUser(server);
await revokedUser.request.delete('/auth/session');
const { exp, ...claims } = jwt.decode(user.sessionToken) as jwt.JwtPayload;

const INVALID_TOKENS = {
  missing: '',
  expired: jwt.sign({ ...claims, exp: 1 }, sessionKey),
  'without an expiry': jwt.sign(claims, sessionKey),
  revoked: revokedUser.sessionToken,
  unsigned: jwt.sign({ ...claims, exp }, null, { algorithm: 'none' }),
  'signed with another key': jwt.sign({ ...claims, exp }, 'another-key'),
  'meant for another audience': jwt.sign({ ...claims, exp, aud: 'another-app' }, sessionKey),
  "for another user's session": jwt.sign({ ...claims, exp, sub: revokedUser.userId }, sessionKey),
};

function sendRequest(method: string, path: string, token: string) {
  const url = server.url + path.replace(/:\w+/g, randomUUID());
  return fetch(url, { method, headers: { Authorization: `Bearer ${token}` } });
}

test('accepts a token with the unchanged claims', async () => {
  const token = jwt.sign({ ...claims, exp }, sessionKey);

  expect((await sendRequest('GET', '/sync/pull?after=0', token)).status).toBe(200);
});

describe.each(authenticatedRoutes)('%s %s', (method, path) => {
  test.each(Object.entries(INVALID_TOKENS))('refuses a token that is %s', async (_name, token) => {
    const response = await sendRequest(method, path, token);

    expect(await response.json()).toMatchObject({ error: { code: 'invalid_session' } });
  });
});
