import { randomUUID } from 'node:crypto';
import { createItem } from '@iou/core';
import { buildActionContext, buildItemDraft } from '@iou/core/test';
import { expect, type Page } from '@playwright/test';
import { commitMutations, openRoute, pressControl } from './previewApp';

/** Saves an item, opens its detail screen, and returns its id. */
export async function openNewItem(page: Page) {
  const itemId = randomUUID();
  await commitMutations(
    page,
    createItem(itemId, buildItemDraft(), buildActionContext({ now: Date.now() })),
  );
  await openRoute(page, `/items/${itemId}`);
  return itemId;
}

export async function addPhoto(page: Page) {
  await pressControl(page, 'Add photo');
  await pressControl(page, 'Choose from library');
  await expect(page.getByText('Choose from library')).toBeHidden();
}
