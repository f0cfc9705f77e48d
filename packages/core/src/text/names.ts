export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}

/** Returns one letter for scripts without case, because two Arabic initials join into a word. */
export function getInitials(fullName: string): string {
  const letters = fullName.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const [firstLetter = '', ...otherLetters] = letters;
  const isCased = firstLetter.toUpperCase() !== firstLetter.toLowerCase();
  const lastLetter = isCased ? (otherLetters.at(-1) ?? '') : '';
  return `${firstLetter}${lastLetter}`.toUpperCase();
}
