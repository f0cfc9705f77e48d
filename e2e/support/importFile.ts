import type { Page } from '@playwright/test';

/** Chooses a file on the Import screen. The button's label holds "CSV" in every language. */
export async function chooseImportFile(page: Page, name: string, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /CSV/ }).click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
}
