import { expect, test } from '../support/fixtures';
import { openRoute, signIn } from '../support/previewApp';

test('the chart runs from right to left in Arabic', async ({ page }) => {
  await signIn(page, { account: 'demo', locale: 'ar' });
  await openRoute(page, '/insights');

  const bars = page.getByRole('radiogroup').last().getByRole('radio');
  await expect(bars).toHaveCount(6);
  const oldestBar = await bars.first().boundingBox();
  const latestBar = await bars.last().boundingBox();

  expect(oldestBar!.x).toBeGreaterThan(latestBar!.x);
});
