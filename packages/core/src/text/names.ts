/** Titles, articles and first halves of compound names, which do not name anybody alone. */
const NAME_PREFIX_PATTERN =
  /^(?:\p{L}+\.|mr|mrs|ms|miss|dr|prof|the|uncle|aunt|abu|abdul|sr|sra|don|doña|tío|tía|el|la|श्री|श्रीमती|डॉ\.?|عبد|أبو|ابو|أم|ام|السيد|السيدة|الدكتور|ڈاکٹر)$/iu;

/** Returns the whole name when its first word is a prefix, as in "Dr. Khan". */
export function getFirstName(fullName: string): string {
  const [firstWord = ''] = fullName.trim().split(/\s+/);
  return NAME_PREFIX_PATTERN.test(firstWord) ? fullName.trim() : firstWord;
}

/** Returns one letter for scripts without case, because two Arabic initials join into a word. */
export function getInitials(fullName: string): string {
  const letters = fullName.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const [firstLetter = '', ...otherLetters] = letters;
  const isCased = firstLetter.toUpperCase() !== firstLetter.toLowerCase();
  const lastLetter = isCased ? (otherLetters.at(-1) ?? '') : '';
  return `${firstLetter}${lastLetter}`.toUpperCase();
}
