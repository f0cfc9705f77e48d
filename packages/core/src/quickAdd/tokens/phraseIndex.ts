import type { Token } from './token';

/** Maps phrases, as space-separated token keys, to entries. */
export interface PhraseIndex<Entry> {
  entries: Map<string, Entry>;
  /** Every proper prefix of a phrase, so that a lookup stops when no phrase can match. */
  prefixes: Set<string>;
}

export interface PhraseMatch<Entry> {
  entry: Entry;
  tokenCount: number;
}

export function createPhraseIndex<Entry>(entries: Map<string, Entry>): PhraseIndex<Entry> {
  const prefixes = new Set<string>();
  for (const phrase of entries.keys()) {
    for (let end = phrase.indexOf(' '); end !== -1; end = phrase.indexOf(' ', end + 1)) {
      prefixes.add(phrase.slice(0, end));
    }
  }
  return { entries, prefixes };
}

export function findLongestPhrase<Entry>(
  { entries, prefixes }: PhraseIndex<Entry>,
  tokens: readonly Token[],
  start: number,
): PhraseMatch<Entry> | null {
  let longestMatch: PhraseMatch<Entry> | null = null;
  let phrase = tokens[start]?.key ?? '';
  for (let tokenCount = 1; ; tokenCount++) {
    const entry = entries.get(phrase);
    if (entry !== undefined) longestMatch = { entry, tokenCount };
    const nextToken = tokens[start + tokenCount];
    if (!nextToken || !prefixes.has(phrase)) return longestMatch;
    phrase = `${phrase} ${nextToken.key}`;
  }
}
