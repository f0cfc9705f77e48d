import { type ItemDraft } from '@iou/core';
import type { Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { addItem } from '../support/items';
import { findItemId, openRoute, pressControl, setOffline, signIn } from '../support/previewApp';
import { captureScreen, captureState, expectAccessible, VARIANTS } from '../support/screenshots';

async function openDemoItems(page: Page, titles: string[]) {
  const itemIds = await Promise.all(titles.map((title) => findItemId(page, title)));
  await openRoute(page, `/nudge?itemIds=${itemIds.join(',')}`);
}

async function openNewItem(page: Page, draft: Partial<ItemDraft>) {
  const itemId = await addItem(page, draft);
  await openRoute(page, `/nudge?itemIds=${itemId}`);
}

for (const { name, locale, use } of VARIANTS) {
  test.describe(name, () => {
    test.use(use);

    test('nudge composer', async ({ page }) => {
      await signIn(page, { account: 'pro', locale });
      await openNewItem(page, { contact: '+1 415 555 0132', promisedDate: '2026-12-20' });
      await captureScreen(page, `nudge-${name}`);
      await expectAccessible(page);
    });
  });
}

test('combined nudge', async ({ page }) => {
  await signIn(page, { account: 'demo' });
  await openDemoItems(page, ['Invoice 114, brand refresh', 'Print costs']);
  await captureScreen(page, 'nudge-combined');
});

test('nudge in another language than the app', async ({ page }) => {
  await signIn(page, { account: 'demo' });
  await openDemoItems(page, ['Camera and 35 mm lens']);
  await pressControl(page, /Message language/);
  await captureScreen(page, 'nudge-languages');
  await pressControl(page, 'اردو', 'radio');
  await pressControl(page, 'Copy');
  await page.getByText('Mark as sent').waitFor();
  await captureState(page, 'nudge-copied');
});

test('nudge after a failed Write while offline', async ({ page }) => {
  await signIn(page, { account: 'demo' });
  await openDemoItems(page, ['Concert tickets']);
  await setOffline(page, true);
  await pressControl(page, 'Write');
  await page.getByText('template used').waitFor();
  await captureState(page, 'nudge-offline');
});

test('nudge on the free tier with extreme content', async ({ page }) => {
  await signIn(page);
  await openNewItem(page, {
    personName: 'Maximiliana-Wolfeschlegelsteinhausen Bergerdorff',
    title: 'Deposit for the lake house, the boat rental, the groceries and all of the fuel',
    contact: 'maximiliana.wolfeschlegelsteinhausen@accounts.example.com',
    amountMinorUnits: 9_876_543_210_99,
  });
  await captureScreen(page, 'nudge-free-extreme');
});

test('nudge for a resolved item', async ({ page }) => {
  await signIn(page, { account: 'demo' });
  await openDemoItems(page, ['Ladder']);
  await captureState(page, 'nudge-resolved');
});
