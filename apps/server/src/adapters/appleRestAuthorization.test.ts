import { generateKeyPairSync } from 'node:crypto';
import express from 'express';
import jwt from 'jsonwebtoken';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startHttpListener } from '../http/httpListener';
import { createAppleRestAuthorization } from './appleRestAuthorization';

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let reply: { status: number; body?: object };
let received: { path: string; form: Record<string, string> };
beforeEach(() => {
  reply = { status: 200, body: { refresh_token: 'refresh-token' } };
});

const apple = await startHttpListener(
  express().post('/auth/:operation', express.urlencoded(), (request, response) => {
    received = { path: request.path, form: request.body };
    response.status(reply.status).send(reply.body);
  }),
  { host: '127.0.0.1', port: 0 },
);
afterAll(apple.close);

const authorization = createAppleRestAuthorization(
  {
    APPLE_BUNDLE_ID: 'com.example.iou',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_SIGN_IN_KEY_ID: 'KEY',
    APPLE_SIGN_IN_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  },
  `http://127.0.0.1:${apple.port}`,
);

test('exchanges an authorization code for the refresh token', async () => {
  expect(await authorization.exchangeCode('code')).toBe('refresh-token');
  expect(received).toMatchObject({
    path: '/auth/token',
    form: { client_id: 'com.example.iou', grant_type: 'authorization_code', code: 'code' },
  });
});

test("signs the client secret with the team's key", async () => {
  await authorization.exchangeCode('code');

  expect(jwt.verify(received.form.client_secret, publicKey, { complete: true })).toMatchObject({
    header: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: 'com.example.iou', aud: 'https://appleid.apple.com' },
  });
});

test('returns null for a refused code', async () => {
  reply = { status: 400, body: { error: 'invalid_grant' } };

  expect(await authorization.exchangeCode('code')).toBeNull();
});

test("throws when Apple refuses the server's credentials", async () => {
  reply = { status: 400, body: { error: 'invalid_client' } };

  await expect(authorization.exchangeCode('code')).rejects.toThrow('invalid_client');
});

test('revokes a refresh token', async () => {
  reply = { status: 200 };

  await authorization.revokeToken('refresh-token');

  expect(received).toMatchObject({
    path: '/auth/revoke',
    form: { token: 'refresh-token', token_type_hint: 'refresh_token' },
  });
});

test('throws when the revocation fails', async () => {
  reply = { status: 503 };

  await expect(authorization.revokeToken('refresh-token')).rejects.toThrow('status 503');
});
