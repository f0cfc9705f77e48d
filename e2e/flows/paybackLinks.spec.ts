import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { addItem } from '../support/items';
import { createLinkUrl, NEXT_WEEK, savePaymentMethods, sendReply } from '../support/paybackLinks';
import { getEffects, openRoute, pressControl, signIn } from '../support/previewApp';

const STREAM_TIMEOUT_MS = 10_000;

async function shareLink(page: Page, itemId: string) {
  await openRoute(page, `/items/${itemId}`);
  await pressControl(page, 'Payback link');
  await pressControl(page, 'Share link');
  const [sharedText] = await getEffects(page, 'share');
  return sharedText.split('\n').at(-1)!;
}

function getItem(page: Page, itemId: string) {
  return page.evaluate(
    (itemId) =>
      preview.session.state.getState().account!.store.state.getState().dataset.items.get(itemId),
    itemId,
  );
}

test.beforeEach(({ page }) => signIn(page));

test('a request for more time reaches the owner', async ({ page, secondPage }) => {
  const itemId = await addItem(page);
  await secondPage.goto(await shareLink(page, itemId));
  await pressControl(page, 'Close');

  await secondPage.getByText('Need more time').click();
  await secondPage.getByLabel('When can you do it by?').fill(NEXT_WEEK);
  await pressControl(secondPage, 'Send date');

  await expect(secondPage.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  await expect(page.getByText(/^Until .+ by payback link/)).toBeVisible({
    timeout: STREAM_TIMEOUT_MS,
  });
  expect(await getItem(page, itemId)).toMatchObject({
    promisedDate: NEXT_WEEK,
    events: [{ type: 'link_more_time' }],
  });
});

test('Done works without JavaScript, and confirming closes the link', async ({ page, browser }) => {
  const url = await createLinkUrl(page, await addItem(page));
  const paybackPage = await browser.newPage({ javaScriptEnabled: false });
  await paybackPage.goto(url);

  await pressControl(paybackPage, 'Done');
  await pressControl(page, 'Confirm');

  await expect.poll(async () => (await paybackPage.goto(url))!.status()).toBe(404);
  await paybackPage.close();
});

test('markup in a title and a reply stays text', async ({ page, secondPage }) => {
  const title = '<img src=x onerror=alert(1)>';
  const message = '<b>Soon</b> & <script>alert(1)</script>';
  await secondPage.goto(await createLinkUrl(page, await addItem(page, { title })));
  await expect(secondPage.getByRole('heading')).toHaveText(title);

  await sendReply(secondPage, message);

  await expect(page.getByText(`“${message}”`)).toBeVisible();
});

test('the switch adds payment details that can be copied', async ({ page, secondPage }) => {
  await savePaymentMethods(page);
  const url = await shareLink(page, await addItem(page));
  await secondPage.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const copyButton = secondPage.getByRole('button', { name: 'Copy' }).first();

  await page.getByRole('switch', { name: 'Show how to pay' }).click();
  await expect.poll(() => secondPage.goto(url).then(() => copyButton.isVisible())).toBe(true);
  await copyButton.click();

  await expect
    .poll(() => secondPage.evaluate(() => navigator.clipboard.readText()))
    .toBe('paypal.me/aishakhan');
});

test('the page requests nothing from another origin', async ({ page, secondPage }) => {
  await savePaymentMethods(page);
  const url = await createLinkUrl(page, await addItem(page), true);
  const origins = new Set<string>();
  secondPage.on('request', (request) => origins.add(new URL(request.url()).origin));

  await secondPage.goto(url, { waitUntil: 'networkidle' });

  expect([...origins]).toEqual([new URL(url).origin]);
});
