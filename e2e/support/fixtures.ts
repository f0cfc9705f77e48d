import { test as base, expect, type Page } from '@playwright/test';

/** The browser logs every failed request, which offline and error states cause on purpose. */
const EXPECTED_MESSAGE = /Failed to load resource/;

export const test = base.extend<{ fontScale: number; consoleProblems: string[]; secondPage: Page }>(
  {
    /** The system's text size, as a multiple of the default. */
    fontScale: [1, { option: true }],
    async page({ page, fontScale }, provide) {
      if (fontScale !== 1) {
        await page.addInitScript(
          (state) => localStorage.setItem('development/device', JSON.stringify({ state })),
          { fontScale },
        );
      }
      await provide(page);
    },
    /** Fails every test that causes a console error or warning. */
    consoleProblems: [
      async ({ page }, provide) => {
        const problems: string[] = [];
        page.on('pageerror', (error) => problems.push(String(error.stack)));
        page.on('console', (message) => {
          const isProblem = ['error', 'warning'].includes(message.type());
          if (isProblem && !EXPECTED_MESSAGE.test(message.text())) problems.push(message.text());
        });
        await provide(problems);
        expect(problems).toEqual([]);
      },
      { auto: true },
    ],
    /** A page in a browser context of its own: a second device, or the counterparty's browser. */
    async secondPage({ browser }, provide) {
      const context = await browser.newContext();
      await provide(await context.newPage());
      await context.close();
    },
  },
);

export { expect };
