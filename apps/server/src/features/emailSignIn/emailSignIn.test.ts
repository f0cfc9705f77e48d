import { randomUUID } from 'node:crypto';
import { LOCALES } from '@iou/core';
import { beforeEach, expect, test } from 'vitest';
import { findMatchingTables } from '../../../test/scanDatabase';
import { startSmtpServer } from '../../../test/smtpServer';
import { startTestServer } from '../../../test/testServer';
import { PROFILE_DEFAULTS } from '../../../test/testUser';
import { createSmtpMailer } from '../../adapters/smtpMailer';
import { createLogger } from '../../logger';
import { deleteExpiredCodes } from './signInCodes';

const TEN_MINUTES_MS = 600_000;

const logLines: string[] = [];
const smtp = await startSmtpServer();
const server = await startTestServer({
  mailer: createSmtpMailer(smtp.configuration),
  logger: createLogger('trace', { write: (line) => logLines.push(line) }),
});

let email: string;
beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  await server.services.database.pool.query('delete from rate_limits');
});

function requestCode(address = email, locale = 'en') {
  return server.request.post('/auth/email/code').send({ email: address, locale });
}

async function receiveCode(address = email) {
  await requestCode(address).expect(204);
  return /\d{6}/.exec((await smtp.receiveMail(email)).text!)![0];
}

function submitCode(code: string, address = email) {
  const body = { email: address, code, profileDefaults: PROFILE_DEFAULTS };
  return server.request.post('/auth/email').send(body);
}

async function submitIncorrectCodes(code: string, attemptCount: number) {
  const incorrectCode = code === '000000' ? '000001' : '000000';
  const attempts = Array.from({ length: attemptCount }, () => submitCode(incorrectCode));
  return (await Promise.all(attempts)).map(({ body }) => body.error.code);
}

test('creates a session for the mailed code', async () => {
  const { body } = await submitCode(await receiveCode());

  const response = await server.request
    .get('/sync/pull?after=0')
    .auth(body.sessionToken, { type: 'bearer' });

  expect([body.provider, body.email, response.status]).toEqual(['email', email, 200]);
});

test('finds the same account for the address in another letter case', async () => {
  const first = await submitCode(await receiveCode());
  const variant = ` ${email.toUpperCase()} `;

  const second = await submitCode(await receiveCode(variant), variant).expect(200);

  expect(second.body.userId).toBe(first.body.userId);
});

test.each(LOCALES)('writes the mail in the locale %s', async (locale) => {
  await requestCode(email, locale);

  expect((await smtp.receiveMail(email)).html).toMatch(RegExp(`lang="${locale}".*>\\d{6}<`, 's'));
});

test('accepts a code only once', async () => {
  const code = await receiveCode();

  const responses = await Promise.all([submitCode(code), submitCode(code)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test("refuses another address's code", async () => {
  expect((await submitCode(await receiveCode(), 'other@example.com')).status).toBe(400);
});

test('refuses a code that a newer one has replaced', async () => {
  const replacedCode = await receiveCode();
  await receiveCode();

  expect((await submitCode(replacedCode)).body.error.code).toBe('code_incorrect');
});

test('refuses a code after ten minutes', async () => {
  const code = await receiveCode();

  const response = await server.runWithClockOffset(TEN_MINUTES_MS, () => submitCode(code));

  expect(response.body.error.code).toBe('code_expired');
});

test('accepts the code at the fifth attempt', async () => {
  const code = await receiveCode();
  await submitIncorrectCodes(code, 4);

  expect((await submitCode(code)).status).toBe(200);
});

test('refuses the code at the sixth attempt', async () => {
  const code = await receiveCode();
  await submitIncorrectCodes(code, 5);

  expect((await submitCode(code)).body.error.code).toBe('code_expired');
});

test('counts concurrent attempts against one limit', async () => {
  const errorCodes = await submitIncorrectCodes(await receiveCode(), 12);

  expect(errorCodes.filter((errorCode) => errorCode === 'code_incorrect')).toHaveLength(4);
});

test('limits an address to five codes in a row', async () => {
  await Promise.all(Array.from({ length: 5 }, () => requestCode().expect(204)));

  expect((await requestCode()).status).toBe(429);
});

test('limits a client to 60 code requests', async () => {
  await Promise.all(Array.from({ length: 60 }, () => requestCode('invalid').expect(400)));

  expect((await requestCode()).status).toBe(429);
});

test.each(['aisha', 'aisha@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b'])(
  'refuses the address %j',
  async (address) => {
    expect((await requestCode(address)).status).toBe(400);
  },
);

test('retries a mail that the SMTP server refused', async () => {
  smtp.refusedAddresses.add(email);

  expect((await submitCode(await receiveCode())).status).toBe(200);
});

test('keeps the code out of the database', async () => {
  const code = await receiveCode();

  expect(await findMatchingTables(server.services.database, `[^.]\\m${code}\\M`)).toEqual([]);
});

test('keeps the code and the address out of the log', async () => {
  const code = await receiveCode();
  await submitCode(code);

  expect(logLines.join()).not.toMatch(RegExp(`\\b${code}\\b|@example\\.com`));
});

test('deletes the address of an expired code', async () => {
  await receiveCode();

  await server.runWithClockOffset(TEN_MINUTES_MS, () => deleteExpiredCodes(server.services));

  expect(await findMatchingTables(server.services.database, email)).toEqual([]);
});
