import { expect, test } from 'vitest';
import { REQUEST_RATE_LIMIT } from '../../apps/server/src/accounts/limitRequests';
import { startTestServer } from '../../apps/server/test/testServer';
import { createTestUser } from '../../apps/server/test/testUser';

const directServer = await startTestServer();
const proxiedServer = await startTestServer({
  settings: { ...directServer.services.settings, trustedProxyCount: 1 },
});

async function sendRequest(url: string, headers: Record<string, string>, method = 'GET') {
  const response = await fetch(url, { method, headers });
  await response.text();
  return response;
}

/** A reverse proxy appends the address of its client to the header that the client sent. */
function sendThroughProxy(clientAddress: string, headers: Record<string, string> = {}) {
  const forwardedFor = [headers['X-Forwarded-For'] ?? [], clientAddress].flat().join(', ');
  return sendRequest(`${proxiedServer.url}/unknown`, {
    ...headers,
    'X-Forwarded-For': forwardedFor,
  });
}

async function repeatRequest(count: number, requestRoute: (index: number) => Promise<Response>) {
  for (let index = 0; index < count; index += 1)
    expect((await requestRoute(index)).status).not.toBe(429);
}

function exhaustLimit(requestRoute: (index: number) => Promise<Response>) {
  return repeatRequest(REQUEST_RATE_LIMIT.maxRequestCount, requestRoute);
}

const buildForgedHeader = (index: number) => ({ 'X-Forwarded-For': `192.0.2.${index % 256}` });

test('refuses a client behind the proxy that forges X-Forwarded-For, and no other', async () => {
  await exhaustLimit((index) => sendThroughProxy('203.0.113.1', buildForgedHeader(index)));

  const response = await sendThroughProxy('203.0.113.1');

  expect(response.status).toBe(429);
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await sendThroughProxy('203.0.113.2')).status).toBe(404);
});

test('ignores X-Forwarded-For when no proxy is trusted', async () => {
  const requestRoute = (index: number) =>
    sendRequest(`${directServer.url}/x`, buildForgedHeader(index));

  await exhaustLimit(requestRoute);

  expect((await requestRoute(0)).status).toBe(429);
});

test('counts an IPv6 /64 network as one client', async () => {
  await exhaustLimit((index) => sendThroughProxy(`2001:db8::${index}`));

  expect((await sendThroughProxy('2001:db8::ffff')).status).toBe(429);
});

test('counts a session apart from the other users at its address', async () => {
  const [first, second] = [
    await createTestUser(proxiedServer),
    await createTestUser(proxiedServer),
  ];
  const requestRoute = ({ sessionToken }: typeof first) =>
    sendThroughProxy('203.0.113.3', { Authorization: `Bearer ${sessionToken}` });

  await exhaustLimit(() => requestRoute(first));

  expect([(await requestRoute(first)).status, (await requestRoute(second)).status]).toEqual([
    429, 404,
  ]);
});

test('limits sign-ins per client behind the proxy', async () => {
  const requestRoute = (forwardedFor: string) =>
    sendRequest(`${proxiedServer.url}/auth/google`, { 'X-Forwarded-For': forwardedFor }, 'POST');

  await repeatRequest(300, (index) => requestRoute(`192.0.2.${index % 256}, 203.0.113.4`));

  const responses = [await requestRoute('203.0.113.4'), await requestRoute('203.0.113.5')];
  expect(responses.map(({ status }) => status)).toEqual([429, 400]);
});
