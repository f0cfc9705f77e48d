import { randomUUID } from 'node:crypto';
import { buildErrorResponse } from '../../test/fakes/stubNetwork';
import { CREDENTIALS, startStubbedSession } from '../../test/startStubbedSession';
import { createSession } from './session';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

const REVOCATION_ROUTE = 'DELETE /auth/session';

/** The server refuses the push of one new item. */
async function startExpiredSession() {
  const app = await startStubbedSession();
  app.network.handlers['POST /sync/push'] = () => buildErrorResponse(401, 'invalid_session');
  await app.addItem();
  Object.assign(app.network.handlers, app.serverHandlers);
  return app;
}

test('opens the stored account once for concurrent callers', async () => {
  const session = createSession((await startStubbedSession()).services);

  const [first, second] = await Promise.all([session.restoreAccount(), session.restoreAccount()]);

  expect(first?.userId).toBe(CREDENTIALS.userId);
  expect(second).toBe(first);
});

test('opens the account at the next attempt after a storage failure', async () => {
  const { services } = await startStubbedSession();
  const session = createSession(services);
  jest.spyOn(services.storage, 'getKeys').mockRejectedValueOnce(new Error('Locked'));
  await session.restoreAccount();
  expect(session.state.getState().status).toBe('unreadable');

  await session.restoreAccount();

  expect(session.state.getState().status).toBe('signedIn');
});

test('removes the local data at an offline sign-out', async () => {
  const { services, session, addItem } = await startStubbedSession();
  await addItem();
  services.connectivity.setValue(false);

  await session.signOut();

  expect(services.storage.values.size).toBe(0);
  expect(await createSession(services).restoreAccount()).toBeNull();
});

test('revokes the token of an offline sign-out once, at the next connection', async () => {
  const { services, network, session, countRequests } = await startStubbedSession();
  network.handlers[REVOCATION_ROUTE] = () => ({ status: 204 });
  services.connectivity.setValue(false);
  await session.signOut();

  for (const isOnline of [true, false, true]) {
    services.connectivity.setValue(isOnline);
    await jest.advanceTimersByTimeAsync(0);
  }

  expect(countRequests(REVOCATION_ROUTE)).toBe(1);
});

test('finishes an interrupted sign-out at the next start', async () => {
  const { services, session, addItem } = await startStubbedSession();
  await addItem();
  jest.spyOn(services.storage, 'removeValues').mockRejectedValueOnce(new Error('Killed'));
  await session.signOut();

  await createSession(services).restoreAccount();

  expect(services.storage.values.size).toBe(0);
});

test('stores nothing of a pull that completes after the sign-out', async () => {
  const { services, network, serverHandlers, session, account } = await startStubbedSession();
  network.handlers['GET /sync/pull'] = async (body) => {
    await session.signOut();
    return serverHandlers['GET /sync/pull']!(body);
  };

  await account.sync.syncNow();

  expect(services.storage.values.size).toBe(0);
});

test('stays expired after a restart', async () => {
  const session = createSession((await startExpiredSession()).services);

  await session.restoreAccount();

  expect(session.state.getState().status).toBe('expired');
});

test('pushes the outbox of an expired session when the same account signs in', async () => {
  const { session } = await startExpiredSession();

  await session.signIn({ ...CREDENTIALS, sessionToken: 'new-token' });

  expect(session.state.getState().account?.store.state.getState().snapshot.dataset.items.size).toBe(
    1,
  );
});

test("keeps an expired session's outbox through another account's sign-in and sign-out", async () => {
  const { session, countRequests } = await startExpiredSession();

  await session.signIn({ ...CREDENTIALS, userId: randomUUID(), subject: 'other' });
  await session.signOut();
  expect(countRequests('POST /sync/push')).toBe(1);
  await session.signIn(CREDENTIALS);

  expect(session.state.getState().account?.store.state.getState().dataset.items.size).toBe(1);
});

test('keeps the account when its deletion fails', async () => {
  const { session } = await startStubbedSession();

  expect(await session.deleteAccount()).toBe(false);

  expect(session.state.getState().status).toBe('signedIn');
});

test('removes the local data when a sync is refused before the deletion responds', async () => {
  const { services, network, session, account } = await startStubbedSession();
  network.handlers['GET /sync/pull'] = () => buildErrorResponse(401, 'invalid_session');
  network.handlers['DELETE /account'] = async () => {
    await account.sync.syncNow();
    return { status: 204 };
  };

  await session.deleteAccount();

  expect([session.state.getState().status, services.storage.values.size]).toEqual(['signedOut', 0]);
});

test('reports a deletion as done when the account is already deleted', async () => {
  const { network, session } = await startStubbedSession();
  network.handlers['DELETE /account'] = () => buildErrorResponse(401, 'account_deleted');

  expect(await session.deleteAccount()).toBe(true);
});
