import {
  hasAnyTag,
  hasTag,
  hasValue,
  isClauseBoundary,
  isCurrency,
  type TokenRange,
} from '../tokens/token';
import type { Sentence } from '../tokens/tokenize';

/** `overdue` is an obligation in the past: "was supposed to pay". */
export type Tense = 'past' | 'future' | 'overdue';

/** Bounds the search for a verb, which keeps the cost linear in the number of tokens. */
const MAX_VERB_DISTANCE = 14;

function getTokenTense({ tokens, isVerbFinal }: Sentence, index: number): Tense | null {
  const token = tokens[index];
  if (token?.field !== null) return null;
  if (hasTag(token, 'overdue')) return 'overdue';
  if (!hasTag(token, 'future')) return hasTag(token, 'past') ? 'past' : null;
  // The auxiliary of "देने थे" puts the obligation in the past, unlike that of "बोला था".
  const isObligation = isVerbFinal && !hasAnyTag(token, ['task', 'promise']);
  return isObligation && hasTag(tokens[index + 1], 'past') ? 'overdue' : 'future';
}

/** The tenses of the verbs from `start` to the end of its clause, the nearest first. */
function listTenses(sentence: Sentence, start: number, step: 1 | -1): Tense[] {
  const tenses: Tense[] = [];
  for (let distance = 0; distance < MAX_VERB_DISTANCE; distance++) {
    const index = start + step * distance;
    const token = sentence.tokens[index];
    if (!token || isClauseBoundary(token)) break;
    const tense = getTokenTense(sentence, index);
    if (tense) tenses.push(tense);
  }
  return tenses;
}

/** The date of "lent the drill and ladder on Monday" shares the verb before the conjunction. */
function sharesPastVerb(sentence: Sentence, start: number): boolean {
  const { tokens } = sentence;
  for (let index = start - 1; index > start - MAX_VERB_DISTANCE; index--) {
    const token = tokens[index];
    if (hasTag(token, 'and')) return listTenses(sentence, index - 1, -1)[0] === 'past';
    const isNounPhrasePart =
      hasAnyTag(token, ['object', 'determiner', 'dateFiller']) ||
      hasValue(token, 'number') ||
      isCurrency(token);
    if (!isNounPhrasePart) break;
  }
  return false;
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

/** The tense of the verb or marker that governs the date in `range`, or `null` without one. */
export function findTense(sentence: Sentence, range: TokenRange): Tense | null {
  const { tokens, isVerbFinal } = sentence;
  const precedingTenses = listTenses(sentence, range.start - 1, -1);
  const followingTenses = listTenses(sentence, range.end, 1);
  // "was supposed to" also governs the verb after it.
  if ((isVerbFinal ? followingTenses.slice(0, 1) : precedingTenses).includes('overdue')) {
    return 'overdue';
  }
  if (hasDeadlineMarker(sentence, range)) return 'future';
  const markerIndexes = isVerbFinal ? [range.end] : [range.start - 1, range.start - 2];
  if (markerIndexes.some((index) => hasTag(tokens[index], 'since'))) return 'past';

  if (isVerbFinal) return followingTenses[0] ?? precedingTenses[0] ?? null;
  const tense = precedingTenses[0] ?? followingTenses[0];
  return tense ?? (sharesPastVerb(sentence, range.start) ? 'past' : null);
}
