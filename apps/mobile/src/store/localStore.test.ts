import { randomUUID } from 'node:crypto';
import { createItem, editItem, type Item, type ItemDraft } from '@iou/core';
import { buildItem, buildItemDraft, USER_ID } from '@iou/core/test';
import { createSyncServices } from '../../test/createSyncServices';
import { createStubNetwork } from '../../test/fakes/stubNetwork';
import { toItemChanges } from '../../test/fakes/stubServer';
import { openLocalStore, type BuildMutations, type SyncResult } from './localStore';

async function openStore() {
  const services = createSyncServices(createStubNetwork({}));
  const store = await openLocalStore(services, USER_ID);
  const { values } = services.storage;
  const reopenStore = () => openLocalStore(services, USER_ID);
  return {
    store,
    values,
    reopenStore,
    readStoredState: async () => (await reopenStore()).state.getState(),
    findKey: (keyPart: string) => [...values.keys()].find((key) => key.includes(keyPart))!,
    failWritesOf(keyPart: string) {
      services.storage.beforeWrite = (key) => {
        if (key.includes(keyPart)) throw new Error('The disk is full');
      };
    },
  };
}

function buildItemAction(overrides: Partial<ItemDraft> = {}): BuildMutations {
  return (context) => createItem(randomUUID(), buildItemDraft(overrides), context);
}

function buildPull(
  version: number,
  items: Item[],
  overrides: Partial<SyncResult> = {},
): SyncResult {
  const cursor = { version, checkpoint: `${version}.${USER_ID}`, serverOffsetMs: 0 };
  const changes = items.flatMap(toItemChanges);
  return { changes, cursor, pushedEntries: [], rejections: [], isFullPull: false, ...overrides };
}

test('keeps a commit across a restart', async () => {
  const { store, readStoredState } = await openStore();

  await store.commitAction(buildItemAction());

  expect((await readStoredState()).dataset).toEqual(store.state.getState().dataset);
  expect(store.state.getState().dataset.items.size).toBe(1);
});

test('shows nothing of a commit whose write fails', async () => {
  const { store, failWritesOf } = await openStore();
  failWritesOf('outbox/');

  const result = await store.commitAction(buildItemAction());

  expect(result).toEqual({ isSaved: false, reason: 'storage_failure' });
  expect(store.state.getState().dataset.items.size).toBe(0);
});

test('refuses a commit that is too large to read back', async () => {
  const { store } = await openStore();
  const buildLargeItem = buildItemAction({ notes: 'a'.repeat(2000) });

  const result = await store.commitAction((context, dataset) =>
    Array.from({ length: 400 }, () => buildLargeItem(context, dataset)).flat(),
  );

  expect(result).toEqual({ isSaved: false, reason: 'limit_exceeded' });
});

test('runs a commit after one that throws', async () => {
  const { store } = await openStore();
  await expect(store.commitAction(() => JSON.parse('{'))).rejects.toThrow();

  expect((await store.commitAction(buildItemAction())).isSaved).toBe(true);
});

test('writes nothing after it is closed', async () => {
  const { store, values } = await openStore();
  await store.close();

  await store.commitAction(buildItemAction());
  await store.saveSyncResult(buildPull(1, [buildItem()]));

  expect(values.size).toBe(0);
});

test('keeps and counts an unreadable outbox entry, and appends after it', async () => {
  const { store, values, findKey, reopenStore, readStoredState } = await openStore();
  await store.commitAction(buildItemAction());
  values.set(findKey('outbox/'), '[{"id');

  await (await reopenStore()).commitAction(buildItemAction());

  const { unreadableEntryCount, outbox } = await readStoredState();
  expect([unreadableEntryCount, outbox.length]).toEqual([1, 1]);
});

test('drops the cursor but keeps the other buckets and the checkpoint when a bucket is unreadable', async () => {
  const { store, values, findKey, readStoredState } = await openStore();
  const [lost, kept] = ['aa', 'bb'].map((name) => buildItem({ id: name + randomUUID().slice(2) }));
  await store.saveSyncResult(buildPull(1, [lost!, kept!]));
  values.set(findKey('bucket/aa'), '{"items":7}');

  const { snapshot } = await readStoredState();

  expect(snapshot).toMatchObject({ cursor: null, checkpoint: `1.${USER_ID}` });
  expect([...snapshot.dataset.items.keys()]).toEqual([kept!.id]);
});

test.each(['checkpoint', 'bucket/', 'cursor'])(
  'keeps a pushed outbox entry when the write of %s fails',
  async (keyPart) => {
    const { store, failWritesOf, readStoredState } = await openStore();
    await store.commitAction(buildItemAction());
    const { outbox, dataset } = store.state.getState();
    failWritesOf(keyPart);

    const pull = buildPull(1, [...dataset.items.values()], { pushedEntries: outbox });
    await expect(store.saveSyncResult(pull)).rejects.toThrow();

    expect((await readStoredState()).outbox).toEqual(outbox);
  },
);

test('stores the checkpoint of buckets that are ahead of the cursor', async () => {
  const { store, failWritesOf, readStoredState } = await openStore();
  await store.saveSyncResult(buildPull(1, []));
  failWritesOf('cursor');

  await expect(store.saveSyncResult(buildPull(2, [buildItem()]))).rejects.toThrow();

  const expectedSnapshot = { cursor: { version: 1 }, checkpoint: `2.${USER_ID}` };
  expect((await readStoredState()).snapshot).toMatchObject(expectedSnapshot);
});

test('keeps the stored items when a full pull fails to replace them', async () => {
  const { store, failWritesOf, readStoredState } = await openStore();
  const item = buildItem();
  await store.saveSyncResult(buildPull(1, [item]));
  failWritesOf('bucket/');

  await expect(store.saveSyncResult(buildPull(2, [item], { isFullPull: true }))).rejects.toThrow();

  expect((await readStoredState()).dataset.items.get(item.id)).toEqual(item);
});

test('removes the stored items that a full pull lacks', async () => {
  const { store, readStoredState } = await openStore();
  await store.saveSyncResult(buildPull(1, [buildItem()]));

  await store.saveSyncResult(buildPull(2, [], { isFullPull: true }));

  expect((await readStoredState()).dataset.items.size).toBe(0);
});

test('applies a pending edit on top of a pull', async () => {
  const { store } = await openStore();
  const item = buildItem();
  await store.saveSyncResult(buildPull(1, [item]));
  await store.commitAction((context) => editItem(item, { title: 'Local' }, context));

  await store.saveSyncResult(buildPull(2, [{ ...item, notes: 'Remote' }]));

  const expectedFields = { title: 'Local', notes: 'Remote' };
  expect(store.state.getState().dataset.items.get(item.id)).toMatchObject(expectedFields);
});

test('keeps a rejection across restarts until it is dismissed', async () => {
  const { store, readStoredState } = await openStore();
  const mutation = { type: 'deleteItem', itemId: randomUUID() } as const;
  const rejection = { id: randomUUID(), mutation, reason: 'unknown_item' } as const;
  await store.saveSyncResult(buildPull(1, [], { rejections: [rejection] }));
  expect((await readStoredState()).rejections).toEqual([rejection]);

  await store.dismissRejection(rejection.id);

  expect((await readStoredState()).rejections).toEqual([]);
});
