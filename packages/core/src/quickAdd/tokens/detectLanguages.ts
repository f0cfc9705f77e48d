import { ENGLISH, INTERNATIONAL, VOCABULARIES, type Script, type Vocabulary } from '../vocabulary';
import { getLexicon } from './lexicon';
import { findLongestPhrase } from './phraseIndex';
import { isNumberSuffix, type Token } from './token';

/** Less than one word, so that the app's language only breaks a tie. */
const LOCALE_BONUS = 0.4;
/** Other languages borrow English nouns and dates, so those say little about the grammar. */
const CONTENT_WORD_WEIGHT = 0.5;

export function getScript(token: Token): Script {
  if (token.key >= '\u0900' && token.key < '\u0980') return 'devanagari';
  return token.key >= '\u0600' && token.key < '\u0780' ? 'arabic' : 'latin';
}

function scoreVocabulary(vocabulary: Vocabulary, tokens: readonly Token[]): number {
  const lexicon = getLexicon(vocabulary);
  let score = 0;
  for (let index = 0; index < tokens.length;) {
    const match = findLongestPhrase(lexicon, tokens, index);
    if (match && !isNumberSuffix(tokens, index)) {
      const { tags } = match.entry;
      const isContentWord =
        tags.size === 0 || tags.has('noun') || tags.has('object') || tags.has('name');
      score += match.tokenCount * (isContentWord ? CONTENT_WORD_WEIGHT : 1);
    }
    index += match?.tokenCount ?? 1;
  }
  return score;
}

/**
 * Returns the vocabularies to read `tokens` with, in order of precedence: the best match for each
 * script that occurs, then English and the international terms, which mix into every language.
 */
export function detectLanguages(tokens: readonly Token[], locale: string): Vocabulary[] {
  const scripts = new Set(tokens.filter(({ type }) => type === 'word').map(getScript));
  const ranking = VOCABULARIES.filter(({ script }) => scripts.has(script))
    .map((vocabulary) => ({
      vocabulary,
      score:
        scoreVocabulary(vocabulary, tokens) +
        (vocabulary.locales.includes(locale) ? LOCALE_BONUS : 0),
    }))
    .sort((first, second) => second.score - first.score)
    .map(({ vocabulary }) => vocabulary);
  const bestPerScript = ranking.filter(
    (vocabulary) => vocabulary === ranking.find(({ script }) => script === vocabulary.script),
  );
  return [...new Set([...bestPerScript, ENGLISH, INTERNATIONAL])];
}
