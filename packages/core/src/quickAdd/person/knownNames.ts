import { createPhraseIndex, type PhraseIndex } from '../tokens/phraseIndex';
import { splitText } from '../tokens/splitText';

const NO_NAMES: readonly string[] = [];
const indexCache = new WeakMap<readonly string[], PhraseIndex<string>>();

export function toNameKey(name: string): string {
  return splitText(name)
    .map((token) => token.key)
    .join(' ');
}

/** Maps the key of each name to its spelling. Of two spellings of a name, the first wins. */
export function getKnownNameIndex(names = NO_NAMES): PhraseIndex<string> {
  let index = indexCache.get(names);
  if (!index) {
    const namesByKey = new Map<string, string>();
    for (const name of names) {
      const key = toNameKey(name);
      if (/\p{L}/u.test(key) && !namesByKey.has(key)) namesByKey.set(key, name.trim());
    }
    index = createPhraseIndex(namesByKey);
    indexCache.set(names, index);
  }
  return index;
}

export function getKnownSpelling(name: string, knownNames?: readonly string[]): string {
  return getKnownNameIndex(knownNames).entries.get(toNameKey(name)) ?? name;
}
