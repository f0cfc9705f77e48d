import { expect, test } from '../support/fixtures';
import { press, signIn } from '../support/previewApp';

test.use({ viewport: { width: 1200, height: 844 } });

test('saves an item from a screenshot shared through the development panel', async ({ page }) => {
  await signIn(page, { account: 'pro' });

  await press(page, 'Share image: chat');
  await press(page, 'Use this message');
  await press(page, 'Save');

  await expect(page.getByRole('button', { name: /^Sam Rivera \$60\.00: 0 days$/ })).toBeVisible();
});
