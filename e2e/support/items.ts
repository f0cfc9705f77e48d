import { randomUUID } from 'node:crypto';
import { createItem, getLocalDate, type ItemDraft } from '@iou/core';
import { buildActionContext, buildItemDraft } from '@iou/core/test';
import type { Page } from '@playwright/test';
import { commitMutations } from './previewApp';

export const EXTREME_DRAFT = {
  personName: 'Maximiliana Featherstonehaugh-Cholmondeley',
  title: 'The deposit for the apartment by the harbour, plus the agency fee and both keys!',
  amountMinorUnits: 9_876_543_210_99,
  startedAt: '2022-03-01',
};

/** Stores an item that starts today, and returns its id. */
export async function addItem(page: Page, overrides: Partial<ItemDraft> = {}) {
  const itemId = randomUUID();
  const now = Date.now();
  const draft = buildItemDraft({ startedAt: getLocalDate(now), ...overrides });
  await commitMutations(page, createItem(itemId, draft, buildActionContext({ now })));
  return itemId;
}

/** Drags the card that shows `text` towards the left edge. */
export async function swipeCard(page: Page, text: string) {
  await page.getByText(text).hover();
  const { y } = (await page.getByText(text).boundingBox())!;
  await page.mouse.move(200, y);
  await page.mouse.down();
  await page.mouse.move(10, y, { steps: 20 });
  await page.mouse.up();
}
