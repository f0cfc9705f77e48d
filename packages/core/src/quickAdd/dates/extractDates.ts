import { addDays, isCalendarDate, type CalendarDate } from '../../calendar';
import type { QuickAddContext } from '../quickAddContext';
import { consumeTokens, containsTag, hasAnyTag, hasTag, type TokenRange } from '../tokens/token';
import type { Sentence } from '../tokens/tokenize';
import { consumeTimes } from './consumeTimes';
import { findDateExpressions, type DateExpression } from './dateExpressions';
import { resolveDate } from './resolveDate';
import { findTense, hasDeadlineMarker, type Tense } from './tense';

const MAX_MISSED_PROMISE_DAY_COUNT = 60;

interface Dates {
  promisedDate: CalendarDate | null;
  startedAt: CalendarDate | null;
}

interface ResolvedDate {
  field: keyof Dates;
  date: CalendarDate;
  tense: Tense | null;
}

/** "3 days ago" states its own direction, whereas the verb decides for "Friday" and "कल". */
function isPastExpression(
  { tokens }: Sentence,
  expression: DateExpression,
  tense: Tense | null,
): boolean {
  const { count = 0 } = expression.parts;
  if (count !== 0 && !hasTag(tokens[expression.start], 'tenseDependent')) return count < 0;
  return !expression.offset && (tense === 'past' || tense === 'overdue');
}

/** "la cena del sábado" and "शनिवार के खाने" date the reason, which may be past or to come. */
function modifiesNoun({ tokens, isVerbFinal }: Sentence, { start, end }: TokenRange): boolean {
  const [marker, noun] = isVerbFinal
    ? [tokens[end], tokens[end + 1]]
    : [tokens[start - 1], tokens[start - 2]];
  const isAwaited = hasAnyTag(noun, ['delivery', 'approval', 'reply', 'refund', 'promise']);
  return hasTag(marker, 'genitive') && hasTag(noun, 'noun') && !isAwaited;
}

/** On 13 January, "promised it by Jan 8" means last week rather than next year. */
function isMissedPromise(
  { tokens }: Sentence,
  { parts }: DateExpression,
  today: CalendarDate,
): boolean {
  if (parts.month === undefined || !containsTag(tokens, 'reported')) return false;
  const date = resolveDate(parts, today, -1);
  return date !== null && date <= today && date >= addDays(today, -MAX_MISSED_PROMISE_DAY_COUNT);
}

function resolveExpression(
  sentence: Sentence,
  expression: DateExpression,
  today: CalendarDate,
): ResolvedDate | null {
  const { parts, offset } = expression;
  const verbTense = findTense(sentence, expression);
  const isMissed = verbTense !== 'past' && isMissedPromise(sentence, expression, today);
  const tense = isMissed ? 'overdue' : verbTense;
  const isPast = isPastExpression(sentence, expression, tense);
  const signedParts = isPast && parts.count ? { ...parts, count: -Math.abs(parts.count) } : parts;

  const anchorDate = resolveDate(signedParts, today, isPast ? -1 : 1);
  const date = anchorDate && offset ? resolveDate(offset, anchorDate, 1) : anchorDate;
  if (date === null || !isCalendarDate(date)) return null;

  if (tense === 'overdue' || hasDeadlineMarker(sentence, expression)) {
    return { field: 'promisedDate', date, tense };
  }
  if (date === today ? isPast : date < today) return { field: 'startedAt', date, tense };
  return modifiesNoun(sentence, expression) ? null : { field: 'promisedDate', date, tense };
}

/** A date with a future verb outranks the others. Returns `null` for "Friday or Monday". */
function selectPromisedDate(candidates: readonly ResolvedDate[]): CalendarDate | null {
  const futureCandidates = candidates.filter(({ tense }) => tense === 'future');
  const [first, ...others] = futureCandidates.length > 0 ? futureCandidates : candidates;
  return first && others.every(({ date }) => date === first.date) ? first.date : null;
}

/** Consumes every date expression and time of day. The first start date wins. */
export function extractDates(sentence: Sentence, context: QuickAddContext): Dates {
  const { tokens, isVerbFinal } = sentence;
  const dates: ResolvedDate[] = [];
  for (const expression of findDateExpressions(tokens, context)) {
    const resolvedDate = resolveExpression(sentence, expression, context.referenceDate);
    const { start, end } = expression;
    if (resolvedDate && !hasTag(tokens[start - 1], 'negation')) dates.push(resolvedDate);
    const hasPostposition = isVerbFinal && hasAnyTag(tokens[end], ['oblique', 'deadline']);
    consumeTokens(tokens, { start, end: hasPostposition ? end + 1 : end }, 'date');
  }
  consumeTimes(tokens);
  return {
    promisedDate: selectPromisedDate(dates.filter(({ field }) => field === 'promisedDate')),
    startedAt: dates.find(({ field }) => field === 'startedAt')?.date ?? null,
  };
}
