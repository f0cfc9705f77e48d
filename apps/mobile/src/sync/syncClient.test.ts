import { randomUUID } from 'node:crypto';
import { createItem, type PushRequest } from '@iou/core';
import { buildItemDraft } from '@iou/core/test';
import { buildErrorResponse } from '../../test/fakes/stubNetwork';
import { startStubbedSession } from '../../test/startStubbedSession';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

const PUSH_ROUTE = 'POST /sync/push';
const STREAM_ROUTE = 'GET /sync/events';
const RATE_LIMITED = {
  ...buildErrorResponse(429, 'rate_limited'),
  headers: { 'Retry-After': '30' },
};

test('retries a failing push at least once a minute, without end', async () => {
  const { network, serverHandlers, account, addItem } = await startStubbedSession();
  network.handlers[PUSH_ROUTE] = () => buildErrorResponse(500, 'internal_error');
  await addItem();
  await jest.advanceTimersByTimeAsync(3_600_000);

  Object.assign(network.handlers, serverHandlers);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(account.store.state.getState().outbox).toEqual([]);
});

test('sends nothing before Retry-After has passed, even after a commit', async () => {
  const { network, addItem, countRequests } = await startStubbedSession();
  network.handlers[PUSH_ROUTE] = () => RATE_LIMITED;
  await addItem();

  await addItem();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(countRequests(PUSH_ROUTE)).toBe(1);
  await jest.advanceTimersByTimeAsync(1000);

  expect(countRequests(PUSH_ROUTE)).toBe(2);
});

test('waits for Retry-After before it reopens the event stream', async () => {
  const { network, countRequests } = await startStubbedSession();
  network.handlers[STREAM_ROUTE] = () => RATE_LIMITED;

  await jest.advanceTimersByTimeAsync(30_000);

  expect(countRequests(STREAM_ROUTE)).toBe(2);
});

test('opens no event stream in the background', async () => {
  const { services, countRequests } = await startStubbedSession();

  services.foreground.setValue(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(countRequests(STREAM_ROUTE)).toBe(1);
});

test('splits a batch that a reverse proxy refuses as too large', async () => {
  const { network, serverHandlers, account } = await startStubbedSession();
  network.handlers[PUSH_ROUTE] = (body: PushRequest) =>
    body.mutations.length > 1 ? { status: 413 } : serverHandlers[PUSH_ROUTE]!(body as never);

  await account.store.commitAction((context) =>
    [randomUUID(), randomUUID()].flatMap((itemId) => createItem(itemId, buildItemDraft(), context)),
  );
  await jest.advanceTimersByTimeAsync(0);

  expect(account.store.state.getState().outbox).toEqual([]);
});

test('retries a push that gets no response', async () => {
  const { network, addItem, countRequests } = await startStubbedSession();
  network.handlers[PUSH_ROUTE] = () => new Promise(() => undefined);
  await addItem();

  await jest.advanceTimersByTimeAsync(121_000);

  expect(countRequests(PUSH_ROUTE)).toBe(2);
});

test('does not push again when only the pull failed', async () => {
  const { network, addItem, countRequests } = await startStubbedSession();
  network.handlers['GET /sync/pull'] = () => ({ status: 502 });
  await addItem();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(countRequests(PUSH_ROUTE)).toBe(1);
});
