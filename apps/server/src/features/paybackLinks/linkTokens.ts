import { randomInt } from 'node:crypto';

/** Excludes `-` and `_`, which chat apps read as formatting or drop from the end of a URL. */
const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const TOKEN_LENGTH = 22;
const TOKEN_PATTERN = new RegExp(`^[${TOKEN_ALPHABET}]{${TOKEN_LENGTH}}$`);

/** Has 130 bits of entropy. */
export function createLinkToken(): string {
  const pickCharacter = (): string => TOKEN_ALPHABET.charAt(randomInt(TOKEN_ALPHABET.length));
  return Array.from({ length: TOKEN_LENGTH }, pickCharacter).join('');
}

export function isLinkToken(text: string): boolean {
  return TOKEN_PATTERN.test(text);
}
