import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
