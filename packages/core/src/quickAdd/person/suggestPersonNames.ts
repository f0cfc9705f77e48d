import { MAX_LENGTHS } from '../../contracts';
import { getKnownNameIndex, toNameKey } from './knownNames';

const MAX_SUGGESTION_COUNT = 4;
/** A word before the last one is complete, so a shorter one ("a", "me") is not a partial name. */
const MIN_COMPLETE_WORD_LENGTH = 3;
const MAX_WORD_COUNT = 12;

/**
 * Returns the known names that have a word starting with the word being typed, then those that
 * contain an earlier word of `text`. Equal matches keep the order of `knownPersonNames`, and a
 * name that `text` already contains in full is left out.
 */
export function suggestPersonNames(text: string, knownPersonNames: readonly string[]): string[] {
  const textKey = toNameKey(text.slice(0, MAX_LENGTHS.quickAddText));
  if (textKey === '') return [];
  const words = textKey.split(' ').slice(-MAX_WORD_COUNT);
  const partialWord = /\s$/.test(text) ? undefined : words.pop();
  const completeWords = words
    .filter((word) => word.length >= MIN_COMPLETE_WORD_LENGTH)
    .map((word) => ` ${word} `);

  const prefixMatches: string[] = [];
  const wordMatches: string[] = [];
  for (const [key, name] of getKnownNameIndex(knownPersonNames).entries) {
    const paddedKey = ` ${key} `;
    const isPrefixMatch = partialWord !== undefined && paddedKey.includes(` ${partialWord}`);
    if (!isPrefixMatch && !completeWords.some((word) => paddedKey.includes(word))) continue;
    if (!` ${textKey} `.includes(paddedKey))
      (isPrefixMatch ? prefixMatches : wordMatches).push(name);
    if (prefixMatches.length === MAX_SUGGESTION_COUNT) break;
  }
  return [...prefixMatches, ...wordMatches].slice(0, MAX_SUGGESTION_COUNT);
}
