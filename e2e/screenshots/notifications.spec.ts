import { test } from '../support/fixtures';
import { signIn } from '../support/previewApp';
import { captureState, expectAccessible } from '../support/screenshots';

for (const permission of ['undetermined', 'denied'] as const) {
  test(`home with the notification permission ${permission}`, async ({ page }) => {
    await signIn(page, { account: 'demo' });
    await page.evaluate(
      (value) => preview.services.notifications.permission.setState(value),
      permission,
    );
    await captureState(page, `notifications-${permission}`);
    await expectAccessible(page);
  });
}
