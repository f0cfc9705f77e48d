import type { CalendarDate } from '../calendar';
import { MAX_LENGTHS, type Direction, type ItemKind } from '../contracts';
import type { CurrencyCode } from '../money';
import { removeBidiControls, truncateText } from '../text';
import { extractAmount } from './amount/extractAmount';
import { buildTitle } from './buildTitle';
import { parseChatMessage } from './chatMessage';
import { classifyDirection } from './classifyDirection';
import { classifyKind } from './classifyKind';
import { extractDates } from './dates/extractDates';
import { getKindName } from './kindNames';
import { extractPerson } from './person/extractPerson';
import { getKnownSpelling } from './person/knownNames';
import type { QuickAddContext } from './quickAddContext';
import { containsTag, hasTag, isUnknownWord } from './tokens/token';
import { tokenize, type Sentence } from './tokens/tokenize';
import { isListedName } from './person/nameRanges';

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

/** Separates the sender from a pasted chat message. Other text has no sender. */
function readSentence(
  text: string,
  context: QuickAddContext,
): { sentence: Sentence; sender: string | null } {
  const message = parseChatMessage(text);
  if (message) {
    const sentence = tokenize(message.body, context);
    const { tokens } = sentence;
    const isSpoken =
      containsTag(tokens, 'addressee') ||
      containsTag(tokens, 'demand') ||
      tokens.some((token) => hasTag(token, 'payable') && hasTag(token, 'future'));
    const isSenderName = (): boolean =>
      tokenize(message.sender, context).tokens.some(
        (token) => isUnknownWord(token) || isListedName(token),
      );
    if (message.hasTimestamp || (isSpoken && isSenderName())) {
      return { sentence, sender: getKnownSpelling(message.sender, context.knownPersonNames) };
    }
  }
  return { sentence: tokenize(text, context), sender: null };
}

/** Reads one note in any supported language. Text past `MAX_LENGTHS.quickAddText` is ignored. */
export function parseQuickAdd(text: string, context: QuickAddContext): ParsedQuickAdd {
  const cleanText = removeBidiControls(truncateText(text, MAX_LENGTHS.quickAddText)).trim();
  const { sentence, sender } = readSentence(cleanText, context);

  const dates = extractDates(sentence, context);
  const money = extractAmount(sentence.tokens, context);
  const person = sender === null ? extractPerson(sentence) : null;
  const kind = classifyKind(sentence.tokens, money !== null);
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
