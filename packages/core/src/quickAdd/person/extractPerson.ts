import {
  consumeTokens,
  containsTag,
  hasAnyTag,
  hasTag,
  hasValue,
  isCapitalized,
  type Token,
  type TokenRange,
} from '../tokens/token';
import type { Sentence } from '../tokens/tokenize';
import type { Tag } from '../vocabulary';
import { findNameRanges, findNextCue, isListedName } from './nameRanges';

export interface Person extends TokenRange {
  name: string;
}

const SCORES = {
  knownName: 5,
  cue: 3,
  listedName: 2,
  capitalized: 2,
  ownerOfAwaitedThing: 2,
  weakCue: 1,
  sentenceStart: 1,
  ambiguousName: -1,
  thing: -3,
};
/** A debt or a promise always has a counterparty, so less evidence identifies it. */
const MIN_SCORES = { withCounterparty: 1, otherwise: 2 };
const COUNTERPARTY_TAGS: Tag[] = ['debt', 'loan', 'promise', 'task', 'possession', 'reply'];
const AWAITED_THING_TAGS: Tag[] = ['approval', 'reply', 'refund', 'money', 'delivery'];

function scoreForm(nameTokens: readonly Token[], isFirst: boolean, hasCase: boolean): number {
  const [firstToken] = nameTokens;
  let score = 0;
  if (nameTokens.some((token) => token.knownName !== null)) score += SCORES.knownName;
  else if (nameTokens.some(isListedName)) score += SCORES.listedName;
  else if (nameTokens.length === 1 && hasTag(firstToken, 'alsoName')) score += SCORES.ambiguousName;

  if (hasCase && isCapitalized(firstToken)) return score + SCORES.capitalized;
  return isFirst ? score + SCORES.sentenceStart : score;
}

/** The index of the first word of "my neighbour Tom" or "the landlord". */
function findPhraseStart(tokens: readonly Token[], nameStart: number): number {
  const start = hasTag(tokens[nameStart - 1], 'role') ? nameStart - 1 : nameStart;
  const hasArticle =
    hasAnyTag(tokens[start], ['role', 'namePrefix']) && hasTag(tokens[start - 1], 'determiner');
  return hasArticle && !hasTag(tokens[start - 1], 'afterPerson') ? start - 1 : start;
}

function scorePreviousToken(token: Token | undefined): number {
  if (hasTag(token, 'beforePerson')) return SCORES.cue;
  if (hasTag(token, 'maybeBeforePerson')) return SCORES.weakCue;
  const isQuantity = token?.field === null && hasValue(token, 'number');
  return isQuantity || hasTag(token, 'determiner') ? SCORES.thing : 0;
}

function scoreNextTokens(tokens: readonly Token[], { start, end }: TokenRange): number {
  const cue = findNextCue(tokens, end);
  if (hasTag(cue, 'afterPerson')) return SCORES.cue;

  // In "Sam's reply" and "सोफ़े की डिलीवरी", the word after the genitive decides.
  const ownedToken = hasTag(cue, 'maybeAfterPerson') ? tokens[end + 1] : undefined;
  const isTopic = hasTag(cue, 'afterTopic') || hasTag(ownedToken, 'afterTopic');
  if (isTopic && !isListedName(tokens[start])) return SCORES.thing;
  if (ownedToken?.field === 'amount' || hasAnyTag(ownedToken, AWAITED_THING_TAGS))
    return SCORES.ownerOfAwaitedThing;

  const isLabel = cue?.field === 'amount' || cue?.key === ':' || cue?.key === '-';
  return isLabel || hasTag(cue, 'maybeAfterPerson') ? SCORES.weakCue : 0;
}

function findBestRange({ text, tokens }: Sentence): TokenRange | null {
  const hasCase = text !== text.toUpperCase() || !/[A-Z]{2} [A-Z]{2}/.test(text);
  const firstWordIndex = tokens.findIndex(
    (token) =>
      token.type !== 'symbol' &&
      token.field !== 'date' &&
      !hasAnyTag(token, ['deadline', 'afterPerson', 'adverb']),
  );
  const hasCounterparty =
    tokens.some(({ field }) => field === 'amount') ||
    COUNTERPARTY_TAGS.some((tag) => containsTag(tokens, tag));

  let bestRange: TokenRange | null = null;
  let bestScore = (hasCounterparty ? MIN_SCORES.withCounterparty : MIN_SCORES.otherwise) - 1;
  const ranges = findNameRanges(tokens, hasCase);
  for (const [index, range] of ranges.entries()) {
    const isRoleBeforeName =
      hasTag(tokens[range.end - 1], 'role') &&
      ranges[index + 1]?.start === range.end &&
      isProperName(tokens, range.end);
    if (isRoleBeforeName) continue;
    const phraseStart = findPhraseStart(tokens, range.start);
    const score =
      scoreForm(tokens.slice(range.start, range.end), phraseStart === firstWordIndex, hasCase) +
      scorePreviousToken(tokens[phraseStart - 1]) +
      scoreNextTokens(tokens, range);
    if (score > bestScore) [bestRange, bestScore] = [range, score];
  }
  return bestRange;
}

function isProperName(tokens: readonly Token[], index: number): boolean {
  return (
    isCapitalized(tokens[index]) ||
    isListedName(tokens[index]) ||
    hasTag(tokens[index + 1], 'afterPerson')
  );
}

/** Consumes the name that its form and its neighbours support best, and among equals the first. */
export function extractPerson(sentence: Sentence): Person | null {
  const range = findBestRange(sentence);
  if (!range) return null;

  const { text, tokens } = sentence;
  const [firstToken, lastToken] = [tokens[range.start], tokens[range.end - 1]];
  const knownName = firstToken === lastToken ? firstToken?.knownName : null;
  const phraseRange = { start: findPhraseStart(tokens, range.start), end: range.end };
  consumeTokens(tokens, phraseRange, 'person');
  return { ...phraseRange, name: knownName ?? text.slice(firstToken?.start, lastToken?.end) };
}
