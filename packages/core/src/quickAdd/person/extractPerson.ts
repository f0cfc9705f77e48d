import {
  consumeTokens,
  hasAnyTag,
  hasTag,
  hasValue,
  isCapitalized,
  type Token,
  type TokenRange,
} from '../tokens/token';
import type { Sentence } from '../tokens/tokenize';
import { findNameRanges, findNeighbor, isListedName } from './nameRanges';

export interface Person extends TokenRange {
  name: string;
}

const SCORES = {
  knownName: 5,
  listedName: 2,
  cue: 3,
  weakCue: 1,
  capitalized: 2,
  sentenceStart: 1,
  /** In a verb-final language, the subject has no verb next to it. */
  distantSubject: 1,
  nextToAmount: 1,
  ambiguousName: -2,
  afterDeterminer: -3,
};
const MIN_SCORE = 2;

function scoreForm(nameTokens: readonly Token[], isFirst: boolean, hasCase: boolean): number {
  const [firstToken] = nameTokens;
  let score = isFirst ? SCORES.sentenceStart : 0;
  if (nameTokens.some((token) => token.knownName !== null)) score += SCORES.knownName;
  else if (nameTokens.some(isListedName)) score += SCORES.listedName;
  else if (nameTokens.length === 1 && hasTag(firstToken, 'alsoName')) score += SCORES.ambiguousName;
  if (hasCase && isCapitalized(firstToken))
    score += SCORES.capitalized - (isFirst ? SCORES.sentenceStart : 0);
  return score;
}

/** "Sam's reply", "राहुल के 500": the owner of what is awaited is the person. */
function isAwaited(token: Token | undefined): boolean {
  return (
    token?.field === 'amount' ||
    hasAnyTag(token, ['approval', 'reply', 'refund', 'money', 'delivery'])
  );
}

function scoreContext(tokens: readonly Token[], { start, end }: TokenRange): number {
  const isRole = hasTag(tokens[start], 'role') || hasTag(tokens[start], 'namePrefix');
  const hasDeterminer = hasTag(tokens[start - 1], 'determiner');
  const previousToken = tokens[isRole && hasDeterminer ? start - 2 : start - 1];
  const nextToken = findNeighbor(tokens, end, 1);

  let score = 0;
  if (hasTag(previousToken, 'beforePerson')) score += SCORES.cue;
  else if (hasTag(previousToken, 'maybeBeforePerson')) score += SCORES.weakCue;
  else if (hasDeterminer && !isRole) score += SCORES.afterDeterminer;
  else if (previousToken?.field === null && hasValue(previousToken, 'number'))
    score += SCORES.afterDeterminer;

  if (hasTag(nextToken, 'afterPerson')) score += SCORES.cue;
  else if (hasTag(nextToken, 'afterTopic')) score += SCORES.afterDeterminer;
  else if (hasTag(nextToken, 'maybeAfterPerson'))
    score += SCORES.weakCue * (isAwaited(tokens[end + 1]) ? 2 : 1);
  else if (nextToken?.field === 'amount' || /^[:-]$/.test(nextToken?.key ?? ''))
    score += SCORES.nextToAmount;
  return score;
}

/** Consumes the name that its form and its neighbours support best, and among equals the first. */
export function extractPerson({ text, tokens, isVerbFinal }: Sentence): Person | null {
  const hasCase = text !== text.toUpperCase() || !/[A-Z]{2} [A-Z]{2}/.test(text);
  const firstWordIndex = tokens.findIndex(
    (token) =>
      token.type !== 'symbol' &&
      token.field !== 'date' &&
      !hasAnyTag(token, ['deadline', 'afterPerson', 'timeOfDay']),
  );

  let bestRange: TokenRange | null = null;
  let bestScore = MIN_SCORE - 1;
  for (const range of findNameRanges(tokens, hasCase)) {
    const nameTokens = tokens.slice(range.start, range.end);
    const isFirst = range.start === firstWordIndex;
    const subjectScore = isFirst && isVerbFinal ? SCORES.distantSubject : 0;
    const score =
      scoreForm(nameTokens, isFirst, hasCase) + scoreContext(tokens, range) + subjectScore;
    if (score > bestScore) [bestRange, bestScore] = [range, score];
  }
  if (!bestRange) return null;

  consumeTokens(tokens, bestRange, 'person');
  const [firstToken, lastToken] = [tokens[bestRange.start], tokens[bestRange.end - 1]];
  const knownName = firstToken === lastToken ? firstToken?.knownName : null;
  return { ...bestRange, name: knownName ?? text.slice(firstToken?.start, lastToken?.end) };
}
