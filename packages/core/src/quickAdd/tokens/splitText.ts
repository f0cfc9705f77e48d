import { normalizeDigits, normalizeText } from '../../text';
import type { Token, TokenType } from './token';

const DIGIT_GROUPS = String.raw`[A-Z]{1,4}-\d+|\d+(?:[/:-]\d+)+|(?:\d{4}\.\d\d?\.\d\d?|\d\d?\.\d\d?\.\d\d(?:\d\d)?)(?![.,]?\d)`;
const DIGITS = String.raw`\d+(?:[.,٫٬']\d+)*|(?<![\p{L}\p{M}.])\.\d\d?(?!\d)`;
const LATIN_LETTERS = String.raw`[\u0300-\u036fa-zA-ZÀ-ÖØ-öø-ɏ]+`;
/** An apostrophe is part of a word ("O'Brien", "he'll"), except in the possessive "'s". */
const LATIN_WORD = String.raw`['’][sS]\b|(?:[A-Z]\.){2,4}|[a-zA-Z]{1,2}&[a-zA-Z]\b|${LATIN_LETTERS}(?:['’](?![sS]\b)${LATIN_LETTERS})*`;
const OTHER_WORD = String.raw`\p{L}(?:(?![a-zA-Z])[\p{L}\p{M}\p{Cf}])*`;
const TOKEN_PATTERN = new RegExp(
  `(${DIGIT_GROUPS})|(${DIGITS})|(${LATIN_WORD}|${OTHER_WORD})|[^\\s\\p{M}\\p{Cf}]|\\n`,
  'gu',
);

/** Spelling differences that `normalizeText` keeps. */
const KEY_VARIANTS: Record<string, string> = {
  '’': "'",
  ھ: 'ه',
  'ँ': 'ं',
  '،': ',',
  '\u200c': '',
  '\u200d': '',
};
const KEY_VARIANT_PATTERN = /’|ھ|ँ|،|\u200c|\u200d/g;

/** Most tokens need none of the normalisation, which is the costliest step per token. */
const ASCII_WORD = /^\w+$/;

export function toKey(text: string): string {
  if (ASCII_WORD.test(text)) return text.toLowerCase();
  // "على" (on) and "علي" (Ali) differ only in a letter that `normalizeText` folds.
  return normalizeText(text.replaceAll('على', 'علىى')).replace(
    KEY_VARIANT_PATTERN,
    (variant) => KEY_VARIANTS[variant] ?? variant,
  );
}

function getTokenType([, digitGroups, digits, word]: RegExpExecArray): TokenType {
  if (digitGroups) return 'digitGroups';
  if (digits) return 'digits';
  return word ? 'word' : 'symbol';
}

/** A hyphen attached to the previous token ("Mary-Jane", "Jan-1") separates like a space. */
function isJoiningHyphen(text: string, index: number): boolean {
  return text.charAt(index) === '-' && /[\p{L}\d]/u.test(text.charAt(index - 1));
}

/** Splits `text` into words, numbers and single symbols, without looking them up. */
export function splitText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of normalizeDigits(text).matchAll(TOKEN_PATTERN)) {
    if (isJoiningHyphen(text, match.index)) continue;
    tokens.push({
      type: getTokenType(match),
      text: match[0],
      key: toKey(match[0]),
      start: match.index,
      end: match.index + match[0].length,
      term: null,
      knownName: null,
      field: null,
    });
  }
  return tokens;
}
