import { hasTag, isClauseBoundary, type Token, type TokenRange } from '../tokens/token';
import type { Sentence } from '../tokens/tokenize';

type Tense = 'past' | 'future';

/** Bounds the search for a verb, which keeps the cost linear in the number of tokens. */
const MAX_VERB_DISTANCE = 14;

function getTokenTense(token: Token): Tense | null {
  if (hasTag(token, 'future')) return 'future';
  return hasTag(token, 'past') ? 'past' : null;
}

function findTenseInClause(tokens: readonly Token[], start: number, step: 1 | -1): Tense | null {
  for (let distance = 0; distance < MAX_VERB_DISTANCE; distance++) {
    const token = tokens[start + step * distance];
    if (!token || isClauseBoundary(token)) return null;
    const tense = token.field === null ? getTokenTense(token) : null;
    if (tense) return tense;
  }
  return null;
}

/** Whether a marker such as "by", "due" or "तक" is attached to the date in `range`. */
export function hasDeadlineMarker({ tokens, isVerbFinal }: Sentence, range: TokenRange): boolean {
  const markerIndex = hasTag(tokens[range.start - 1], 'dateFiller')
    ? range.start - 2
    : range.start - 1;
  const indexes = isVerbFinal ? [range.start, markerIndex, range.end] : [range.start, markerIndex];
  // "قبل" is a deadline before a date, and "ago" before a duration.
  const isAgo = hasTag(tokens[range.start], 'agoBefore');
  return !isAgo && indexes.some((index) => hasTag(tokens[index], 'deadline'));
}

/** The tense of the verb that governs the date in `range`. Without a verb, a date is in the future. */
export function findTense(sentence: Sentence, range: TokenRange): Tense {
  const { tokens, isVerbFinal } = sentence;
  if (hasDeadlineMarker(sentence, range)) return 'future';
  const markerIndexes = isVerbFinal ? [range.end] : [range.start - 1, range.start - 2];
  if (markerIndexes.some((index) => hasTag(tokens[index], 'since'))) return 'past';

  const precedingTense = findTenseInClause(tokens, range.start - 1, -1);
  const followingTense = findTenseInClause(tokens, range.end, 1);
  if (isVerbFinal) return followingTense ?? precedingTense ?? 'future';
  return precedingTense ?? followingTense ?? 'future';
}
