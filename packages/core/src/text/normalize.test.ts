import { expect, test } from 'vitest';
import { normalizeText } from './normalize';

test.each([
  ['  JOSÉ  Pérez', 'jose perez'],
  ['أحمد', 'احمد'],
  ['علی', 'علي'],
  ['Invoice ٤٢', 'invoice 42'],
])('normalizes "%s" like "%s"', (text, equivalentText) => {
  expect(normalizeText(text)).toBe(normalizeText(equivalentText));
});
