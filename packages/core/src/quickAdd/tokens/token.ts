import type { CurrencyCode } from '../../money';
import type { Tag, ValueType } from '../vocabulary';

const CLAUSE_PUNCTUATION = /^[,،.;!?()\n।۔؛؟—–-]$/;

/** What a vocabulary says about a phrase. */
export interface Term {
  tags: ReadonlySet<Tag>;
  values: Partial<Record<ValueType, number>>;
  currencies: readonly CurrencyCode[];
}

/** `digitGroups` is digits joined by `/`, `-` or `:`, such as a date, a time or a code. */
export type TokenType = 'word' | 'digits' | 'digitGroups' | 'symbol';

export interface Token {
  type: TokenType;
  /** The source text, with Latin digits. */
  text: string;
  /** The comparison key of `text`. */
  key: string;
  start: number;
  end: number;
  /** `null` for a word that no active vocabulary lists. */
  term: Term | null;
  /** The spelling of the known person name that the token matches. */
  knownName: string | null;
  /** The field that consumed the token. A pipeline step skips consumed tokens. */
  field: 'date' | 'amount' | 'person' | null;
}

export function hasTag(token: Token | undefined, tag: Tag): boolean {
  return token?.term?.tags.has(tag) ?? false;
}

export function hasAnyTag(token: Token | undefined, tags: readonly Tag[]): boolean {
  return tags.some((tag) => hasTag(token, tag));
}

export function hasAllTags(token: Token | undefined, tags: readonly Tag[]): boolean {
  return tags.every((tag) => hasTag(token, tag));
}

/** Whether a token that no field has consumed carries `tag`. */
export function containsTag(tokens: readonly Token[], tag: Tag): boolean {
  return tokens.some((token) => token.field === null && hasTag(token, tag));
}

export function containsAnyTag(tokens: readonly Token[], tags: readonly Tag[]): boolean {
  return tags.some((tag) => containsTag(tokens, tag));
}

export function getValue(token: Token | undefined, type: ValueType): number | undefined {
  return token?.term?.values[type];
}

export function hasValue(token: Token | undefined, type: ValueType): boolean {
  return getValue(token, type) !== undefined;
}

export function isCurrency(token: Token | undefined): boolean {
  return (token?.term?.currencies.length ?? 0) > 0;
}

export function isUnknownWord(token: Token | undefined): boolean {
  return token?.type === 'word' && token.term === null && token.knownName === null;
}

export function isNounLike(token: Token | undefined): boolean {
  return isUnknownWord(token) || hasTag(token, 'noun') || hasTag(token, 'object');
}

/** An unlisted word with the plural ending of English and Spanish. */
export function isPluralWord(token: Token | undefined): boolean {
  return isUnknownWord(token) && /^\p{Ll}+s$/u.test(token?.text ?? '');
}

/** A number that no field has consumed. */
export function isUnconsumedNumber(token: Token | undefined): boolean {
  return token?.field === null && (token.type === 'digits' || hasValue(token, 'number'));
}

export function isClauseBoundary(token: Token): boolean {
  return CLAUSE_PUNCTUATION.test(token.text) || hasAnyTag(token, ['and', 'but']);
}

export function isCapitalized(token: Token | undefined): boolean {
  const firstCharacter = token?.text.charAt(0) ?? '';
  return firstCharacter !== firstCharacter.toLowerCase();
}

/** Whether no character stands between the two tokens. */
export function areAttached(first: Token | undefined, second: Token | undefined): boolean {
  return first !== undefined && first.end === second?.start;
}

/** Whether the token at `index` is attached to digits, like the "k" of "5k". */
export function isNumberSuffix(tokens: readonly Token[], index: number): boolean {
  return tokens[index - 1]?.type === 'digits' && areAttached(tokens[index - 1], tokens[index]);
}

/** `end` is exclusive. */
export interface TokenRange {
  start: number;
  end: number;
}

export function consumeTokens(
  tokens: readonly Token[],
  range: TokenRange,
  field: Token['field'],
): void {
  for (const token of tokens.slice(range.start, range.end)) token.field = field;
}

/** Returns one token that spans all of `tokens`, which must not be empty. */
export function mergeTokens(tokens: readonly Token[]): Token {
  return tokens.reduce((merged, token) => ({
    ...merged,
    type: merged.type === token.type ? merged.type : 'word',
    text: `${merged.text}${areAttached(merged, token) ? '' : ' '}${token.text}`,
    key: `${merged.key} ${token.key}`,
    end: token.end,
  }));
}
