import type { CalendarDate } from '../calendar';
import { MAX_LENGTHS, type Direction, type ItemKind } from '../contracts';
import type { CurrencyCode } from '../money';
import { removeBidiControls, truncateText } from '../text';
import { extractAmount } from './amount/extractAmount';
import { buildTitle } from './buildTitle';
import { classifyDirection } from './classifyDirection';
import { classifyKind } from './classifyKind';
import { extractDates } from './dates/extractDates';
import { getKindName } from './kindNames';
import { extractPerson } from './person/extractPerson';
import type { QuickAddContext } from './quickAddContext';
import { readSentence } from './readSentence';
import { containsTag } from './tokens/token';

export interface ParsedQuickAdd {
  kind: ItemKind;
  direction: Direction;
  personName: string | null;
  amountMinorUnits: number | null;
  /** `null` exactly when `amountMinorUnits` is. */
  currency: CurrencyCode | null;
  promisedDate: CalendarDate | null;
  startedAt: CalendarDate | null;
  /** The words that no other field took, or else the kind's name. */
  title: string;
}

/** Reads one note in any supported language. Text past `MAX_LENGTHS.quickAddText` is ignored. */
export function parseQuickAdd(text: string, context: QuickAddContext): ParsedQuickAdd {
  const cleanText = removeBidiControls(truncateText(text, MAX_LENGTHS.quickAddText)).trim();
  const { sentence, sender } = readSentence(cleanText, context);

  const dates = extractDates(sentence, context);
  const { money, hasAnyAmount } = extractAmount(sentence.tokens, context);
  const person = sender === null ? extractPerson(sentence) : null;
  const kind = classifyKind(sentence.tokens, hasAnyAmount);
  const chatDirection = containsTag(sentence.tokens, 'demand') ? 'payable' : 'receivable';
  const personName = sender ?? person?.name ?? null;

  return {
    kind,
    direction: sender === null ? classifyDirection(sentence, person, kind) : chatDirection,
    personName: personName && truncateText(personName, MAX_LENGTHS.personName).trim(),
    amountMinorUnits: money?.amountMinorUnits ?? null,
    currency: money?.currency ?? null,
    ...dates,
    title:
      truncateText(buildTitle(sentence), MAX_LENGTHS.title).trim() ||
      getKindName(kind, context.locale),
  };
}
