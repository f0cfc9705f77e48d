import { isCalendarDate, type CalendarDate } from '../../calendar';
import type { QuickAddContext } from '../quickAddContext';
import { consumeTokens, getValue, hasAnyTag, hasTag, type Token } from '../tokens/token';
import type { Sentence } from '../tokens/tokenize';
import { findDateExpressions, type DateExpression } from './dateExpressions';
import { resolveDate } from './resolveDate';
import { findTense, hasDeadlineMarker } from './tense';

const MAX_HOUR = 24;

interface Dates {
  promisedDate: CalendarDate | null;
  startedAt: CalendarDate | null;
}

/** "3 days ago" states its own direction, whereas the verb decides for "Friday" and "कल". */
function isPastExpression(sentence: Sentence, expression: DateExpression): boolean {
  const { count = 0 } = expression.parts;
  if (count !== 0 && !hasTag(sentence.tokens[expression.start], 'tenseDependent')) return count < 0;
  return !expression.offset && findTense(sentence, expression) === 'past';
}

function resolveExpression(
  sentence: Sentence,
  expression: DateExpression,
  today: CalendarDate,
): Partial<Dates> | null {
  const { parts, offset } = expression;
  const isPast = isPastExpression(sentence, expression);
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
    const isHour = (getValue(token, 'number') ?? Infinity) <= MAX_HOUR && token.field === null;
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
  for (const expression of findDateExpressions(sentence.tokens, context)) {
    const resolvedDates = resolveExpression(sentence, expression, context.referenceDate);
    const hasPostposition =
      sentence.isVerbFinal && hasAnyTag(sentence.tokens[expression.end], ['oblique', 'deadline']);
    consumeTokens(
      sentence.tokens,
      { ...expression, end: expression.end + (hasPostposition ? 1 : 0) },
      'date',
    );
    dates.promisedDate ??= resolvedDates?.promisedDate ?? null;
    dates.startedAt ??= resolvedDates?.startedAt ?? null;
  }
  consumeTimes(sentence.tokens);
  return dates;
}
