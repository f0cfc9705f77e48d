import { randomUUID } from 'node:crypto';
import {
  createItem,
  createWorkspace,
  deleteItem,
  MAX_LENGTHS,
  MAX_PUSH_MUTATION_COUNT,
  MAX_RECORD_COUNTS_PER_ACCOUNT,
  toItemRecord,
  type ItemDraft,
  type Mutation,
  type PushResponse,
} from '@iou/core';
import { buildItemDraft } from '@iou/core/test';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/testServer';
import { createTestUser, type TestUser } from '../../../test/testUser';

const server = await startTestServer();

function buildItemInsert(user: TestUser, overrides: Partial<ItemDraft> = {}): Mutation {
  return createItem(randomUUID(), buildItemDraft(overrides), user.getContext())[0]!;
}

function getReasons({ results }: PushResponse) {
  return results.map(({ rejectionReason }) => rejectionReason);
}

/** Copies one item in SQL until the account has room for exactly one more. */
async function createAlmostFullAccount() {
  const user = await createTestUser(server);
  const item = await user.addItem();
  await server.services.database.pool.query(
    `with updated_user as (update users set version = version + $2 where id = $1)
     insert into items (user_id, id, version, workspace_id, kind, direction, title, person_name,
       started_at, is_sequence_enabled, status, created_at, group_updated_at)
     select user_id, gen_random_uuid(), version, workspace_id, kind, direction, title, person_name,
       started_at, is_sequence_enabled, status, created_at, group_updated_at
     from items, generate_series(1, $2::int) where user_id = $1`,
    [user.userId, MAX_RECORD_COUNTS_PER_ACCOUNT.item - 2],
  );
  return { user, item };
}

test('rejects only the new items above the limit of an account', async () => {
  const { user, item } = await createAlmostFullAccount();
  const merge: Mutation = { type: 'putItem', item: toItemRecord(item) };

  const response = await user.pushMutations([buildItemInsert(user), buildItemInsert(user), merge]);

  expect(getReasons(response)).toEqual([null, 'limit_exceeded', null]);
});

test('accepts an item in a full account after a deletion in the same batch', async () => {
  const { user, item } = await createAlmostFullAccount();

  const response = await user.pushMutations([
    buildItemInsert(user),
    ...deleteItem(item),
    buildItemInsert(user),
  ]);

  expect(getReasons(response)).toEqual([null, null, null]);
});

test('rejects a workspace above the limit of an account', async () => {
  const user = await createTestUser(server);
  const mutations = Array.from({ length: MAX_RECORD_COUNTS_PER_ACCOUNT.workspace }, () =>
    createWorkspace(randomUUID(), 'Shop', user.getContext()),
  );

  const response = await user.pushMutations(mutations.flat());

  expect(getReasons(response).slice(-2)).toEqual([null, 'limit_exceeded']);
});

const TEXT_FIELDS = ['title', 'personName', 'contact', 'itemDescription', 'notes'] as const;

test.each(TEXT_FIELDS)('rejects a %s above its maximum length', async (field) => {
  const user = await createTestUser(server);

  const response = await user.pushMutations([
    buildItemInsert(user, { [field]: 'a'.repeat(MAX_LENGTHS[field] + 1) }),
  ]);

  expect(getReasons(response)).toEqual(['invalid_mutation']);
});

test('accepts a full batch of the largest items', async () => {
  const user = await createTestUser(server);
  // JSON spends six bytes on a control character.
  const texts = TEXT_FIELDS.map((field) => [field, '\u0001'.repeat(MAX_LENGTHS[field])]);
  const mutations = Array.from({ length: MAX_PUSH_MUTATION_COUNT }, () =>
    buildItemInsert(user, Object.fromEntries(texts)),
  );

  expect(new Set(getReasons(await user.pushMutations(mutations)))).toEqual(new Set([null]));
});

test.each([
  ['/sync/push', 10 * 1024 * 1024],
  ['/auth/google', 32 * 1024],
])('refuses a body for %s above %i bytes', async (path, maxByteCount) => {
  const user = await createTestUser(server);

  const response = await user.request.post(path).send({ text: 'a'.repeat(maxByteCount) });

  expect(response.body.error.code).toBe('body_too_large');
});

test('rejects a deeply nested mutation', async () => {
  const user = await createTestUser(server);
  const mutation = '['.repeat(100_000) + ']'.repeat(100_000);
  const body = `{"checkpoints":[],"mutations":[{"id":"${randomUUID()}","mutation":${mutation}}]}`;

  const response = await user.request.post('/sync/push').type('json').send(body);

  expect(getReasons(response.body)).toEqual(['invalid_mutation']);
});

test('holds the limit of an account against concurrent pushes to all partitions', async () => {
  const { user } = await createAlmostFullAccount();
  const itemIds = [...'0123'].map((digit) => randomUUID().slice(0, -1) + digit);

  const responses = await Promise.all(
    itemIds.map((itemId) =>
      user.pushMutations(createItem(itemId, buildItemDraft(), user.getContext())),
    ),
  );

  expect(responses.flatMap(getReasons).filter((reason) => reason === null)).toHaveLength(1);
});
