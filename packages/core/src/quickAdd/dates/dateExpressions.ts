import type { QuickAddContext } from '../quickAddContext';
import {
  hasAllTags,
  hasAnyTag,
  hasTag,
  hasValue,
  isCapitalized,
  type Token,
} from '../tokens/token';
import { matchDate, type DateMatch } from './matchDate';
import { DAY, type DateParts } from './resolveDate';
import { resolveWeekdayNumber } from './weekdayNumbers';

/** A date, and the duration that counts from it in "2 weeks from Friday". */
export interface DateExpression extends DateMatch {
  offset?: DateParts;
}

/** The ", the" of "Saturday, the 3rd of July". */
const MAX_GAP_LENGTH = 2;

/** "Domingo me debe" and "lent April 20" name a person, and "el domingo me paga" a day. */
function isPersonName(tokens: readonly Token[], { start, end }: DateMatch): boolean {
  const [previousToken, token, nextToken] = [tokens[start - 1], tokens[start], tokens[start + 1]];
  const isDebtor = hasAllTags(nextToken, ['afterPerson', 'debt']) && !hasTag(nextToken, 'future');
  if (start === 0 && isDebtor && hasValue(token, 'weekday') && isCapitalized(token)) return true;
  if (!hasTag(token, 'alsoName')) return false;
  if (hasAllTags(previousToken, ['beforePerson', 'loan', 'past'])) return true;
  if (end - start > 1) return false;
  if (hasTag(nextToken, 'nameSuffix')) return true;
  if (start === 0) return hasTag(nextToken, 'afterPerson');
  return (
    hasTag(previousToken, 'beforePerson') &&
    (isCapitalized(token) || hasTag(previousToken, 'possession'))
  );
}

/** In "owes 20 March 5" the first number is an amount, not the day. */
function isAmountBeforeDate(tokens: readonly Token[], match: DateMatch, region: string): boolean {
  const isDayThenMonth =
    match.end - match.start === 2 &&
    hasValue(tokens[match.start], 'number') &&
    hasValue(tokens[match.start + 1], 'month') &&
    !hasTag(tokens[match.start - 1], 'deadline');
  return isDayThenMonth && matchDate(tokens, match.start + 1, region) !== null;
}

/** Joins "Monday, 18 February", "2 weeks from Friday", "2 days before 5 May" and "कल से चार दिन बाद". */
function joinMatches(
  tokens: readonly Token[],
  first: DateExpression,
  second: DateMatch,
): DateExpression | null {
  const gap = tokens.slice(first.end, second.start);
  const isAdjacent =
    gap.length <= MAX_GAP_LENGTH &&
    gap.every((token) => token.key === ',' || hasAnyTag(token, ['dateFiller', 'since']));
  if (!isAdjacent) return null;

  const range = { start: first.start, end: second.end };
  const hasComma = gap[0]?.key === ',';
  if (first.isDuration !== second.isDuration && !hasComma) {
    const [anchor, offset] = first.isDuration ? [second, first] : [first, second];
    const isForward = (offset.parts.count ?? 0) > 0 && (anchor.parts.count ?? 0) >= 0;
    const isBackward = first.isDuration && hasTag(tokens[first.end - 1], 'earlierThan');
    return isForward || isBackward ? { ...anchor, ...range, offset: offset.parts } : null;
  }
  const isWeekdayThenDay = first.parts.weekday !== undefined && second.parts.day !== undefined;
  const isEndOfDay = gap.length === 0 && first.parts.unit === DAY && first.parts.count === 0;
  return isWeekdayThenDay || isEndOfDay ? { ...second, ...range } : null;
}

export function findDateExpressions(
  tokens: readonly Token[],
  { region, referenceDate }: QuickAddContext,
): DateExpression[] {
  const expressions: DateExpression[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const patternMatch = matchDate(tokens, index, region);
    const match = patternMatch && resolveWeekdayNumber(tokens, patternMatch, referenceDate);
    if (!match || isPersonName(tokens, match)) continue;
    if (isAmountBeforeDate(tokens, match, region)) continue;
    // "Saturday's plans" modifies a noun.
    if (tokens[match.end]?.key === "'s" && hasValue(tokens[match.end - 1], 'weekday')) continue;

    const previousExpression = expressions.at(-1);
    const joinedExpression = previousExpression && joinMatches(tokens, previousExpression, match);
    if (joinedExpression) expressions.pop();
    expressions.push(joinedExpression ?? match);
    index = match.end - 1;
  }
  return expressions;
}
