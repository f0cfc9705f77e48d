import { randomUUID } from 'node:crypto';
import { createItem, editItem } from '@iou/core';
import { buildItemDraft } from '@iou/core/test';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/testServer';
import { createTestUser } from '../../../test/testUser';

const server = await startTestServer();

test('returns each record once across pages, despite gaps in the versions', async () => {
  const user = await createTestUser(server);
  const item = await user.addItem();
  await user.pushMutations(editItem(item, { title: 'Edited' }, user.getContext()));
  for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) {
    const itemIds = Array.from({ length: 500 }, () => randomUUID());
    await user.pushMutations(
      itemIds.flatMap((id) => createItem(id, buildItemDraft(), user.getContext())),
    );
  }

  const first = await user.pullChanges();
  const second = await user.pullChanges(first.version);

  expect([first.changes.length, first.hasMore]).toEqual([5000, true]);
  expect([second.changes.length, second.hasMore]).toEqual([3, false]);
});

test('returns no change to a device that is up to date', async () => {
  const user = await createTestUser(server);
  const { version } = await user.pullChanges();

  expect(await user.pullChanges(version)).toMatchObject({ changes: [], version, hasMore: false });
});
