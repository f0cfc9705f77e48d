import {
  hasAnyTag,
  hasTag,
  isCapitalized,
  isUnconsumedNumber,
  type Token,
  type TokenRange,
} from '../tokens/token';
import { isGivenName, type Tag } from '../vocabulary';
import { findNextCue } from './nameRanges';
import { isListedName, isNameWord } from './nameWords';

const SCORES = {
  knownName: 4,
  cue: 3,
  givenName: 3,
  listedName: 2,
  capitalized: 2,
  possessorOfAwaitedNoun: 2,
  weakCue: 1,
  sentenceStart: 1,
  ambiguousName: -1,
  afterArticle: -1,
  commonNoun: -3,
};
const AWAITED_NOUN_TAGS: Tag[] = ['approval', 'reply', 'refund', 'money', 'delivery'];

function scoreForm(nameTokens: readonly Token[], isFirst: boolean, hasCase: boolean): number {
  const [firstToken] = nameTokens;
  let score = 0;
  if (nameTokens.some((token) => token.knownName !== null)) score += SCORES.knownName;
  else if (nameTokens.some(isListedName)) score += SCORES.listedName;
  else if (nameTokens.length === 1 && hasTag(firstToken, 'alsoName')) score += SCORES.ambiguousName;

  if (hasCase && isCapitalized(firstToken)) return score + SCORES.capitalized;
  if (isGivenName(firstToken?.key ?? '')) return score + SCORES.givenName;
  return isFirst ? score + SCORES.sentenceStart : score;
}

/** The index of the first word of "my neighbour Tom" or "the landlord". */
export function findPhraseStart(tokens: readonly Token[], nameStart: number): number {
  const start = hasTag(tokens[nameStart - 1], 'role') ? nameStart - 1 : nameStart;
  const hasArticle =
    hasAnyTag(tokens[start], ['role', 'namePrefix']) && hasTag(tokens[start - 1], 'determiner');
  return hasArticle && !hasTag(tokens[start - 1], 'afterPerson') ? start - 1 : start;
}

/** The "snowboard" of "lent snowboard to eli" and the "waffle" of "lent waffle iron to carla". */
function isDirectObject(tokens: readonly Token[], { start, end }: TokenRange): boolean {
  const isCommonNoun =
    !isCapitalized(tokens[start]) &&
    !isListedName(tokens[start]) &&
    !isGivenName(tokens[start]?.key ?? '');
  const markerIndex = hasTag(tokens[end], 'object') ? end + 1 : end;
  const precedesRecipient =
    hasTag(tokens[markerIndex], 'beforeRecipient') && isNameWord(tokens, markerIndex + 1);
  return hasTag(tokens[start - 1], 'loan') && isCommonNoun && precedesRecipient;
}

function scorePreviousToken(tokens: readonly Token[], { start, end }: TokenRange): number {
  const token = tokens[start - 1];
  if (isDirectObject(tokens, { start, end })) return SCORES.commonNoun;
  if (hasTag(token, 'beforePerson')) return SCORES.cue;
  if (hasTag(token, 'maybeBeforePerson')) return SCORES.weakCue;
  // "my Costco order"
  const precedesAwaitedNoun =
    hasTag(tokens[end], 'transit') || hasAnyTag(tokens[end], AWAITED_NOUN_TAGS);
  if (hasTag(tokens[start], 'refundable') && precedesAwaitedNoun) return 0;
  // "los Pérez" and "the IRS" are names, but "my Kindle" is not.
  const isProperNoun = isCapitalized(tokens[start]) && !hasTag(tokens[end], 'maybeAfterPerson');
  if (hasAnyTag(token, ['article', 'beforeReason']) && isProperNoun) return SCORES.afterArticle;
  // "meri scooty abhay le gaya": the subject stands between the object and the verb.
  const followsObject = hasTag(token, 'object') || token?.field === 'amount';
  if (followsObject && hasAnyTag(findNextCue(tokens, end), ['past', 'future']))
    return SCORES.weakCue;

  // In "iPhone 12 danish ke paas" the number belongs to the noun before it.
  const isQuantity = isUnconsumedNumber(token) && !hasTag(tokens[end], 'possession');
  return isQuantity || hasAnyTag(token, ['determiner', 'model']) ? SCORES.commonNoun : 0;
}

function scoreNextTokens(tokens: readonly Token[], { start, end }: TokenRange): number {
  const cue = findNextCue(tokens, end);
  if (hasTag(cue, 'afterPerson')) return SCORES.cue;

  // In "Sam's reply" and "सोफ़े की डिलीवरी", the word after the genitive decides.
  const possessedToken = hasTag(cue, 'maybeAfterPerson') ? tokens[end + 1] : undefined;
  const isTopic = hasTag(cue, 'afterTopic') || hasTag(possessedToken, 'afterTopic');
  if (isTopic && !isListedName(tokens[start])) return SCORES.commonNoun;
  if (hasAnyTag(possessedToken, AWAITED_NOUN_TAGS)) return SCORES.possessorOfAwaitedNoun;

  const isLabel = cue?.field === 'amount' || cue?.key === ':' || cue?.key === '-';
  return isLabel || hasTag(cue, 'maybeAfterPerson') ? SCORES.weakCue : 0;
}

/** Sums the evidence that `range` is the counterparty: its form, and the tokens on either side. */
export function scoreName(
  tokens: readonly Token[],
  range: TokenRange,
  firstWordIndex: number,
  hasCase: boolean,
): number {
  const phraseStart = findPhraseStart(tokens, range.start);
  return (
    scoreForm(tokens.slice(range.start, range.end), phraseStart === firstWordIndex, hasCase) +
    scorePreviousToken(tokens, { start: phraseStart, end: range.end }) +
    scoreNextTokens(tokens, range)
  );
}
