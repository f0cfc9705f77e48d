import { normalizeDigits, normalizeText } from '../../text';
import type { Token, TokenType } from './token';

/** The "10/2028" of "Mar/10/2028" is two numbers. */
const DAY_AND_YEAR_AFTER_MONTH = String.raw`(?<=\p{L}[/-])\d\d?[/-]\d{4}`;
const DIGIT_GROUPS = [
  String.raw`[A-Z]{1,4}-\d+`, // INV-42
  String.raw`\d\d? / \d\d? / \d{2,4}`, // 3 / 10 / 2028
  String.raw`(?!${DAY_AND_YEAR_AFTER_MONTH})\d+(?:[/:-]\d+)+`, // 25/10, 17:30, 5-7
  String.raw`\d{4}\.\d\d?\.\d\d?(?![.,]?\d)`, // 2028.10.25
  String.raw`\d\d?\.\d\d?\.\d\d(?:\d\d)?(?![.,]?\d)`, // 25.10.2028
].join('|');
/** "1,250.50" or ".50". */
const DIGITS = String.raw`\d+(?:[.,٫٬']\d+)*|(?<![\p{L}\p{M}.])\.\d\d?(?!\d)`;
const LATIN_LETTERS = String.raw`[\u0300-\u036fa-zA-ZÀ-ÖØ-öø-ɏ]+`;
const LATIN_WORD = [
  String.raw`['’][sS]\b`, // 's
  String.raw`(?:[A-Z]\.){2,4}`, // J.P.
  String.raw`[a-zA-Z]{1,2}&[a-zA-Z]\b`, // AT&T
  String.raw`[aA]\$`, // A$, unlike "a $20 ticket"
  String.raw`${LATIN_LETTERS}(?:['’](?![sS]\b)${LATIN_LETTERS})*`, // O'Brien, he'll
].join('|');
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
