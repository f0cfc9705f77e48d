import { expect, test } from 'vitest';
import { getLexicon } from '../tokens/lexicon';
import { splitText } from '../tokens/splitText';
import { INTERNATIONAL, VOCABULARIES } from '.';

test('lists only phrases that the tokenizer can produce', () => {
  const phrases = [...VOCABULARIES, INTERNATIONAL].flatMap((vocabulary) => [
    ...getLexicon(vocabulary).entries.keys(),
  ]);

  const unreachablePhrases = phrases.filter(
    (phrase) => phrase === '' || splitText(phrase).length !== phrase.split(' ').length,
  );

  expect(unreachablePhrases).toEqual([]);
});
