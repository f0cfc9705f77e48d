import pg from 'pg';
import { addDays } from '@iou/core';
import type { Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { addItem } from '../support/items';
import { createLinkUrl, NEXT_WEEK, savePaymentMethods, sendReply } from '../support/paybackLinks';
import { openRoute, pressControl, setOffline, signIn } from '../support/previewApp';
import { captureScreen, captureState, expectAccessible, VARIANTS } from '../support/screenshots';

async function captureAccessibleScreen(page: Page, name: string) {
  await captureScreen(page, name);
  await expectAccessible(page);
}

function postResponse(page: Page, url: string, data: object) {
  return page.request.post(`${url}/respond`, { data, failOnStatusCode: true });
}

for (const { name, locale, use } of VARIANTS) {
  test.describe(name, () => {
    test.use(use);

    test('payback link', async ({ page }) => {
      await signIn(page, { locale });
      await savePaymentMethods(page);
      const itemId = await addItem(page);
      const url = await createLinkUrl(page, itemId, true);
      const delayedItemId = await addItem(page, {
        personName: 'Priya Nair',
        title: 'Train fare',
        promisedDate: addDays(NEXT_WEEK, -5),
      });
      const delayedUrl = await createLinkUrl(page, delayedItemId);
      await postResponse(page, url, { action: 'done' });
      await postResponse(page, delayedUrl, { action: 'more_time', date: NEXT_WEEK });
      await postResponse(page, delayedUrl, { action: 'reply', message: 'Payday is next week!' });
      await page.getByText('Payday is next week!').waitFor();
      await captureAccessibleScreen(page, `link-responses-${name}`);

      await openRoute(page, `/items/${itemId}/payback-link`);
      await page.getByText(url).waitFor();
      await captureAccessibleScreen(page, `payback-link-${name}`);

      await page.goto(url);
      await captureAccessibleScreen(page, `payback-page-${name}`);
    });
  });
}

test('payback link states', async ({ page }) => {
  await signIn(page);
  const title = 'Deposit for the lakeside cabin that we booked for the long weekend in September';
  const itemId = await addItem(page, { title, amountMinorUnits: 9_876_543_210_99 });
  await createLinkUrl(page, itemId);
  await setOffline(page, true);
  await openRoute(page, `/items/${itemId}/payback-link`);
  await captureState(page, 'payback-link-offline');
  await expectAccessible(page);

  await setOffline(page, false);
  await page.getByText('Share link').waitFor();
  await captureAccessibleScreen(page, 'payback-link-extreme');

  await pressControl(page, 'Turn off link');
  await pressControl(page, 'Turn off');
  await captureState(page, 'payback-link-revoked');
  await expectAccessible(page);

  await pressControl(page, 'Close');
  await openRoute(page, `/items/${itemId}/payback-link`);
  await captureState(page, 'payback-link-closed');
});

test('payback page states', async ({ page }) => {
  await signIn(page);
  const url = await createLinkUrl(page, await addItem(page));
  await page.goto(url);
  await sendReply(page, ' ');
  await captureAccessibleScreen(page, 'payback-page-invalid');

  await pressControl(page, 'Done');
  await captureAccessibleScreen(page, 'payback-page-thanks');

  await Promise.all(Array.from({ length: 19 }, () => postResponse(page, url, { action: 'done' })));
  await page.goto(url);
  await sendReply(page, 'I sent it this morning.');
  await captureAccessibleScreen(page, 'payback-page-daily-limit');

  await page.goto(`${url}x`);
  await captureAccessibleScreen(page, 'payback-page-closed');
});

test('payback page after a server error', async ({ page }) => {
  await signIn(page);
  const itemId = await addItem(page);
  const url = await createLinkUrl(page, itemId);
  const database = new pg.Pool({ connectionString: process.env.E2E_DATABASE_URL });
  await database.query("update items set currency = 'ZZZ' where id = $1", [itemId]);
  await database.end();

  await page.goto(url);
  await captureAccessibleScreen(page, 'payback-page-server-error');
});
