import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { setFontScale, setLocale } from './previewApp';

const LAYOUT_DELAY_MS = 400;
const NARROW_VIEWPORT = { width: 320, height: 640 };

/** The browser settings and app language in which the main screens are captured. */
export const VARIANTS = [
  { name: 'light', locale: 'en', use: {} },
  { name: 'dark', locale: 'en', use: { colorScheme: 'dark' } },
  { name: 'narrow', locale: 'en', use: { viewport: NARROW_VIEWPORT } },
  { name: 'large', locale: 'en', use: { fontScale: 2 } },
  { name: 'ar', locale: 'ar', use: { locale: 'ar-SA' } },
  { name: 'ur', locale: 'ur', use: { locale: 'ur-PK' } },
  { name: 'hi', locale: 'hi', use: { locale: 'hi-IN' } },
  { name: 'es', locale: 'es', use: { locale: 'es-MX' } },
] as const;

/** Writes `screenshots/<name>.png`, after scrolling to `target`. */
export async function captureScreen(page: Page, name: string, target?: Locator) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await target?.scrollIntoViewIfNeeded();
  await page.screenshot({ path: `screenshots/${name}.png`, animations: 'disabled' });
}

/** Captures a signed-in English screen as it is, with large text, and narrow in Spanish and Arabic. */
export async function captureState(page: Page, name: string, target?: Locator) {
  const viewport = page.viewportSize()!;
  await captureScreen(page, name, target);

  await setFontScale(page, 2);
  await captureScreen(page, `${name}-large`, target);
  await setFontScale(page, 1);

  await page.setViewportSize(NARROW_VIEWPORT);
  for (const locale of ['es', 'ar']) {
    await setLocale(page, locale);
    await captureScreen(page, `${name}-narrow-${locale}`, target);
  }
  await setLocale(page, 'en');
  await page.setViewportSize(viewport);
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect(seriousViolations).toEqual([]);
}
