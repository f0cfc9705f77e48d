import { test } from '../support/fixtures';
import { addPhoto, openNewItem } from '../support/photos';
import { pressControl, setLocale, setOffline, signIn } from '../support/previewApp';
import { captureScreen, captureState, expectAccessible, VARIANTS } from '../support/screenshots';

for (const { name, locale, use } of VARIANTS) {
  test.describe(name, () => {
    test.use(use);

    test('photo viewer', async ({ page }) => {
      await signIn(page, { account: 'pro' });
      await openNewItem(page);
      await addPhoto(page);
      await addPhoto(page);
      await pressControl(page, 'Photo 2');
      await setLocale(page, locale);
      await captureScreen(page, `photo-viewer-${name}`);
      await expectAccessible(page);
    });
  });
}

test('attachment states', async ({ page }) => {
  await signIn(page, { account: 'pro' });
  await openNewItem(page);
  await addPhoto(page);
  await page.getByRole('button', { name: 'Photo 1', exact: true }).waitFor();

  await setOffline(page, true);
  await addPhoto(page);
  const uploadNotice = page.locator('[aria-live]:visible').last();
  await captureState(page, 'attachments-offline', uploadNotice);

  const error = { code: 'storage_full', message: '' };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/attachments/*', (route) =>
    route.fulfill({ status: 507, headers, json: { error } }),
  );
  await setOffline(page, false);
  await page.getByText('out of space').waitFor();
  await captureState(page, 'attachments-failed', uploadNotice);
  await expectAccessible(page);

  await page.evaluate(() =>
    preview.services.imagePicker.state.setState({ outcome: 'permission_denied' }),
  );
  await pressControl(page, 'Add photo');
  await pressControl(page, 'Take a photo');
  await captureState(page, 'attachments-permission');
});

test('attachments of a free user', async ({ page }) => {
  await signIn(page);
  await openNewItem(page);
  await page.getByText('Add photo').scrollIntoViewIfNeeded();
  await captureState(page, 'attachments-locked');
});
