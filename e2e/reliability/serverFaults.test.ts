import { once } from 'node:events';
import { connect } from 'node:net';
import { DAY_MS } from '@iou/core';
import { expect, onTestFinished, test } from 'vitest';
import { startHttpListener } from '../../apps/server/src/http/httpListener';
import { startServerProcess } from '../../apps/server/test/startServerProcess';
import { createTestUser } from '../../apps/server/test/testUser';
import { startDatabaseProxy } from './support/databaseProxy';
import { buildPaymentAction, pollUntil, startDevicePair } from './support/device';
import { cloneDatabase, startLocalServer, suspendWrites } from './support/environment';

async function startProcess(databaseUrl: string, port?: number) {
  const serverProcess = await startServerProcess(databaseUrl, { port });
  onTestFinished(serverProcess.kill);
  return serverProcess;
}

test('stores a payment once when the server is killed in mid-push', async () => {
  const databaseUrl = await cloneDatabase();
  const server = await startLocalServer(databaseUrl);
  const killed = await startProcess(databaseUrl);
  const { phone, tablet, item } = await startDevicePair(server.services, killed.url, server.url);
  const writes = await suspendWrites(databaseUrl);
  await phone.commitAction(buildPaymentAction(item));
  await writes.waitForWrite();

  await killed.kill();
  await writes.resume();
  await startLocalServer(databaseUrl, killed.port);

  await pollUntil(() => phone.getState().outbox).toEqual([]);
  await pollUntil(() => tablet.getItem(item.id)?.payments).toHaveLength(1);
});

test('streams a change to a device on another server process', async () => {
  const databaseUrl = await cloneDatabase();
  const server = await startLocalServer(databaseUrl);
  const other = await startProcess(databaseUrl);
  const { phone, tablet, item } = await startDevicePair(server.services, server.url, other.url);

  await phone.commitAction(buildPaymentAction(item));
  await tablet.commitAction(buildPaymentAction(item));

  await pollUntil(() => tablet.getItem(item.id)?.payments).toHaveLength(2);
  await pollUntil(() => phone.getItem(item.id)?.payments).toHaveLength(2);
});

test('stores a payment once when the database connection is cut in mid-push', async () => {
  const databaseUrl = await cloneDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const server = await startLocalServer(proxy.url);
  const { phone, tablet, item } = await startDevicePair(server.services, server.url);
  const writes = await suspendWrites(databaseUrl);
  await phone.commitAction(buildPaymentAction(item));
  await writes.waitForWrite();

  proxy.cutConnections();
  await pollUntil(() => phone.getAccount().sync.state.getState().failureCount).toBeGreaterThan(1);
  await writes.resume();
  proxy.acceptConnections();

  await pollUntil(() => phone.getState().outbox).toEqual([]);
  await pollUntil(() => tablet.getItem(item.id)?.payments).toHaveLength(1);
});

test('delivers a change that was made while the LISTEN connection was cut', async () => {
  const databaseUrl = await cloneDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const [server, cut] = [await startLocalServer(databaseUrl), await startLocalServer(proxy.url)];
  const { phone, tablet, item } = await startDevicePair(server.services, server.url, cut.url);
  await tablet.syncNow();

  proxy.cutConnections();
  await phone.commitAction(buildPaymentAction(item));
  await phone.syncNow();
  proxy.acceptConnections();

  await pollUntil(() => tablet.getItem(item.id)?.payments).toHaveLength(1);
});

test('runs jobs again after the database connection is restored', async () => {
  const proxy = await startDatabaseProxy(await cloneDatabase());
  const server = await startLocalServer(proxy.url);
  const { request } = await createTestUser(server);
  const recipients: string[] = [];
  server.services.mailer.sendMail = async ({ to }) => void recipients.push(to);
  proxy.cutConnections();
  await request.get('/health').expect(503);

  proxy.acceptConnections();
  await request.post('/auth/email/code').send({ email: 'a@example.com', locale: 'en' }).expect(204);

  await pollUntil(() => recipients).toEqual(['a@example.com']);
});

test('keeps running jobs after the database connection is cut during one', async () => {
  const proxy = await startDatabaseProxy(await cloneDatabase());
  const server = await startLocalServer(proxy.url);
  const { request } = await createTestUser(server);
  const recipients: string[] = [];
  server.services.mailer.sendMail = async ({ to }) => {
    if (recipients.push(to) === 1) proxy.cutConnections();
  };
  await request.post('/auth/email/code').send({ email: 'a@example.com', locale: 'en' });
  await pollUntil(async () => (await request.get('/health')).status).toBe(503);

  proxy.acceptConnections();
  await request.post('/auth/email/code').send({ email: 'b@example.com', locale: 'en' }).expect(204);

  await pollUntil(() => recipients).toContain('b@example.com');
});

test('finishes an active push at shutdown, with event streams open', async () => {
  const databaseUrl = await cloneDatabase();
  const server = await startLocalServer(databaseUrl);
  const { item, subject } = await startDevicePair(server.services, server.url);
  const user = await createTestUser(server, { subject });
  const writes = await suspendWrites(databaseUrl);
  const push = user.pushMutations([{ type: 'deleteItem', itemId: item.id }]);
  await writes.waitForWrite();

  const closing = server.close();
  await writes.resume();
  await closing;

  expect((await push).results).toMatchObject([{ rejectionReason: null }]);
});

test('ends a request that outlasts the shutdown timeout', async () => {
  const listener = await startHttpListener(
    () => void listener.close(),
    { host: '127.0.0.1', port: 0 },
    10,
  );

  await expect(fetch(`http://127.0.0.1:${listener.port}`)).rejects.toThrow();
});

test('does not wait at shutdown for a connection that has sent no request', async () => {
  const address = { host: '127.0.0.1', port: 0 };
  const listener = await startHttpListener((_request, response) => response.end(), address, DAY_MS);
  const socket = connect(listener.port, address.host);
  await fetch(`http://127.0.0.1:${listener.port}`);

  await Promise.all([listener.close(), once(socket, 'close')]);

  expect(socket.destroyed).toBe(true);
});
