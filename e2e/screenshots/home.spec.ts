import { test } from '../support/fixtures';
import { addItem, EXTREME_DRAFT, swipeCard } from '../support/items';
import {
  allowNotifications,
  openPreview,
  openRoute,
  pressControl,
  setOffline,
  signIn,
} from '../support/previewApp';
import { captureScreen, captureState, expectAccessible, VARIANTS } from '../support/screenshots';

for (const { name, locale, use } of VARIANTS) {
  test.describe(name, () => {
    test.use(use);

    test('Sign-in and Home', async ({ page }) => {
      await openPreview(page);
      await page.getByRole('button').first().waitFor();
      await captureScreen(page, `sign-in-${name}`);
      await expectAccessible(page);
      await setOffline(page, true);
      await captureScreen(page, `sign-in-offline-${name}`);
      await setOffline(page, false);
      await signIn(page, { account: 'demo', locale });
      await allowNotifications(page);
      await captureScreen(page, `home-${name}`);
      await expectAccessible(page);
    });
  });
}

test('Home without items, then offline', async ({ page }) => {
  await signIn(page);
  await captureState(page, 'home-empty');
  await expectAccessible(page);
  await allowNotifications(page);
  await setOffline(page, true);
  await addItem(page);
  await pressControl(page, 'Due today', 'radio');
  await captureState(page, 'home-offline-empty-filter');
});

test('Home with a swiped card, and the workspace switcher', async ({ page }) => {
  await signIn(page, { account: 'demo' });
  await allowNotifications(page);
  await swipeCard(page, 'Camera and 35 mm lens');
  await captureScreen(page, 'home-swiped');
  await pressControl(page, 'Workspace: All');
  await captureScreen(page, 'home-workspace-switcher');
  await expectAccessible(page);
});

test('Search and Resolved', async ({ page }) => {
  await signIn(page, { account: 'demo' });
  await openRoute(page, '/resolved');
  await captureScreen(page, 'resolved');
  await openRoute(page, '/search');
  await captureState(page, 'search-empty');
  await page.getByRole('textbox').fill('sam');
  await captureScreen(page, 'search-results');
  await expectAccessible(page);
  await page.getByRole('textbox').fill('xyz');
  await captureState(page, 'search-no-matches');
});

test('Unknown link', async ({ page }) => {
  await signIn(page);
  await openRoute(page, '/unknown');
  await captureState(page, 'not-found');
});

test('Home with extreme content', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 760 });
  await signIn(page);
  await allowNotifications(page);
  await addItem(page, EXTREME_DRAFT);
  await addItem(page, { ...EXTREME_DRAFT, direction: 'payable', personName: '' });
  await captureScreen(page, 'home-extreme');
});

test('Recovery after a render error', async ({ page, consoleProblems }) => {
  await signIn(page);
  await page.evaluate(() =>
    preview.session.state.getState().account.store.state.setState({ rejections: null }),
  );
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'recovery');
  // The error is logged on purpose.
  consoleProblems.length = 0;
});

test('Sign-in after the session expired', async ({ page }) => {
  await signIn(page);
  await page.evaluate(() =>
    preview.session.state.getState().account.api.request('DELETE', '/auth/session'),
  );
  await page.getByText('Please sign in again').waitFor();
  await captureScreen(page, 'sign-in-expired');
});
