import { removeBidiControls } from './bidi';

/** Arabic-Indic, Persian and Devanagari digits. */
const NON_LATIN_DIGITS = /[٠-٩۰-۹०-९]/g;
const ZERO_CODE_POINTS = [0x0966, 0x06f0, 0x0660];

/** Latin accents, Arabic vowel marks and hamza, tatweel, and the Devanagari nukta. */
const OPTIONAL_MARKS = /\u0640|[\u0300-\u036f\u064b-\u065f\u0670\u093c]/g;

/** Letters that Arabic and Urdu keyboards encode differently. */
const LETTER_VARIANTS: Record<string, string> = { ى: 'ي', ی: 'ي', ک: 'ك', ة: 'ه', ہ: 'ه' };
const LETTER_VARIANT_PATTERN = /[ىیکةہ]/g;

/** Replaces non-Latin digits with 0-9. The length of `text` does not change. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_LATIN_DIGITS, (digit) => {
    const codePoint = digit.charCodeAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => zero <= codePoint) ?? codePoint;
    return String(codePoint - zeroCodePoint);
  });
}

/** Returns a comparison key that ignores case, accents, digit script and repeated spaces. */
export function normalizeText(text: string): string {
  return normalizeDigits(removeBidiControls(text))
    .normalize('NFKD')
    .replace(OPTIONAL_MARKS, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter] ?? letter)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}
