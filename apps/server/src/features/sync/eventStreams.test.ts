import { DAY_MS } from '@iou/core';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../test/testServer';
import { createTestUser, type TestUser } from '../../../test/testUser';
import { getSession, requireSession } from '../../accounts/requireSession';
import { handleErrors } from '../../http/handleErrors';
import { startHttpListener } from '../../http/httpListener';
import { createEventStreams } from './eventStreams';

const server = await startTestServer();
const { services } = server;
const OPTIONS = { heartbeatIntervalMs: 50, maxCountPerUser: 1, maxCountPerProcess: 2 };

async function startStreamServer() {
  const streams = createEventStreams(services, OPTIONS);
  const handler = express()
    .use(requireSession(services), (_request, response) =>
      streams.open(getSession(response), response),
    )
    .use(handleErrors(services.logger));
  const listener = await startHttpListener(handler, { host: '127.0.0.1', port: 0 });
  onTestFinished(async () => void (await Promise.all([listener.close(), streams.close()])));

  function openStream({ sessionToken }: TestUser) {
    const headers = { Authorization: `Bearer ${sessionToken}` };
    return fetch(`http://127.0.0.1:${listener.port}`, { headers });
  }
  return { streams, openStream };
}

async function readUntil({ body }: Response, expectedText: string) {
  let text = '';
  for await (const chunk of body!.pipeThrough(new TextDecoderStream())) {
    text += chunk;
    if (text.includes(expectedText)) break;
  }
  return text;
}

test('ends the stream of a session whose revocation sent no notification', async () => {
  const { openStream } = await startStreamServer();
  const user = await createTestUser(server);
  const stream = await openStream(user);

  await services.database.kysely.deleteFrom('sessions').where('userId', '=', user.userId).execute();

  await expect(stream.text()).resolves.toContain(': connected');
});

test('ends the stream of a session that expires', async () => {
  const { openStream } = await startStreamServer();
  const stream = await openStream(await createTestUser(server));

  const text = server.runWithClockOffset(366 * DAY_MS, () => stream.text());

  await expect(text).resolves.toContain(': connected');
});

test('sends the version of a write that sent no notification', async () => {
  const { openStream } = await startStreamServer();
  const user = await createTestUser(server);
  const stream = await openStream(user);

  await services.database.pool.query('update users set version = 77 where id = $1', [user.userId]);

  expect(await readUntil(stream, '77')).toContain('data: {"version":77,"events":[]}');
});

test('refuses a stream above the limit of an account', async () => {
  const { openStream } = await startStreamServer();
  const user = await createTestUser(server);
  const first = await openStream(user);

  const second = await openStream(user);

  expect([first.status, second.status]).toEqual([200, 429]);
});

test('refuses a stream above the limit of the process, with Retry-After', async () => {
  const { openStream } = await startStreamServer();
  const users = await Promise.all([1, 2, 3].map(() => createTestUser(server)));

  const responses = await Promise.all(users.map(openStream));

  const refusals = responses.filter(({ status }) => status === 503);
  expect(refusals.map(({ headers }) => headers.get('Retry-After'))).toEqual(['30']);
});

test('frees the capacity of a stream that its client closes', async () => {
  const { openStream } = await startStreamServer();
  const user = await createTestUser(server);

  await (await openStream(user)).body?.cancel();

  await expect.poll(async () => (await openStream(user)).status, { timeout: 30_000 }).toBe(200);
});

test('refuses a stream during the shutdown', async () => {
  const { streams, openStream } = await startStreamServer();

  await streams.close();

  expect((await openStream(await createTestUser(server))).status).toBe(503);
});
