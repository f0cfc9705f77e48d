import { randomUUID } from 'node:crypto';
import { createItem, resolveItem } from '@iou/core';
import { buildActionContext, buildItem, buildItemDraft } from '@iou/core/test';
import type { Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { commitMutations, openRoute, signIn, type AccountOptions } from '../support/previewApp';
import { captureScreen, captureState, expectAccessible, VARIANTS } from '../support/screenshots';

async function openInsights(page: Page, options: AccountOptions) {
  await signIn(page, options);
  await openRoute(page, '/insights');
}

async function captureTopAndBottom(page: Page, name: string) {
  await captureScreen(page, name);
  await page.getByRole('progressbar').last().scrollIntoViewIfNeeded();
  await captureScreen(page, `${name}-bottom`);
}

for (const { name, locale, use } of VARIANTS) {
  test.describe(name, () => {
    test.use(use);

    test('insights', async ({ page }) => {
      await openInsights(page, { account: 'demo', locale });
      await captureTopAndBottom(page, `insights-${name}`);
      await expectAccessible(page);
    });

    test('locked insights', async ({ page }) => {
      await openInsights(page, { account: 'free', locale });
      await captureScreen(page, `insights-locked-${name}`);
      await expectAccessible(page);
    });
  });
}

test('empty insights', async ({ page }) => {
  await openInsights(page, { account: 'pro' });
  await captureState(page, 'insights-empty');
});

test('insights with extreme content', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openInsights(page, { account: 'pro' });
  const context = buildActionContext({ now: Date.now() });
  const draft = buildItemDraft({
    title: 'Second instalment for the renovation of the family house and the garden in Swat',
    amountMinorUnits: 9_876_543_210_50,
    currency: 'PKR',
    startedAt: '2020-01-01',
  });
  const settledItem = buildItem(draft);
  await commitMutations(page, [
    ...createItem(randomUUID(), draft, context),
    ...createItem(settledItem.id, draft, context),
    ...resolveItem(settledItem, { resolution: 'settled', source: 'owner' }, context),
  ]);
  await captureTopAndBottom(page, 'insights-extreme');
});
