import { test } from '../support/fixtures';
import { openPreview, signIn } from '../support/previewApp';
import { captureScreen } from '../support/screenshots';

test('home', async ({ page }) => {
  await openPreview(page);
  await page.getByText('Stop keeping').waitFor();
  await captureScreen(page, 'sign-in');
  await signIn(page, { account: 'demo' });
  await captureScreen(page, 'home');
});
