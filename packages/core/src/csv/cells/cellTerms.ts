import { isCurrencyCode, type CurrencyCode } from '../../money';
import { getLexicon } from '../../quickAdd/tokens/lexicon';
import { splitText } from '../../quickAdd/tokens/splitText';
import type { Term } from '../../quickAdd/tokens/token';
import { INTERNATIONAL, VOCABULARIES } from '../../quickAdd/vocabulary';
import type { ImportContext } from '../importResult';

const MAX_TERM_LENGTH = 40;

/** Looks `text` up in Quick Add's vocabularies, and builds each only if the earlier ones miss. */
export function findTerm(text: string, isMatch: (term: Term) => boolean): Term | null {
  if (text.length > MAX_TERM_LENGTH) return null;
  const phrase = splitText(text.replace(/\.$/, ''))
    .map((token) => token.key)
    .join(' ');
  for (const vocabulary of [INTERNATIONAL, ...VOCABULARIES]) {
    const term = getLexicon(vocabulary).entries.get(phrase);
    if (term && isMatch(term)) return term;
  }
  return null;
}

/** The currencies that a code, sign or name can mean, the most likely first. Empty if unknown. */
export function findCurrencies(text: string, context: ImportContext): CurrencyCode[] {
  const code = text.toUpperCase();
  if (isCurrencyCode(code)) return [code];

  const codes = findTerm(text, (term) => term.currencies.length > 0)?.currencies ?? [];
  return [
    ...codes.filter((candidate) => candidate === context.defaultCurrency),
    ...codes.filter((candidate) => candidate.startsWith(context.region)),
    ...codes,
  ].filter(isCurrencyCode);
}
