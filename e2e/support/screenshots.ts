import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const LAYOUT_DELAY_MS = 400;

/** The browser settings and app language in which the main screens are captured. */
export const VARIANTS = [
  { name: 'light', locale: 'en', use: {} },
  { name: 'dark', locale: 'en', use: { colorScheme: 'dark' } },
  { name: 'narrow', locale: 'en', use: { viewport: { width: 320, height: 640 } } },
  { name: 'ar', locale: 'ar', use: { locale: 'ar-SA' } },
  { name: 'ur', locale: 'ur', use: { locale: 'ur-PK' } },
  { name: 'hi', locale: 'hi', use: { locale: 'hi-IN' } },
  { name: 'es', locale: 'es', use: { locale: 'es-MX' } },
] as const;

/** Writes `screenshots/<name>.png`. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${name}.png`, animations: 'disabled' });
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect(seriousViolations).toEqual([]);
}
