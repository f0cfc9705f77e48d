import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { chooseImportFile } from '../support/importFile';
import { getEffects, pressControl, signIn } from '../support/previewApp';

const STREAM_TIMEOUT_MS = 10_000;

const INVOICE_LINES = [
  'Invoices;;;',
  'Client;Project;Amount;Invoice date',
  'Atlas Books;Cover design;1.200,00;15/09/2025',
  'Atlas Books;Typesetting;450,00;02/10/2025',
  'atlas books;Proofreading;350,00;20/10/2025',
  'Pine Café;Menu;150,00;21/10/2025',
  'Total;;2.150,00;',
];

async function openSetting(page: Page, name: RegExp) {
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, name);
}

test("a freelancer's week, from a spreadsheet to an export", async ({ page, secondPage }) => {
  test.slow();
  await signIn(page, { account: 'pro' });

  await test.step('set up a workspace and payment details', async () => {
    await openSetting(page, /^Workspaces/);
    await pressControl(page, 'New workspace');
    await page.getByPlaceholder('Client or project').fill('Studio');
    await page.keyboard.press('Enter');
    await expect(page.getByText('Workspace created')).toBeVisible();
    await pressControl(page, 'Back');
    await openSetting(page, /^How to pay/);
    await page.getByRole('textbox', { name: 'PayPal.Me' }).fill('aishakhan');
    await pressControl(page, 'Save');
  });

  await test.step('import a spreadsheet', async () => {
    await openSetting(page, /^Import/);
    await chooseImportFile(page, 'invoices.csv', INVOICE_LINES);
    await pressControl(page, /^Workspace ?Personal/);
    await pressControl(page, 'Studio', 'radio');
    await pressControl(page, 'Import 4 items');
  });

  await test.step('see the total per client', async () => {
    await pressControl(page, 'See totals per person');
    await pressControl(page, /Atlas Books.*3 open.*\$2,000\.00/i);
  });

  await test.step('send one nudge for three invoices', async () => {
    await pressControl(page, /^Cover design/);
    await pressControl(page, 'Payback link');
    await page.getByRole('switch', { name: 'Show how to pay' }).click();
    await pressControl(page, 'Close');
    await pressControl(page, 'Back');
    await pressControl(page, 'Nudge about 3 items');
    await pressControl(page, 'Send via…');
    await expect(page.getByText('Nudge logged')).toBeVisible();
  });

  await test.step('get an answer through a link with payment details', async () => {
    const [message] = await getEffects(page, 'share');
    const urls = message.match(/http\S+/g)!;
    expect(urls).toHaveLength(3);
    await secondPage.goto(urls[0]);
    await expect(secondPage.getByRole('link', { name: 'Pay', exact: true })).toHaveAttribute(
      'href',
      'https://paypal.me/aishakhan/1200USD',
    );

    await secondPage.getByText('Reply', { exact: true }).click();
    await secondPage.getByLabel('Your message').fill('Sending 1,400 today');
    await pressControl(secondPage, 'Send reply');

    await pressControl(page, /^Cover design/);
    await expect(page.getByText('Sending 1,400 today').last()).toBeVisible({
      timeout: STREAM_TIMEOUT_MS,
    });
    await pressControl(page, 'Back');
  });

  await test.step('log one payment across two invoices', async () => {
    await pressControl(page, 'Add payment');
    await page.getByRole('textbox', { name: 'Amount' }).fill('1400');
    await expect(page.getByText('$250.00 left')).toBeVisible();
    await pressControl(page, 'Save payment');
    await expect(page.getByRole('button', { name: 'Nudge about 2 items' })).toBeVisible();
    await pressControl(page, 'Back');
  });

  await test.step('export the workspace', async () => {
    await openSetting(page, /^Workspaces/);
    await pressControl(page, /Studio/);
    await pressControl(page, /^Export CSV/);

    const [file] = await getEffects(page, 'file');
    expect(file.split('\r\n').slice(1)).toEqual([
      'Cover design,Atlas Books,1200.00,USD,0.00,resolved,2025-09-15,receivable,money,',
      'Typesetting,Atlas Books,450.00,USD,250.00,waiting,2025-10-02,receivable,money,',
      'Proofreading,atlas books,350.00,USD,350.00,waiting,2025-10-20,receivable,money,',
      'Menu,Pine Café,150.00,USD,150.00,waiting,2025-10-21,receivable,money,',
    ]);
  });
});
