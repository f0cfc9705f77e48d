import { expect, test } from '../support/fixtures';
import { pressControl, signIn } from '../support/previewApp';

test.use({ viewport: { width: 1200, height: 844 } });

test('saves an item from a screenshot shared through the development panel', async ({ page }) => {
  await signIn(page, { account: 'pro' });

  await pressControl(page, 'Share image: chat');
  await pressControl(page, 'Use this message');
  await pressControl(page, 'Save');

  await expect(page.getByRole('button', { name: /^Sam Rivera \$60\.00: 0 days$/ })).toBeVisible();
});
