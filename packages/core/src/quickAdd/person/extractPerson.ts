import {
  consumeTokens,
  containsAnyTag,
  hasAnyTag,
  hasTag,
  isCapitalized,
  type Token,
  type TokenRange,
} from '../tokens/token';
import type { Sentence } from '../tokens/tokenize';
import type { Tag } from '../vocabulary';
import { findNameRanges } from './nameRanges';
import { isListedName, isNameWord } from './nameWords';
import { findPhraseStart, scoreName } from './scoreName';

export interface Person extends TokenRange {
  name: string;
}

/** A debt or a promise always has a counterparty, so less evidence identifies it. */
const MIN_SCORES = { withCounterparty: 1, otherwise: 2 };
const COUNTERPARTY_TAGS: Tag[] = [
  'debt',
  'loan',
  'promise',
  'task',
  'possession',
  'reply',
  'refund',
];

function isAllCapitals(text: string): boolean {
  return text === text.toUpperCase() && /[A-Z]{2} [A-Z]{2}/.test(text);
}

function findFirstWordIndex(tokens: readonly Token[]): number {
  return tokens.findIndex(
    (token) => token.type !== 'symbol' && token.field !== 'date' && !hasTag(token, 'adverb'),
  );
}

/** The "neighbour" of "my neighbour Tom". */
function isRoleBeforeName(tokens: readonly Token[], { end }: TokenRange): boolean {
  if (!hasTag(tokens[end - 1], 'role') || !isNameWord(tokens, end)) return false;
  return (
    isCapitalized(tokens[end]) ||
    isListedName(tokens[end]) ||
    hasTag(tokens[end + 1], 'afterPerson')
  );
}

/** The "Dining" of "Dining table delivery", which only its position capitalises. */
function isLeadingAdjective(tokens: readonly Token[], { start, end }: TokenRange): boolean {
  if (start > 0 || end > 1 || isListedName(tokens[start])) return false;
  const precedesNoun =
    hasAnyTag(tokens[end], ['object', 'noun']) &&
    !hasAnyTag(tokens[end], ['delivery', 'approval', 'refund']);
  return precedesNoun && containsAnyTag(tokens, ['delivery', 'transit', 'approval']);
}

function findBestRange({ text, tokens }: Sentence): TokenRange | null {
  const hasCase = !isAllCapitals(text);
  const firstWordIndex = findFirstWordIndex(tokens);
  const hasCounterparty =
    tokens.some(({ field }) => field === 'amount') || containsAnyTag(tokens, COUNTERPARTY_TAGS);

  const minScore = hasCounterparty ? MIN_SCORES.withCounterparty : MIN_SCORES.otherwise;

  const [best] = findNameRanges(tokens, hasCase)
    .filter((range) => !isRoleBeforeName(tokens, range) && !isLeadingAdjective(tokens, range))
    .map((range) => ({ range, score: scoreName(tokens, range, firstWordIndex, hasCase) }))
    .sort((first, second) => second.score - first.score);
  return best && best.score >= minScore ? best.range : null;
}

/** Consumes the name that its form and its neighbours support best, and among equals the first. */
export function extractPerson(sentence: Sentence): Person | null {
  const range = findBestRange(sentence);
  if (!range) return null;

  const { text, tokens } = sentence;
  const [firstToken, lastToken] = [tokens[range.start], tokens[range.end - 1]];
  const knownName = firstToken === lastToken ? firstToken?.knownName : null;
  const phraseRange = { start: findPhraseStart(tokens, range.start), end: range.end };
  consumeTokens(tokens, phraseRange, 'person');
  return { ...phraseRange, name: knownName ?? text.slice(firstToken?.start, lastToken?.end) };
}
