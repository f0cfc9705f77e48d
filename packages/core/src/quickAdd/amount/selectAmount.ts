import {
  hasAllTags,
  hasAnyTag,
  hasTag,
  hasValue,
  isUnconsumedNumber,
  isUnknownWord,
  type Token,
} from '../tokens/token';
import type { AmountMatch } from './currencyAmount';

/** Each kind of evidence outranks all the weaker ones together. */
const SCORES = { remainder: 8, statedDebt: 4, currency: 2, moneyWord: 1 };

/** The "20" of "20 of the 50" and of "20 + 15". */
function isLeftOperand(
  tokens: readonly Token[],
  { end }: AmountMatch,
  nextMatch: AmountMatch | undefined,
): boolean {
  const operandIndex = hasTag(tokens[end + 1], 'determiner') ? end + 2 : end + 1;
  return hasTag(tokens[end], 'operator') && nextMatch?.start === operandIndex;
}

/** The last number of "10% of 500", "half of the 80" and "3 x 15". */
function isRightOperand(tokens: readonly Token[], { start }: AmountMatch): boolean {
  const operatorIndex = hasTag(tokens[start - 1], 'operator') ? start - 1 : start - 2;
  if (!hasTag(tokens[operatorIndex], 'operator')) return false;
  const operand = tokens[operatorIndex - 1];
  return (
    isUnconsumedNumber(operand) ||
    hasValue(operand, 'portion') ||
    operand?.type === 'digitGroups' ||
    operand?.key === '%'
  );
}

function isNumberWord(token: Token | undefined): boolean {
  return isUnconsumedNumber(token) && token?.type === 'word' && !/\d/.test(token.text);
}

/** "twelve fifty" is either 12.50 or 1,250. */
function isInNumberWordPair(tokens: readonly Token[], { start, end }: AmountMatch): boolean {
  return (
    (isNumberWord(tokens[start]) && isNumberWord(tokens[start - 1])) ||
    (isNumberWord(tokens[end - 1]) && isNumberWord(tokens[end]))
  );
}

/** In "ram se <unlisted word> hazar", the unlisted word is a count in an unknown spelling. */
function hasUnlistedCount(tokens: readonly Token[], { start }: AmountMatch): boolean {
  const followsPostposition = hasAllTags(tokens[start - 2], ['afterPerson', 'oblique']);
  return (
    hasValue(tokens[start], 'scale') && isUnknownWord(tokens[start - 1]) && followsPostposition
  );
}

function isRemainder(tokens: readonly Token[], { start, end }: AmountMatch): boolean {
  return hasTag(tokens[start - 1], 'remainder') || hasTag(tokens[end], 'remainder');
}

/** The "40" of "Sam owed 100, paid 40", but not of "Sam owes 20, I paid 40". */
function isRepayment(tokens: readonly Token[], { start }: AmountMatch): boolean {
  return hasTag(tokens[start - 1], 'repayment') && !hasTag(tokens[start - 2], 'self');
}

/** "owes me" states the debt, whereas "paid" and "will pay me" can be about another amount. */
function isDebtStatement(token: Token | undefined): boolean {
  const isDirected = hasAnyTag(token, ['payable', 'receivable']);
  return hasTag(token, 'debt') && isDirected && !hasAnyTag(token, ['past', 'future']);
}

function scoreMatch(tokens: readonly Token[], match: AmountMatch): number {
  const cue = tokens[match.start - 1];
  let score = 0;
  if (isRemainder(tokens, match)) score += SCORES.remainder;
  if (isDebtStatement(cue)) score += SCORES.statedDebt;
  if (match.currencyToken) score += SCORES.currency;
  if (hasAnyTag(cue, ['debt', 'money', 'refund'])) score += SCORES.moneyWord;
  return score;
}

/**
 * Returns the match that is most likely the amount owed, and among equals the first. Returns `null`
 * when that amount would have to be calculated or guessed.
 */
export function selectAmount(
  tokens: readonly Token[],
  matches: readonly AmountMatch[],
): AmountMatch | null {
  const candidates = matches.filter(
    (match, index) =>
      !isLeftOperand(tokens, match, matches[index + 1]) &&
      !isRightOperand(tokens, match) &&
      !isInNumberWordPair(tokens, match) &&
      !hasUnlistedCount(tokens, match),
  );
  const [bestMatch] = candidates.sort(
    (first, second) => scoreMatch(tokens, second) - scoreMatch(tokens, first),
  );
  if (!bestMatch) return null;

  const isPartlyRepaid = matches.some(
    (match) => match.start > bestMatch.start && isRepayment(tokens, match),
  );
  return isPartlyRepaid && !isRemainder(tokens, bestMatch) ? null : bestMatch;
}
