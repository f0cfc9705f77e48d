import type { Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { openRoute, pressControl, setOffline, signIn } from '../support/previewApp';
import { captureScreen, captureState, expectAccessible, VARIANTS } from '../support/screenshots';

function setStoreBehavior(page: Page, behavior: string) {
  return page.evaluate(
    (behavior) => preview.services.billing.state.setState({ behavior }),
    behavior,
  );
}

for (const { name, locale, use } of VARIANTS) {
  test.describe(name, () => {
    test.use(use);

    test('paywall', async ({ page }) => {
      await signIn(page, { locale });
      await openRoute(page, '/paywall?feature=attachments');
      await captureScreen(page, `paywall-${name}`);
      await expectAccessible(page);
    });
  });
}

test('paywall outcomes', async ({ page }) => {
  await signIn(page);
  await openRoute(page, '/paywall');
  for (const behavior of ['refuse', 'cancel', 'defer']) {
    await setStoreBehavior(page, behavior);
    await pressControl(page, 'Continue');
    await captureState(page, `paywall-outcome-${behavior}`);
  }
});

test('paywall without prices', async ({ page }) => {
  await signIn(page);
  await setStoreBehavior(page, 'unavailable');
  await openRoute(page, '/paywall?feature=insights');
  await captureState(page, 'paywall-unavailable');
  await setOffline(page, true);
  await captureState(page, 'paywall-offline');
});

test('paywall of a subscriber', async ({ page }) => {
  await signIn(page);
  await openRoute(page, '/paywall');
  await pressControl(page, 'Continue');
  await page.waitForURL((url) => url.pathname === '/');
  await openRoute(page, '/paywall');
  await captureState(page, 'paywall-subscribed');
  await expectAccessible(page);
});
