import * as v from 'valibot';
import { expect, test } from 'vitest';
import { pemSchema, readConfiguration, serverVariables } from './configuration';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://iou@localhost/iou',
  SESSION_SECRET: 'a'.repeat(32),
  PUBLIC_BASE_URL: 'https://iou.example',
  GOOGLE_WEB_CLIENT_ID: 'client-id',
};

function readServerConfiguration(overrides: NodeJS.ProcessEnv = {}) {
  return readConfiguration(serverVariables, { ...ENVIRONMENT, ...overrides });
}

test('applies the defaults', () => {
  expect(readServerConfiguration()).toMatchObject({ PORT: 3000, TRUSTED_PROXY_COUNT: 0 });
});

test('treats an empty variable as unset', () => {
  expect(readServerConfiguration({ PORT: '' }).PORT).toBe(3000);
});

test('removes the trailing slash of a URL', () => {
  const configuration = readServerConfiguration({ PUBLIC_BASE_URL: 'https://iou.example/' });

  expect(configuration.PUBLIC_BASE_URL).toBe('https://iou.example');
});

test('names every missing variable in one error', () => {
  expect(() => readServerConfiguration({ DATABASE_URL: '', SESSION_SECRET: '' })).toThrow(
    /DATABASE_URL is not set\n {2}SESSION_SECRET is not set$/,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://iou:password@localhost/iou', 'must use the postgres: scheme'],
  ['SESSION_SECRET', 'too-short', 'must have at least 32 characters'],
  ['PUBLIC_BASE_URL', 'iou.example', 'must be a URL'],
  ['PUBLIC_BASE_URL', 'ftp://iou.example', 'must use the http: or https: scheme'],
  ['TRUSTED_PROXY_COUNT', '-1', 'must be a non-negative integer'],
])('refuses %s=%s without printing the value', (name, value, expectedMessage) => {
  expect(() => readServerConfiguration({ [name]: value })).toThrow(
    RegExp(`^Invalid configuration:\\n  ${name} ${expectedMessage}$`),
  );
});

test('restores the line breaks of a single-line PEM value', () => {
  expect(v.parse(pemSchema, '-----BEGIN KEY-----\\nabc')).toBe('-----BEGIN KEY-----\nabc');
});
