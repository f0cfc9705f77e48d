import { expect, test } from '../support/fixtures';
import { addPhoto, openNewItem } from '../support/photos';
import { openRoute, pressControl, setOffline, signIn } from '../support/previewApp';

test('a photo added offline reaches a second device', async ({ page, secondPage }) => {
  const subject = await signIn(page, { account: 'pro' });
  await setOffline(page, true);
  const itemId = await openNewItem(page);
  await addPhoto(page);

  await setOffline(page, false);
  await signIn(secondPage, { subject });
  await openRoute(secondPage, `/items/${itemId}`);
  await pressControl(secondPage, 'Photo 1');

  await expect(secondPage.getByAltText('Photo 1 of 1')).toHaveJSProperty('naturalWidth', 240);
});

test('a swipe in the viewer shows the next photo', async ({ page }) => {
  await signIn(page, { account: 'pro' });
  await openNewItem(page);
  await addPhoto(page);
  await addPhoto(page);
  await pressControl(page, 'Photo 1');
  await page.getByAltText('Photo 1 of 2').waitFor();

  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(80, 400, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});
