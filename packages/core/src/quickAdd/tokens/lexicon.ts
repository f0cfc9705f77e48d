import type { PhraseList, ValueType, Vocabulary } from '../vocabulary';
import { createPhraseIndex, type PhraseIndex } from './phraseIndex';
import { toKey } from './splitText';
import type { Term } from './token';

export type Lexicon = PhraseIndex<Term>;

export const EMPTY_TERM: Term = { tags: new Set(), values: {}, currencies: [] };

const lexiconCache = new Map<Vocabulary, Lexicon>();

function expandAlternatives(pattern: string): string[] {
  const start = pattern.indexOf('{');
  if (start === -1) return [pattern];
  const end = pattern.indexOf('}', start);
  const head = pattern.slice(0, start);
  const tails = expandAlternatives(pattern.slice(end + 1));
  const alternatives = pattern.slice(start + 1, end).split('|');
  return alternatives.flatMap((alternative) => tails.map((tail) => head + alternative + tail));
}

function listPhrases(phraseList: PhraseList): string[] {
  return toKey(phraseList)
    .split(',')
    .flatMap(expandAlternatives)
    .map((phrase) => phrase.replace(/ {2,}/g, ' ').trim());
}

function mergeTerms(first: Term, second: Term): Term {
  return {
    tags: new Set([...first.tags, ...second.tags]),
    values: { ...first.values, ...second.values },
    currencies: [...first.currencies, ...second.currencies],
  };
}

function buildLexicon(vocabulary: Vocabulary): Lexicon {
  const terms = new Map<string, Term>();
  const addPhrases = (phraseList: PhraseList, properties: Partial<Term>): void => {
    const term = { ...EMPTY_TERM, ...properties };
    for (const phrase of listPhrases(phraseList)) {
      const existingTerm = terms.get(phrase);
      terms.set(phrase, existingTerm ? mergeTerms(existingTerm, term) : term);
    }
  };

  for (const [type, phrasesByValue] of Object.entries(vocabulary.values)) {
    for (const [value, phraseList] of Object.entries(phrasesByValue)) {
      addPhrases(phraseList, { values: { [type as ValueType]: Number(value) } });
    }
  }
  for (const [codes, phraseList] of Object.entries(vocabulary.currencies)) {
    addPhrases(phraseList, { currencies: codes.split(' ') });
  }
  for (const [tags, phraseList] of vocabulary.phrases)
    addPhrases(phraseList, { tags: new Set(tags) });
  return createPhraseIndex(terms);
}

/** Built on first use, so that importing the package costs nothing and unused scripts never do. */
export function getLexicon(vocabulary: Vocabulary): Lexicon {
  let lexicon = lexiconCache.get(vocabulary);
  if (!lexicon) {
    lexicon = buildLexicon(vocabulary);
    lexiconCache.set(vocabulary, lexicon);
  }
  return lexicon;
}
