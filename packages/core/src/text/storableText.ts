/** NUL and unpaired surrogates, which PostgreSQL rejects. */
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Typed text as it is stored. */
export function cleanInputText(text: string): string {
  return removeUnstorableCharacters(text).trim();
}

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return removeUnstorableCharacters(text.slice(0, maxLength));
}
