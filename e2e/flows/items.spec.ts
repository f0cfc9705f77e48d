import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { swipeCard } from '../support/items';
import { openPreview, pressControl, setOffline, signIn } from '../support/previewApp';

async function addWithQuickAdd(page: Page, sentence: string) {
  await pressControl(page, 'Add item');
  await page.keyboard.type(sentence);
  await pressControl(page, 'Save');
}

test('a new user signs in and adds an item from one sentence', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'Sign in with Google');
  await pressControl(page, 'New account');

  await addWithQuickAdd(page, 'Sam owes me 50 Friday');

  await expect(page.getByRole('button', { name: 'Sam Money $50.00' })).toBeVisible();
  await expect(page.getByText('Waiting 0 days')).toBeVisible();
});

test('an item added offline survives a restart', async ({ page }) => {
  await signIn(page);
  await setOffline(page, true);
  await addWithQuickAdd(page, 'Lent my drill to Priya');
  await expect(page.getByText('Waiting 0 days')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Priya', { exact: true })).toBeVisible();
});

test('an item added offline reaches a second device when the connection returns', async ({
  page,
  secondPage,
}) => {
  await signIn(secondPage, { subject: await signIn(page) });
  await setOffline(page, true);
  await addWithQuickAdd(page, 'Sam owes me 50 Friday');
  await expect(page.getByText('Offline · 1 change will sync later')).toBeVisible();

  await setOffline(page, false);

  await expect(secondPage.getByText('Sam', { exact: true })).toBeVisible();
});

test('a swipe on a card offers Resolve', async ({ page }) => {
  await signIn(page);
  await addWithQuickAdd(page, 'Sam owes me 50 Friday');

  await swipeCard(page, 'Waiting 0 days');
  await pressControl(page, 'Resolve');

  await expect(page.getByText('$50.00 is still open')).toBeVisible();
});
