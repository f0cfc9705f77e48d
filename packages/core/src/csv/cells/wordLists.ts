import { normalizeText } from '../../text';

const MAX_KEY_SOURCE_LENGTH = 100;

/** Lower-case words without accents or punctuation: "Due_Date:" and "dueDate" give "due date". */
export function toWordKey(text: string): string {
  const words = text.slice(0, MAX_KEY_SOURCE_LENGTH).replace(/([a-z])([A-Z])/g, '$1 $2');
  return normalizeText(words.replace(/['’]/g, '').replace(/[^\p{L}\p{M}\p{N}✓✔✅]+/gu, ' '));
}

export interface WordMatch<Value> {
  value: Value;
  /** The phrase's position in its list. */
  rank: number;
  isExact: boolean;
}

export type WordMatcher<Value> = (wordKey: string) => WordMatch<Value> | null;

/**
 * Each list holds comma-separated phrases. A key matches the phrase that it equals, or else the
 * first list with a phrase that it contains. A phrase that starts with `=` must be equalled.
 */
export function createWordMatcher<Value>(
  lists: readonly (readonly [value: Value, phrases: string])[],
): WordMatcher<Value> {
  let entries: { value: Value; rank: number; key: string; mustEqual: boolean }[] | undefined;
  return (wordKey) => {
    // Built on first use, so that the app does not start slower for it.
    entries ??= lists.flatMap(([value, phrases]) =>
      phrases.split(/,\s*/).map((phrase, rank) => ({
        value,
        rank,
        key: ` ${toWordKey(phrase)} `,
        mustEqual: phrase.startsWith('='),
      })),
    );
    const paddedKey = ` ${wordKey} `;
    const entry =
      entries.find(({ key }) => key === paddedKey) ??
      entries.find(({ key, mustEqual }) => !mustEqual && paddedKey.includes(key));
    return entry
      ? { value: entry.value, rank: entry.rank, isExact: entry.key === paddedKey }
      : null;
  };
}
