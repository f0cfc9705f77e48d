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
import { isCompleteAmount, isRemainder, isStatedDebt } from './isCompleteAmount';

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

/** The last number of "10% of 500", "half of the 80", "3 x 15" and "2-3 thousand". */
function isRightOperand(tokens: readonly Token[], { start }: AmountMatch): boolean {
  if (tokens[start - 1]?.type === 'digitGroups' && hasValue(tokens[start], 'scale')) return true;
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

/** The price of "3 tickets at 25" and "600, paying 100 a month", but not of "they owe 20 each". */
function isUnitPrice(tokens: readonly Token[], { start, end }: AmountMatch): boolean {
  const isUnit = hasValue(tokens[end + 1], 'unit') || hasTag(tokens[end + 1], 'measure');
  const isRate =
    (hasTag(tokens[end], 'one') && isUnit) ||
    hasTag(tokens[start - 1], 'beforeRate') ||
    hasTag(tokens[end], 'afterRate');
  return isRate && [...tokens.slice(0, start), ...tokens.slice(end)].some(isUnconsumedNumber);
}

function scoreMatch(tokens: readonly Token[], match: AmountMatch): number {
  let score = 0;
  if (isRemainder(tokens, match)) score += SCORES.remainder;
  if (isStatedDebt(tokens, match)) score += SCORES.statedDebt;
  if (match.currencyToken) score += SCORES.currency;
  if (hasAnyTag(tokens[match.start - 1], ['debt', 'money', 'refund'])) score += SCORES.moneyWord;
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
      !hasUnlistedCount(tokens, match) &&
      !isUnitPrice(tokens, match),
  );
  const [bestMatch, ...otherMatches] = candidates.sort(
    (first, second) => scoreMatch(tokens, second) - scoreMatch(tokens, first),
  );
  return bestMatch && isCompleteAmount(tokens, bestMatch, otherMatches) ? bestMatch : null;
}
