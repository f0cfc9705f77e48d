import { getWeekday, isCalendarDate, type CalendarDate } from '../../calendar';
import type { QuickAddContext } from '../quickAddContext';
import {
  consumeTokens,
  hasAnyTag,
  hasTag,
  hasValue,
  isCapitalized,
  type Token,
} from '../tokens/token';
import type { Sentence } from '../tokens/tokenize';
import { matchDate, type DateMatch } from './datePatterns';
import { bareDay } from './dateSymbols';
import { resolveDate, type DateParts } from './resolveDate';
import { findTense, hasDeadlineMarker } from './tense';

interface Dates {
  promisedDate: CalendarDate | null;
  startedAt: CalendarDate | null;
}

/** A date, and the duration that counts from it in "2 weeks from Friday". */
interface DateExpression extends DateMatch {
  offset?: DateParts;
}

/** "Domingo me debe" and "lent April 20" name a person, and "el domingo me paga" a day. */
function isPersonName(tokens: readonly Token[], { start, end }: DateMatch): boolean {
  const [previousToken, token, nextToken] = [tokens[start - 1], tokens[start], tokens[start + 1]];
  if (!hasTag(token, 'alsoName')) return false;
  if (hasTag(previousToken, 'beforePerson') && hasTag(previousToken, 'loan') && hasTag(previousToken, 'past')) return true;
  if (end - start > 1) return false;
  if (hasTag(nextToken, 'nameSuffix')) return true;
  if (start === 0) return hasTag(nextToken, 'afterPerson');
  return hasTag(previousToken, 'beforePerson') && (isCapitalized(token) || hasTag(previousToken, 'possession'));
}

/** In "owes 20 March 5" the day follows the month, and in "owes me 20 March 500" it precedes it. */
function isAmountBeforeDate(tokens: readonly Token[], match: DateMatch, region: string): boolean {
  const isDayThenMonth =
    match.end - match.start === 2 &&
    hasValue(tokens[match.start], 'number') &&
    hasValue(tokens[match.start + 1], 'month') &&
    !hasTag(tokens[match.start - 1], 'deadline');
  return isDayThenMonth && matchDate(tokens, match.start + 1, region) !== null;
}

/** Joins "Monday, 18 February", "2 weeks from Friday" and "कल से चार दिन बाद". */
function joinMatches(
  tokens: readonly Token[],
  first: DateExpression,
  second: DateMatch,
): DateExpression | null {
  const gap = tokens.slice(first.end, second.start);
  const isAdjacent =
    gap.length <= 1 &&
    gap.every((token) => token.key === ',' || hasAnyTag(token, ['dateFiller', 'since']));
  if (!isAdjacent) return null;

  const range = { start: first.start, end: second.end };
  const hasComma = gap[0]?.key === ',';
  if (first.isDuration !== second.isDuration && !hasComma) {
    const [anchor, offset] = first.isDuration ? [second, first] : [first, second];
    return (offset.parts.count ?? 0) > 0 && (anchor.parts.count ?? 0) >= 0
      ? { ...anchor, ...range, offset: offset.parts }
      : null;
  }
  const isWeekdayThenDay = first.parts.weekday !== undefined && second.parts.day !== undefined;
  return isWeekdayThenDay ? { ...second, ...range } : null;
}

/** The number in "Friday 18" is a day only if the next 18th is a Friday; otherwise it is an amount. */
function addDayToWeekday(
  tokens: readonly Token[],
  match: DateMatch,
  today: CalendarDate,
): DateMatch {
  const dayIndex = hasTag(tokens[match.end], 'dateFiller') ? match.end + 1 : match.end;
const dayParts = hasValue(tokens[match.end - 1], 'weekday') ? bareDay(tokens, dayIndex) : null;
  const date = dayParts && resolveDate(dayParts, today, 1);
  if (!date || getWeekday(date) !== match.parts.weekday) return match;
  return { ...match, parts: dayParts, end: dayIndex + 1 };
}

function findExpressions(
  tokens: readonly Token[],
  { region, referenceDate }: QuickAddContext,
): DateExpression[] {
  const expressions: DateExpression[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const patternMatch = matchDate(tokens, index, region);
    const match = patternMatch && addDayToWeekday(tokens, patternMatch, referenceDate);
    if (!match || isPersonName(tokens, match) || isAmountBeforeDate(tokens, match, region))
      continue;
    const previousExpression = expressions.at(-1);
    const joinedExpression = previousExpression && joinMatches(tokens, previousExpression, match);
    if (joinedExpression) expressions.pop();
    expressions.push(joinedExpression ?? match);
    index = match.end - 1;
  }
  return expressions;
}

function resolveExpression(
  sentence: Sentence,
  expression: DateExpression,
  today: CalendarDate,
): Partial<Dates> | null {
  const { parts, offset, start } = expression;
  const isShifted = (parts.count ?? 0) !== 0 && !hasTag(sentence.tokens[start], 'tenseDependent');
  const isPast = isShifted
    ? (parts.count ?? 0) < 0
    : !offset && findTense(sentence, expression) === 'past';
  const signedParts = isPast && parts.count ? { ...parts, count: -Math.abs(parts.count) } : parts;

  const anchorDate = resolveDate(signedParts, today, isPast ? -1 : 1);
  const date = anchorDate && offset ? resolveDate(offset, anchorDate, 1) : anchorDate;
  if (date === null || !isCalendarDate(date)) return null;

  const isStart = date === today ? isPast : date < today;
  return isStart && !hasDeadlineMarker(sentence, expression)
    ? { startedAt: date }
    : { promisedDate: date };
}

/** Consumes "at 5", "5 pm" and "17:30", so that they are neither amounts nor part of the title. */
function consumeTimes(tokens: readonly Token[]): void {
  tokens.forEach((token, index) => {
    const isClockTime = token.type === 'digitGroups' && token.text.includes(':');
    const isHour = (token.term?.values.number ?? Infinity) <= 24 && token.field === null;
    if ((isClockTime || isHour) && hasTag(tokens[index + 1], 'afterTime')) {
      consumeTokens(tokens, { start: index, end: index + 2 }, 'date');
    } else if (isClockTime || (isHour && hasTag(tokens[index - 1], 'beforeTime'))) {
      token.field = 'date';
    } else if (hasTag(token, 'timeOfDay') && tokens[index - 1]?.field === 'date') {
      token.field = 'date';
    }
  });
}

/** Consumes every date expression. The first date of each field wins. */
export function extractDates(sentence: Sentence, context: QuickAddContext): Dates {
  const dates: Dates = { promisedDate: null, startedAt: null };
  for (const expression of findExpressions(sentence.tokens, context)) {
    const resolvedDates = resolveExpression(sentence, expression, context.referenceDate);
    consumeTokens(sentence.tokens, expression, 'date');
    dates.promisedDate ??= resolvedDates?.promisedDate ?? null;
    dates.startedAt ??= resolvedDates?.startedAt ?? null;
  }
  consumeTimes(sentence.tokens);
  return dates;
}
