import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import express from 'express';

const require = createRequire(import.meta.url);

const FONT_DIRECTORY = dirname(
  require.resolve('@fontsource/figtree/files/figtree-latin-400-normal.woff2'),
);
const FONT_WEIGHTS = [400, 700, 800];

/** Arabic, Urdu and Hindi text uses the system's fonts. */
const SUBSET_RANGES = { latin: 'U+20-FF,U+2013-2026,U+20AC', 'latin-ext': 'U+100-21B,U+20B9' };

export const serveFonts = express.static(FONT_DIRECTORY, {
  setHeaders: (response) => response.setHeader('Cache-Control', 'public, max-age=2592000'),
});

export function buildFontFaces(basePath: string): string {
  const rules = Object.entries(SUBSET_RANGES).flatMap(([subset, unicodeRange]) =>
    FONT_WEIGHTS.map(
      (weight) => `@font-face {
        font-family: Figtree; font-weight: ${weight}; font-display: swap;
        src: url(${basePath}/fonts/payback/figtree-${subset}-${weight}-normal.woff2);
        unicode-range: ${unicodeRange};
      }`,
    ),
  );
  return rules.join('');
}
