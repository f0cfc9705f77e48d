import { once } from 'node:events';
import { DAY_MS, logNudge, type Change } from '@iou/core';
import { beforeEach, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../test/testServer';
import { createTestUser, type TestUser } from '../../../test/testUser';
import { createTemplateNudgeWriter } from '../../adapters/templateNudgeWriter';
import { writeUserRecords } from '../../database/writeUserRecords';

const writeNudge = vi.fn(createTemplateNudgeWriter().writeNudge);
const server = await startTestServer({ nudgeWriter: { writeNudge } });

beforeEach(() => {
  writeNudge.mockReset();
});

async function createProUserWithItem(draft = {}) {
  const user = await createTestUser(server, { tier: 'pro' });
  return { user, item: await user.addItem(draft) };
}

function requestNudge(user: TestUser, itemId: string, fields = {}) {
  return user.request.post('/ai/nudge').send({ itemId, tone: 'firm', ...fields });
}

test('writes a message in the requested tone for a pro user', async () => {
  const { user, item } = await createProUserWithItem();

  const response = await requestNudge(user, item.id).expect(200);

  expect(response.body.text).toMatch(/\$100\.00 .*“Concert tickets”.* Please pay it today/);
});

test('writes in the requested locale', async () => {
  const { user, item } = await createProUserWithItem();

  const response = await requestNudge(user, item.id, { locale: 'es' });

  expect(response.body.text).toContain('Sigue pendiente el pago');
});

test('uses another wording for the next attempt', async () => {
  const { user, item } = await createProUserWithItem();
  const firstResponse = await requestNudge(user, item.id);

  const secondResponse = await requestNudge(user, item.id, { attemptIndex: 1 }).expect(200);

  expect(secondResponse.body.text).not.toBe(firstResponse.body.text);
});

test('tells the writer the number of earlier nudges', async () => {
  const { user, item } = await createProUserWithItem();
  await user.pushMutations(logNudge(item, { tone: 'polite', locale: 'en' }, user.getContext()));

  await requestNudge(user, item.id);

  expect(writeNudge.mock.lastCall?.[0].facts.earlierNudgeCount).toBe(1);
});

test('passes no name, contact or notes to the writer', async () => {
  const draft = { title: 'Sam’s rent', contact: 'rivera@example.com', notes: 'Private' };
  const { user, item } = await createProUserWithItem(draft);

  await requestNudge(user, item.id).expect(200);

  expect(JSON.stringify(writeNudge.mock.lastCall)).not.toMatch(/sam|rivera|private/i);
});

test('returns the whole title although the writer received it redacted', async () => {
  const { user, item } = await createProUserWithItem({ title: 'Sam’s rent' });

  expect((await requestNudge(user, item.id)).body.text).toContain('“Sam’s rent”');
});

test('logs no nudge event', async () => {
  const { user, item } = await createProUserWithItem();

  await requestNudge(user, item.id).expect(200);

  expect((await user.getItem(item.id)).events).toEqual(item.events);
});

test('rejects a request without a session', async () => {
  expect((await server.request.post('/ai/nudge').send({})).status).toBe(401);
});

test('rejects a free user', async () => {
  const user = await createTestUser(server);
  const item = await user.addItem();

  const response = await requestNudge(user, item.id).expect(403);

  expect(response.body.error.code).toBe('paid_tier_required');
});

test('rejects a user whose subscription has expired', async () => {
  const { user, item } = await createProUserWithItem();
  const activeUntil = Date.now() - DAY_MS;
  const change: Change = {
    type: 'entitlement',
    record: { id: user.userId, product: 'monthly', isActive: true, activeUntil },
  };
  await writeUserRecords(server.services, user.userId, async () => ({
    changes: [change],
    result: null,
  }));

  expect((await requestNudge(user, item.id)).status).toBe(403);
});

test('returns 404 for the item of another user', async () => {
  const { item } = await createProUserWithItem();
  const otherUser = await createTestUser(server, { tier: 'pro' });

  expect((await requestNudge(otherUser, item.id)).status).toBe(404);
});

test('returns 409 for a payable item', async () => {
  const { user, item } = await createProUserWithItem({ direction: 'payable' });

  expect((await requestNudge(user, item.id)).status).toBe(409);
});

test.each([{ tone: 'rude' }, { locale: 'fr' }, { region: 'en-US' }, { attemptIndex: -1 }])(
  'returns 400 for %o',
  async (fields) => {
    const { user, item } = await createProUserWithItem();

    expect((await requestNudge(user, item.id, fields)).status).toBe(400);
  },
);

test('returns 429 for the 61st request in an hour', async () => {
  const { user, item } = await createProUserWithItem();
  await Promise.all(Array.from({ length: 60 }, () => requestNudge(user, item.id).expect(200)));

  expect((await requestNudge(user, item.id)).status).toBe(429);
});

test('returns 503 when the writer fails', async () => {
  const { user, item } = await createProUserWithItem();
  writeNudge.mockRejectedValue(new Error('Connection refused'));

  expect((await requestNudge(user, item.id)).status).toBe(503);
});

test('returns 503 when the writer times out', async () => {
  const { user, item } = await createProUserWithItem();
  writeNudge.mockImplementation(async (_brief, signal) => {
    await once(signal, 'abort');
    throw signal.reason;
  });

  expect((await requestNudge(user, item.id)).status).toBe(503);
});

test.each([
  [0, 503],
  [120, 200],
  [121, 503],
])('answers a text of %i words with status %i', async (wordCount, expectedStatus) => {
  const { user, item } = await createProUserWithItem();
  writeNudge.mockResolvedValue('word '.repeat(wordCount));

  expect((await requestNudge(user, item.id)).status).toBe(expectedStatus);
});
