import { getWeekday, type CalendarDate } from '../../calendar';
import { hasTag, hasValue, type Token } from '../tokens/token';
import type { DateMatch } from './matchDate';
import { matchBareDay, MAX_OCCURRENCE } from './numberSymbols';
import { resolveDate } from './resolveDate';

/** The number in "Friday 18" is a day only if the next 18th is a Friday; otherwise it is an amount. */
function addDayToWeekday(
  tokens: readonly Token[],
  match: DateMatch,
  today: CalendarDate,
): DateMatch {
  const dayIndex = hasTag(tokens[match.end], 'dateFiller') ? match.end + 1 : match.end;
  const dayParts = hasValue(tokens[match.end - 1], 'weekday')
    ? matchBareDay(tokens, dayIndex)
    : null;
  const date = dayParts && resolveDate(dayParts, today, 1);
  if (!date || getWeekday(date) !== match.parts.weekday) return match;
  return { ...match, parts: dayParts, end: dayIndex + 1 };
}

/** "الاثنين الثاني من سبتمبر" is Monday the 2nd if that day is a Monday, and else the second Monday. */
function readDayAsOccurrence(
  tokens: readonly Token[],
  match: DateMatch,
  today: CalendarDate,
): DateMatch {
  const { day, weekday } = match.parts;
  if (day === undefined || day > MAX_OCCURRENCE) return match;
  const hasOrdinalAfterWeekday = tokens
    .slice(match.start, match.end)
    .some(
      (token, offset) =>
        hasValue(token, 'weekday') && hasValue(tokens[match.start + offset + 1], 'ordinal'),
    );
  const date = hasOrdinalAfterWeekday ? resolveDate(match.parts, today, 1) : null;
  if (!date || getWeekday(date) === weekday) return match;
  return { ...match, parts: { ...match.parts, day: undefined, occurrence: day } };
}

/** Uses the calendar to decide what a number after a weekday means. */
export function resolveWeekdayNumber(
  tokens: readonly Token[],
  match: DateMatch,
  today: CalendarDate,
): DateMatch {
  return addDayToWeekday(tokens, readDayAsOccurrence(tokens, match, today), today);
}
