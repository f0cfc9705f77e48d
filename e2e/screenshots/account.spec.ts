import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { test } from '../support/fixtures';
import {
  commitMutations,
  findItemId,
  openPreview,
  openRoute,
  pressControl,
  setOffline,
  signIn,
} from '../support/previewApp';
import { captureScreen, captureState, expectAccessible, VARIANTS } from '../support/screenshots';

async function captureRoute(page: Page, path: string, name: string) {
  await openRoute(page, path);
  await captureScreen(page, name);
  await expectAccessible(page);
}

for (const { name, locale, use } of VARIANTS) {
  test.describe(name, () => {
    test.use(use);

    test('settings, workspaces and payment methods', async ({ page }) => {
      await signIn(page, { account: 'demo', locale });
      await captureRoute(page, '/settings', `settings-${name}`);
      await captureRoute(page, '/workspaces', `workspaces-${name}`);
      await captureRoute(page, '/settings/payment-methods', `payment-methods-${name}`);
    });
  });
}

test('settings of a free account', async ({ page }) => {
  await signIn(page);
  await captureRoute(page, '/settings', 'settings-free');
  await pressControl(page, /^Language/);
  await captureScreen(page, 'settings-language');
  await pressControl(page, 'Close');
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
  await captureState(page, 'settings-end');
  await openRoute(page, '/workspaces');
  await captureState(page, 'workspaces-locked');
  await expectAccessible(page);
  await captureRoute(page, '/settings/name', 'settings-name');
});

test('invalid payment methods', async ({ page }) => {
  await signIn(page);
  await openRoute(page, '/settings/payment-methods');
  await page.getByLabel('PayPal.Me').fill('aisha@example.com');
  await page.getByLabel('Venmo').fill('https://venmo.com/u/Aisha-Khan');
  await pressControl(page, 'Save');
  await captureState(page, 'payment-methods-invalid');
});

test('workspace actions with a long name', async ({ page }) => {
  await signIn(page, { account: 'pro' });
  await openRoute(page, '/workspaces');
  await pressControl(page, 'New workspace');
  await pressControl(page, 'Save');
  await captureState(page, 'workspaces-new-invalid');
  await page.getByLabel('Name').fill('Wolfeschlegelsteinhausen Bergerdorff & Co');
  await pressControl(page, 'Save');
  await pressControl(page, /^Wolfe/);
  await captureState(page, 'workspaces-actions');
  await expectAccessible(page);
});

test('sync states and account deletion', async ({ page, secondPage }) => {
  const subject = await signIn(page, { account: 'demo' });
  await signIn(secondPage, { subject });
  await captureRoute(page, '/settings/sync', 'settings-sync');

  await setOffline(page, true);
  const itemId = await findItemId(page, 'Cancelled flight');
  const payment = {
    id: randomUUID(),
    itemId,
    amountMinorUnits: 40_00,
    currency: 'USD',
    note: null,
    voidedAt: null,
    paidAt: '2027-01-10',
    source: 'owner',
  };
  await commitMutations(page, [{ type: 'putPayment', payment }]);
  await captureState(page, 'settings-sync-offline');

  const fields = { amountMinorUnits: 100_00, currency: 'EUR' };
  await commitMutations(secondPage, [
    { type: 'updateItem', itemId, fields, updatedAt: Date.now() },
  ]);
  await secondPage.evaluate(() => preview.session.state.getState().account!.sync.syncNow());
  await setOffline(page, false);
  await page.getByText('Changes that weren’t saved').waitFor();
  await captureState(page, 'settings-sync-rejected');

  await openRoute(page, '/settings/delete-account');
  await captureState(page, 'settings-delete-account');
  await expectAccessible(page);
});

test('email sign-in', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'Use email instead');
  await captureScreen(page, 'sign-in-email');
  await page.getByRole('textbox', { name: 'Email' }).fill('aisha@example.com');
  await pressControl(page, 'Send code');
  await page.getByLabel('Six-digit code').fill('482');
  await captureScreen(page, 'sign-in-code');
  await expectAccessible(page);
  await page.getByLabel('Six-digit code').fill('482913');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-code-incorrect');
});
