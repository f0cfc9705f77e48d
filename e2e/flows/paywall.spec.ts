import { randomUUID } from 'node:crypto';
import { createItem } from '@iou/core';
import { buildActionContext, buildItemDraft } from '@iou/core/test';
import { expect, test } from '../support/fixtures';
import {
  commitMutations,
  findItemId,
  openRoute,
  pressControl,
  signIn,
} from '../support/previewApp';

test('a purchase at the free limit saves the 11th item', async ({ page }) => {
  await signIn(page);
  const context = buildActionContext({ now: Date.now() });
  const mutations = Array.from({ length: 10 }, () =>
    createItem(randomUUID(), buildItemDraft(), context),
  );
  await commitMutations(page, mutations.flat());
  await openRoute(page, '/quick-add');
  await page.getByLabel('What are you waiting on?').fill('Zara borrowed my Camera');
  await pressControl(page, 'Save');
  await expect(page.getByText('You’re tracking 10. Go unlimited.')).toBeVisible();

  await pressControl(page, 'Continue');

  await expect(page.getByLabel('What are you waiting on?')).toBeHidden();
  expect(await findItemId(page, 'Camera')).toBeDefined();
});
