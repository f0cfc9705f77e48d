import { expect, test } from '../support/fixtures';
import { openRoute, pressControl, signIn } from '../support/previewApp';

test('switching to Arabic mirrors the layout', async ({ page }) => {
  await signIn(page);
  await pressControl(page, 'Settings', 'tab');
  const getTabOffset = async () => (await page.getByRole('tab').first().boundingBox())!.x;
  const centerOffset = page.viewportSize()!.width / 2;
  expect(await getTabOffset()).toBeLessThan(centerOffset);

  await pressControl(page, /^Language/);
  await pressControl(page, 'العربية', 'radio');

  await expect.poll(getTabOffset).toBeGreaterThan(centerOffset);
});

test('deleting the account signs out the other device', async ({ page, secondPage }) => {
  const subject = await signIn(page, { account: 'demo' });
  await signIn(secondPage, { subject });
  await openRoute(page, '/settings/delete-account');

  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete');

  await expect(page.getByText('Account deleted')).toBeVisible();
  await expect(secondPage.getByRole('button', { name: 'Use email instead' })).toBeVisible();
});
