import type { Locale } from '@iou/core';
import type { TextStyle } from 'react-native';
import { FONT_FAMILIES, type FontWeight, type Script } from './fonts';

interface VariantMetrics {
  fontSize: number;
  weight: FontWeight;
  /** Applies to Latin text only, because letter spacing breaks joined scripts. */
  letterSpacing?: number;
}

const VARIANTS = {
  display: { fontSize: 44, weight: 800, letterSpacing: -1.2 },
  title: { fontSize: 30, weight: 800, letterSpacing: -0.6 },
  heading: { fontSize: 22, weight: 800, letterSpacing: -0.3 },
  prompt: { fontSize: 24, weight: 400 },
  strong: { fontSize: 17, weight: 700 },
  body: { fontSize: 16, weight: 400 },
  label: { fontSize: 15, weight: 600 },
  secondary: { fontSize: 15, weight: 400 },
  caption: { fontSize: 13, weight: 500 },
  tab: { fontSize: 11, weight: 600 },
} satisfies Record<string, VariantMetrics>;
export type TextVariant = keyof typeof VARIANTS;

/** Large text is legible already, and doubling it would push out the content. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.6,
  prompt: 1.4,
  tab: 1.3,
};

const SCRIPTS: Record<Locale, Script> = {
  en: 'latin',
  es: 'latin',
  hi: 'devanagari',
  ur: 'arabic',
  ar: 'arabic',
};

/** Multiples of the font size, for text below and from `LARGE_FONT_SIZE`. */
const LINE_HEIGHTS: Record<Script, { small: number; large: number }> = {
  latin: { small: 1.3, large: 1.18 },
  // A smaller ratio clips the dots under a final yeh (ي).
  arabic: { small: 1.7, large: 1.7 },
  devanagari: { small: 1.5, large: 1.4 },
};
const LARGE_FONT_SIZE = 22;

export function getTextStyle(
  locale: Locale,
  variant: TextVariant,
  overrides: { weight?: FontWeight; fontSize?: number } = {},
): TextStyle {
  const script = SCRIPTS[locale];
  const metrics: VariantMetrics = VARIANTS[variant];
  const fontSize = overrides.fontSize ?? metrics.fontSize;
  const lineHeightRatio = LINE_HEIGHTS[script][fontSize < LARGE_FONT_SIZE ? 'small' : 'large'];
  return {
    fontFamily: FONT_FAMILIES[script][overrides.weight ?? metrics.weight],
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
    letterSpacing: script === 'latin' ? metrics.letterSpacing : undefined,
  };
}

export function getFontSize(variant: TextVariant): number {
  return VARIANTS[variant].fontSize;
}

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? 2;
}
