import { randomUUID } from 'node:crypto';
import { addPayment, createItem, DAY_MS, deleteItem, editItem, toItemRecord } from '@iou/core';
import { buildItemDraft, TODAY } from '@iou/core/test';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/testServer';
import { createTestUser } from '../../../test/testUser';

const server = await startTestServer();
const PAYMENT = { amountMinorUnits: 40_00, currency: 'USD', date: TODAY, note: null };

test('returns every field of a pushed item unchanged', async () => {
  const user = await createTestUser(server);
  const draft = buildItemDraft({
    amountMinorUnits: 10 ** 14,
    notes: 'مرحبا "👋" \\',
    promisedDate: '2027-02-28',
  });

  const item = await user.addItem(draft);

  expect(toItemRecord(item)).toMatchObject(draft);
});

test('applies the valid mutations of a batch that holds an invalid one', async () => {
  const user = await createTestUser(server);
  const invalid = createItem(
    randomUUID(),
    buildItemDraft({ startedAt: '2027-02-31' }),
    user.getContext(),
  );
  const valid = createItem(randomUUID(), buildItemDraft(), user.getContext());

  const { results } = await user.pushMutations([invalid[0], valid[0]]);

  expect(results.map((result) => result.rejectionReason)).toEqual(['invalid_mutation', null]);
});

test('returns the stored result for a repeated mutation id', async () => {
  const user = await createTestUser(server);
  const item = await user.addItem({ currency: 'EUR' });
  const [mutation] = addPayment(item, PAYMENT, user.getContext());
  const body = { checkpoints: [], mutations: [{ id: randomUUID(), mutation }] };
  await user.request.post('/sync/push').send(body);
  await user.pushMutations(editItem(item, { currency: 'USD' }, user.getContext()));

  const response = await user.request.post('/sync/push').send(body);

  expect(response.body.results[0].rejectionReason).toBe('currency_mismatch');
});

test('clamps a timestamp from a fast clock, so that a later edit wins', async () => {
  const user = await createTestUser(server);
  const item = await user.addItem();
  await user.pushMutations(
    editItem(item, { title: 'First' }, { ...user.getContext(), serverOffsetMs: DAY_MS }),
  );

  await user.pushMutations(editItem(item, { title: 'Second' }, user.getContext()));

  expect((await user.getItem(item.id)).title).toBe('Second');
});

test('leaves only a tombstone of a deleted item', async () => {
  const user = await createTestUser(server);
  const { version } = await user.pullChanges();
  const item = await user.addItem();

  await user.pushMutations([...addPayment(item, PAYMENT, user.getContext()), ...deleteItem(item)]);

  expect((await user.pullChanges(version)).changes.map(({ type }) => type)).toEqual(['tombstone']);
});

test('refuses a batch of more than 500 mutations', async () => {
  const user = await createTestUser(server);
  const mutations = Array.from({ length: 501 }, () => ({ id: randomUUID(), mutation: {} }));

  const response = await user.request.post('/sync/push').send({ checkpoints: [], mutations });

  expect(response.status).toBe(400);
});

test('refuses a checkpoint that the database does not hold', async () => {
  const user = await createTestUser(server);

  const response = await user.request
    .post('/sync/push')
    .send({ checkpoints: [`2.${randomUUID()}`], mutations: [] });

  expect(response.body.error.code).toBe('unknown_checkpoint');
});

test('refuses a push when one of several checkpoints is unknown', async () => {
  const user = await createTestUser(server);
  const { checkpoint } = await user.pullChanges();
  await user.addItem();

  const response = await user.request
    .post('/sync/push')
    .send({ checkpoints: [checkpoint, `3.${randomUUID()}`], mutations: [] });

  expect(response.body.error.code).toBe('unknown_checkpoint');
});

test('keeps every field that concurrent pushes edit on one item', async () => {
  const user = await createTestUser(server);
  const item = await user.addItem();
  const fields = { title: 'Title', notes: 'Notes', personName: 'Name', contact: 'a@example.com' };

  await Promise.all(
    Object.entries(fields).map(([name, value]) =>
      user.pushMutations(editItem(item, { [name]: value }, user.getContext())),
    ),
  );

  expect(await user.getItem(item.id)).toMatchObject(fields);
});

test('applies a mutation once when its requests arrive concurrently', async () => {
  const user = await createTestUser(server);
  const item = await user.addItem();
  const { version } = await user.pullChanges();
  const [mutation] = editItem(item, { title: 'Edited' }, user.getContext());
  const body = { checkpoints: [], mutations: [{ id: randomUUID(), mutation }] };

  await Promise.all([1, 2, 3, 4].map(() => user.request.post('/sync/push').send(body).expect(200)));

  expect((await user.pullChanges()).version).toBe(version + 1);
});

test('leaves only a tombstone of an item that one batch creates and deletes', async () => {
  const user = await createTestUser(server);
  const { version } = await user.pullChanges();
  const itemId = randomUUID();

  await user.pushMutations([
    ...createItem(itemId, buildItemDraft(), user.getContext()),
    { type: 'deleteItem', itemId },
  ]);

  expect((await user.pullChanges(version)).changes.map(({ type }) => type)).toEqual(['tombstone']);
});
