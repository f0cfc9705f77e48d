import { isCurrencyCode } from '../../money';
import { getKnownNameIndex } from '../person/knownNames';
import type { QuickAddContext } from '../quickAddContext';
import { INTERNATIONAL, type Tag } from '../vocabulary';
import { detectLanguages } from './detectLanguages';
import { EMPTY_TERM, getLexicon, type Lexicon } from './lexicon';
import { mergeNumbers } from './mergeNumbers';
import { findLongestPhrase, type PhraseIndex, type PhraseMatch } from './phraseIndex';
import { splitClitics } from './splitClitics';
import { splitText } from './splitText';
import {
  areAttached,
  hasAnyTag,
  hasValue,
  isCurrency,
  isNumberSuffix,
  mergeTokens,
  type Term,
  type Token,
} from './token';

export interface Sentence {
  text: string;
  tokens: Token[];
  isVerbFinal: boolean;
}

/** ISO 4217 codes that are also words or names. */
const WORD_LIKE_CODES = /^(?:all|amd|bam|bob|cup|mop|ron|sos|top)$/i;
const WORD_LIKE_LOWER_CASE_CODES = /^(?:cop|gel|mad|pen|rub|try|ves)$/;
const ABBREVIATION_TAGS: Tag[] = ['namePrefix', 'identifier'];
const MAX_ABBREVIATION_LENGTH = 4;

/** The longest phrase wins, and among equals the first lexicon. */
function findTerm(
  lexicons: readonly Lexicon[],
  tokens: readonly Token[],
  index: number,
): PhraseMatch<Term> | null {
  let bestMatch: PhraseMatch<Term> | null = null;
  for (const lexicon of lexicons) {
    const match = findLongestPhrase(lexicon, tokens, index);
    if (match && match.tokenCount > (bestMatch?.tokenCount ?? 0)) bestMatch = match;
  }
  return bestMatch;
}

/** The "k" of "5k" is a thousand, although romanised Urdu has a word "k". */
function findNumberSuffix(tokens: readonly Token[], index: number): PhraseMatch<Term> | null {
  return isNumberSuffix(tokens, index)
    ? findLongestPhrase(getLexicon(INTERNATIONAL), tokens, index)
    : null;
}

function getCurrencyCodeTerm({ text }: Token, defaultCurrency: string): Term | null {
  const code = text === text.toLowerCase() ? text.toUpperCase() : text;
  if (!isCurrencyCode(code)) return null;
  const isWord = WORD_LIKE_CODES.test(text) || WORD_LIKE_LOWER_CASE_CODES.test(text);
  return isWord && code !== defaultCurrency ? null : { ...EMPTY_TERM, currencies: [code] };
}

function isAbbreviation(token: Token | undefined): boolean {
  if (token?.type !== 'word' || token.text.length > MAX_ABBREVIATION_LENGTH) return false;
  const isDateName = hasValue(token, 'month') || hasValue(token, 'weekday');
  return isCurrency(token) || isDateName || hasAnyTag(token, ABBREVIATION_TAGS);
}

/** A known name that is also a term stays a term in "by May 3". */
function isUsedAsTerm(term: Term | undefined, previousToken: Token | undefined): boolean {
  if (!term || term.tags.has('name') || term.tags.has('role')) return false;
  return hasAnyTag(previousToken, ['deadline', 'dateFiller', 'beforeDay', 'next', 'previous']);
}

function lookUpPhrases(
  words: readonly Token[],
  lexicons: readonly Lexicon[],
  knownNames: PhraseIndex<string>,
  defaultCurrency: string,
): Token[] {
  const tokens: Token[] = [];
  const matchedNames = new Set<string>();
  for (let start = 0; start < words.length;) {
    const termMatch = findNumberSuffix(words, start) ?? findTerm(lexicons, words, start);
    const nameMatch = findLongestPhrase(knownNames, words, start);
    const isName =
      nameMatch !== null &&
      nameMatch.tokenCount >= (termMatch?.tokenCount ?? 0) &&
      !matchedNames.has(nameMatch.entry) &&
      !isUsedAsTerm(termMatch?.entry, tokens.at(-1));
    const end = start + ((isName ? nameMatch : termMatch)?.tokenCount ?? 1);
    const token = mergeTokens(words.slice(start, end));
    start = end;

    if (isName) {
      token.knownName = nameMatch.entry;
      matchedNames.add(nameMatch.entry);
    } else {
      token.term = termMatch?.entry ?? getCurrencyCodeTerm(token, defaultCurrency);
    }
    const previousToken = tokens.at(-1);
    const isAbbreviationDot =
      token.key === '.' && areAttached(previousToken, token) && isAbbreviation(previousToken);
    if (previousToken && isAbbreviationDot) previousToken.end = token.end;
    else tokens.push(token);
  }
  return tokens;
}

/** Returns one token for each known name, vocabulary phrase, number, other word and symbol. */
export function tokenizeText(text: string, context: QuickAddContext): Sentence {
  let words = splitText(text);
  const vocabularies = detectLanguages(words, context.locale);
  const lexicons = vocabularies.map(getLexicon);
  const knownNames = getKnownNameIndex(context.knownPersonNames);

  const indexes = [...lexicons, knownNames];
  const isListed = (key: string): boolean =>
    indexes.some(({ entries, prefixes }) => entries.has(key) || prefixes.has(key));
  for (const { clitics } of vocabularies) {
    if (clitics) words = splitClitics(words, clitics, isListed);
  }

  const tokens = lookUpPhrases(words, lexicons, knownNames, context.defaultCurrency);
  return { text, tokens: mergeNumbers(tokens), isVerbFinal: vocabularies[0]?.isVerbFinal ?? false };
}
