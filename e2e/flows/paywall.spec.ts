import { expect, test } from '../support/fixtures';
import { addItem } from '../support/items';
import { findItemId, openRoute, pressControl, signIn } from '../support/previewApp';

test('a purchase at the free limit saves the 11th item', async ({ page }) => {
  await signIn(page);
  for (let index = 0; index < 10; index += 1) await addItem(page);
  await openRoute(page, '/quick-add');
  await page.getByLabel('What are you waiting on?').fill('Zara borrowed my Camera');
  await pressControl(page, 'Save');
  await expect(page.getByText('You’re tracking 10. Go unlimited.')).toBeVisible();

  await pressControl(page, 'Continue');

  await expect(page.getByLabel('What are you waiting on?')).toBeHidden();
  expect(await findItemId(page, 'Camera')).toBeDefined();
});
