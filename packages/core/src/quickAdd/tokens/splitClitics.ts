import type { Vocabulary } from '../vocabulary';
import type { Token } from './token';

type Clitics = NonNullable<Vocabulary['clitics']>;
type IsListed = (key: string) => boolean;

const MIN_STEM_LENGTH = 2;
const MIN_NAME_LENGTH = 3;
/** One letter with its vowel marks and tatweel. */
const FIRST_LETTER = /^.(?:\u0640|\p{M})*/u;

/** Returns the listed form of `key`, which may lack the article, or `null`. */
function findListedKey(key: string, { article }: Clitics, isListed: IsListed): string | null {
  if (isListed(key)) return key;
  const stem = key.slice(article.length);
  return key.startsWith(article) && stem.length > MIN_STEM_LENGTH && isListed(stem) ? stem : null;
}

function splitFirstLetter(token: Token): [prefix: Token, stem: Token] {
  const prefixText = FIRST_LETTER.exec(token.text)?.[0] ?? '';
  const boundary = token.start + prefixText.length;
  return [
    { ...token, text: prefixText, key: token.key.charAt(0), end: boundary },
    {
      ...token,
      text: token.text.slice(prefixText.length),
      key: token.key.slice(1),
      start: boundary,
    },
  ];
}

/** Returns `null` unless removing at most `maxPrefixCount` prefixes leaves a listed word. */
function splitListedWord(
  token: Token,
  clitics: Clitics,
  isListed: IsListed,
  maxPrefixCount: number,
): Token[] | null {
  const key = findListedKey(token.key, clitics, isListed);
  if (key !== null) return [{ ...token, key }];

  const hasPrefix = clitics.prefixes.includes(token.key.charAt(0));
  if (maxPrefixCount === 0 || !hasPrefix || token.key.length <= MIN_STEM_LENGTH) return null;
  const [prefix, stem] = splitFirstLetter(token);
  const stemTokens = splitListedWord(stem, clitics, isListed, maxPrefixCount - 1);
  return stemTokens && [prefix, ...stemTokens];
}

/** Separates attached particles, as in "وسيدفع" and "لسارة", from the words that they precede. */
export function splitClitics(
  tokens: readonly Token[],
  clitics: Clitics,
  isListed: IsListed,
): Token[] {
  return tokens.flatMap((token) => {
    const listedTokens = splitListedWord(token, clitics, isListed, 2);
    if (listedTokens) return listedTokens;

    const { key } = token;
    const isDativeName =
      key.startsWith(clitics.dative) &&
      key.charAt(1) !== clitics.dative &&
      key.length > MIN_NAME_LENGTH;
    return isDativeName ? splitFirstLetter(token) : token;
  });
}
