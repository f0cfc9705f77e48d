import { EMPTY_TERM } from './lexicon';
import { readNumber } from './readNumber';
import { hasAnyTag, hasValue, mergeTokens, type Token } from './token';

const LEADING_DIGIT_GROUPS = /^[1-9]\d{0,2}( \d{3}){0,3}$/;
const MAX_ORDINAL = 31;
const TRAILING_DIGIT_GROUP = /^\d{3}([.,]\d\d?)?$/;

/** Whether `token` continues the digits of "1 500", which it does not in "iPhone 13 500". */
function continuesDigits(precedingTokens: readonly Token[], token: Token): boolean {
  if (token.type !== 'digits' || !TRAILING_DIGIT_GROUP.test(token.text)) return false;
  const label = precedingTokens.at(-2);
  const isLabelled =
    hasAnyTag(label, ['model', 'identifier', 'beforeDay', 'beforeTime']) ||
    hasValue(label, 'month');
  return !isLabelled && LEADING_DIGIT_GROUPS.test(precedingTokens.at(-1)?.text ?? '');
}

function mergeSpacedDigits(tokens: readonly Token[]): Token[] {
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const leadingTokens = continuesDigits(mergedTokens, token) ? mergedTokens.splice(-1) : [];
    mergedTokens.push(mergeTokens([...leadingTokens, token]));
  }
  return mergedTokens;
}

/** "twenty first" is an ordinal, but "first hundred" is a cardinal. */
function createNumberToken(parts: readonly Token[], value: number): Token {
  const token = mergeTokens(parts);
  const isOrdinal = value <= MAX_ORDINAL && parts.some((part) => hasValue(part, 'ordinal'));
  const term = (parts.length === 1 ? token.term : null) ?? EMPTY_TERM;
  const values = { ...term.values, [isOrdinal ? 'ordinal' : 'number']: value };
  return { ...token, term: { ...term, values } };
}

/** Replaces each number, in digits or words, with one token that has its value. */
export function mergeNumbers(sourceTokens: readonly Token[]): Token[] {
  const tokens = mergeSpacedDigits(sourceTokens);
  const mergedTokens: Token[] = [];
  for (let start = 0; start < tokens.length;) {
    const match = readNumber(tokens, start);
    const end = match?.end ?? start + 1;
    const parts = tokens.slice(start, end);
    mergedTokens.push(match ? createNumberToken(parts, match.value) : mergeTokens(parts));
    start = end;
  }
  return mergedTokens;
}
