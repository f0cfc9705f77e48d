import {
  getValue,
  hasAnyTag,
  hasTag,
  hasValue,
  isClauseBoundary,
  type Token,
} from '../tokens/token';
import { MAX_IMPLICIT_QUANTITY } from './bareNumber';
import type { AmountMatch } from './currencyAmount';

function getMatchValue({ numberToken }: AmountMatch): number {
  return getValue(numberToken, 'number') ?? 0;
}

function isSeparator(token: Token): boolean {
  return isClauseBoundary(token) || hasAnyTag(token, ['repayment', 'operator']);
}

/** "owes me" states the debt, whereas "paid" and "will pay me" can be about another amount. */
export function isStatedDebt(tokens: readonly Token[], { start }: AmountMatch): boolean {
  const verb = tokens[start - 1];
  const isDirected = hasAnyTag(verb, ['payable', 'receivable']);
  return hasTag(verb, 'debt') && isDirected && !hasAnyTag(verb, ['past', 'future']);
}

export function isRemainder(tokens: readonly Token[], { start, end }: AmountMatch): boolean {
  return hasTag(tokens[start - 1], 'remainder') || hasTag(tokens[end], 'remainder');
}

/** The other number of "$30 for Studio 54" and of "30 for 2 Ubers". */
function isPartOfReason(match: AmountMatch, other: AmountMatch, gap: readonly Token[]): boolean {
  if (other.currencyToken || gap.length === 0 || gap.some(isSeparator)) return false;
  return match.currencyToken !== undefined || getMatchValue(other) <= MAX_IMPLICIT_QUANTITY;
}

/** Whether `other` can be an addend, a repayment or an alternative of `match`. */
function isConflicting(tokens: readonly Token[], match: AmountMatch, other: AmountMatch): boolean {
  const isStated = isStatedDebt(tokens, match) || isRemainder(tokens, match);
  if (other.start < match.start) {
    return !isStated && !isPartOfReason(match, other, tokens.slice(other.end, match.start));
  }

  const gap = tokens.slice(match.end, other.start);
  // "40 (20 cab, 20 food)" itemizes the amount.
  if (gap.some(({ key }) => key === '(') || isPartOfReason(match, other, gap)) return false;
  const previousToken = gap.at(-1);
  if (!previousToken || isSeparator(previousToken) || gap.some((token) => hasTag(token, 'and'))) {
    return true;
  }
  // "owes me 30, the bill was 90" adds the whole bill, and "lent 50, he pays the 50" repeats it.
  const difference = getMatchValue(other) - getMatchValue(match);
  return difference < 0 || (difference > 0 && !isStated);
}

/** The 90 of "half of the 90" and "split the 90", but not the 45 of "half the bill, 45". */
function isDividend(tokens: readonly Token[], match: AmountMatch): boolean {
  const index = tokens.findIndex(
    (token) => hasTag(token, 'division') && !hasValue(token, 'number'),
  );
  // The amount of "Sam's half" is already divided.
  if (index === -1 || tokens[index - 1]?.key === "'s" || isStatedDebt(tokens, match)) return false;
  const previousToken = tokens[match.start - 1];
  return !previousToken || match.start < index || !isClauseBoundary(previousToken);
}

/** Whether `match` is the whole amount owed, with no need to add, subtract or divide. */
export function isCompleteAmount(
  tokens: readonly Token[],
  match: AmountMatch,
  otherMatches: readonly AmountMatch[],
): boolean {
  if (isDividend(tokens, match)) return false;
  return !otherMatches.some((other) => isConflicting(tokens, match, other));
}
