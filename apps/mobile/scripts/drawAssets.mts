// Redraws every PNG in assets/. Usage: CHROMIUM_PATH=<executable> npx tsx scripts/drawAssets.mts
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { APP_DIRECTORY } from './runExpo.mjs';

const WHITE = '#FFFFFF';
const GREEN = '#0B6B4F';
const MINT = '#63D6A7';
const AMBER = '#F2BC62';

/** Scales a 24-unit drawing to `scale` of the 100-unit canvas, centered. */
function centerGlyph(glyph: string, color: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${(100 * scale) / 24}) translate(-12 -12)"
    fill="none" stroke="${color}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"
    >${glyph}</g>`;
}

function drawHourglass(frameColor: string, sandColor: string, scale: number): string {
  const glyph = `
    <path d="M5 2h14M5 22h14"/>
    <path d="M7 2v3.4c0 3.4 3.8 4.6 3.8 6.6S7 15.2 7 18.6V22"/>
    <path d="M17 2v3.4c0 3.4-3.8 4.6-3.8 6.6s3.8 3.2 3.8 6.6V22"/>
    <g fill="${sandColor}" stroke="${sandColor}" stroke-width="0.6">
      <path d="M9.4 6h5.2c-.3 1.3-1.6 2.1-2.6 3.3-1-1.2-2.3-2-2.6-3.3z"/>
      <path d="M9.2 19.9v-.7l2.8-2.3 2.8 2.3v.7z"/>
    </g>`;
  return centerGlyph(glyph, frameColor, scale);
}

function drawBackground(topColor: string, bottomColor: string): string {
  return `<linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient><rect width="100" height="100" fill="url(#background)"/>`;
}

function drawBar(x: number, y: number, width: number, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="7" rx="3.5" fill="${color}"/>`;
}

/** Widget previews have no words, so they suit every language. */
function drawWidgetCard(width: number, content: string): string {
  return `<rect width="${width}" height="100" rx="13" fill="${WHITE}"/>
    ${drawBar(10, 12, 50, '#A0ADA6')}${content}`;
}

const smallWidgetContent = `${drawBar(10, 82, 54, '#E2E0D8')}
  <text x="9" y="73" font-family="sans-serif" font-size="40" font-weight="800" fill="#B3261E">23</text>`;
const mediumWidgetContent = ['#B3261E', '#8F5400', '#14201B']
  .map((color, index) => {
    const y = 35 + 22 * index;
    return (
      drawBar(10, y, 34, '#14201B') + drawBar(49, y, 44, '#E2E0D8') + drawBar(158, y, 32, color)
    );
  })
  .join('');

const ASSETS = [
  {
    name: 'icon',
    height: 1024,
    svg: drawBackground('#12835F', '#08553E') + drawHourglass(WHITE, AMBER, 0.64),
  },
  { name: 'icon-dark', height: 1024, svg: drawHourglass(MINT, AMBER, 0.64) },
  {
    name: 'icon-tinted',
    height: 1024,
    svg: drawBackground('#000', '#000') + drawHourglass(WHITE, '#AAA', 0.64),
  },
  { name: 'adaptive-icon', height: 1024, svg: drawHourglass(WHITE, AMBER, 0.44) },
  { name: 'monochrome-icon', height: 1024, svg: drawHourglass(WHITE, WHITE, 0.44) },
  { name: 'notification-icon', height: 96, svg: drawHourglass(WHITE, WHITE, 0.95) },
  {
    name: 'shortcut-add',
    height: 432,
    svg: centerGlyph('<path d="M5 12h14M12 5v14"/>', WHITE, 0.5),
  },
  { name: 'splash', height: 1024, svg: drawHourglass(GREEN, AMBER, 0.7) },
  { name: 'splash-dark', height: 1024, svg: drawHourglass(MINT, AMBER, 0.7) },
  { name: 'widget-preview-small', height: 400, svg: drawWidgetCard(100, smallWidgetContent) },
  {
    name: 'widget-preview-medium',
    height: 400,
    aspectRatio: 2,
    svg: drawWidgetCard(200, mediumWidgetContent),
  },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const { name, height, aspectRatio = 1, svg } of ASSETS) {
  const page = await browser.newPage({ viewport: { width: height * aspectRatio, height } });
  await page.setContent(
    `<svg viewBox="0 0 ${100 * aspectRatio} 100" style="position: fixed; inset: 0">${svg}</svg>`,
  );
  await page.screenshot({ path: join(APP_DIRECTORY, `assets/${name}.png`), omitBackground: true });
}
await browser.close();
