import { test } from '../support/fixtures';
import { openRoute, pressControl, signIn } from '../support/previewApp';
import { captureScreen, captureState, expectAccessible, VARIANTS } from '../support/screenshots';

const shareContent = (page, content) =>
  page.evaluate((content) => preview.services.shareInbox.receiveContent(content), content);
/** The development panel is hidden at a phone's width, so its button cannot take a real click. */
const shareImage = (page, sampleName) =>
  page.getByText(`Share image: ${sampleName}`, { exact: true }).dispatchEvent('click');

for (const { name, locale, use } of VARIANTS) {
  test.describe(name, () => {
    test.use(use);

    test('share import', async ({ page }) => {
      await signIn(page, { account: 'pro', locale });
      await openRoute(page, '/share-import');
      await captureScreen(page, `share-import-start-${name}`);
      await shareImage(page, 'chat');
      await page.getByRole('radio', { name: /\$60/ }).waitFor();
      await captureScreen(page, `share-import-messages-${name}`);
      await expectAccessible(page);
    });
  });
}

test('share import states', async ({ page }) => {
  await signIn(page, { account: 'pro' });
  await shareImage(page, 'landscape');
  await captureScreen(page, 'share-import-reading');
  await page.getByText('No message found').waitFor();
  await captureState(page, 'share-import-nothing-found');
  await shareImage(page, 'arabicChat');
  await page.getByText('Couldn’t read these messages').waitFor();
  await captureState(page, 'share-import-unsupported-script');
});

test('share import, locked', async ({ page }) => {
  await signIn(page, { account: 'free' });
  await shareImage(page, 'chat');
  await captureState(page, 'share-import-locked');
  await expectAccessible(page);
});

test('share import, long messages', async ({ page }) => {
  const sender = 'Maximiliana Featherstonehaugh-Cholmondeley of Northwind Air Customer Relations';
  const text = [
    `[1/13/27, 9:40] ${sender}: We will refund $1,250,000,000.00 on Friday. ${'Sorry. '.repeat(60)}`,
    '[1/13/27, 9:41] عمر صالح: كتابك عندي وبرجعه لك يوم الاثنين',
  ].join('\n');
  await signIn(page);
  await shareContent(page, { type: 'text', text });
  await captureScreen(page, 'share-import-long-messages');
});

for (const failure of [null, 'no_speech', 'permission_denied', 'unavailable']) {
  test(`dictation, ${failure ?? 'listening'}`, async ({ page }) => {
    await signIn(page);
    await page.evaluate(
      (failure) => preview.services.speechRecognizer.state.setState({ failure }),
      failure,
    );
    await openRoute(page, '/quick-add');
    await pressControl(page, 'Dictate');
    await captureState(page, `dictation-${failure ?? 'listening'}`);
    await expectAccessible(page);
  });
}
