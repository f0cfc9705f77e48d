import { generateKeyPairSync } from 'node:crypto';
import express from 'express';
import { afterAll, expect, test } from 'vitest';
import { startHttpListener } from '../http/httpListener';
import { createJwksIdentityKeys } from './jwksIdentityKeys';

const { publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const KEY = { ...publicKey.export({ format: 'jwk' }), kid: 'key-1', alg: 'RS256', use: 'sig' };

let requestCount = 0;
const provider = await startHttpListener(
  express()
    .get('/apple', (_request, response) => {
      requestCount += 1;
      response.json({ keys: [KEY] });
    })
    .get('/google', (_request, response) => response.status(503).end()),
  { host: '127.0.0.1', port: 0 },
);
afterAll(provider.close);

function createIdentityKeys() {
  const baseUrl = `http://127.0.0.1:${provider.port}`;
  return createJwksIdentityKeys({ apple: `${baseUrl}/apple`, google: `${baseUrl}/google` });
}

test('returns the published key as PEM', async () => {
  const pem = await createIdentityKeys().findPublicKey('apple', 'key-1');

  expect(pem?.trim()).toBe(publicKey.export({ type: 'spki', format: 'pem' }).toString().trim());
});

test('returns null for an unknown key id', async () => {
  expect(await createIdentityKeys().findPublicKey('apple', 'key-2')).toBeNull();
});

test('caches a key', async () => {
  const identityKeys = createIdentityKeys();
  await identityKeys.findPublicKey('apple', 'key-1');
  requestCount = 0;

  await identityKeys.findPublicKey('apple', 'key-1');

  expect(requestCount).toBe(0);
});

test('throws when the provider is unavailable', async () => {
  await expect(createIdentityKeys().findPublicKey('google', 'key-1')).rejects.toThrow();
});
