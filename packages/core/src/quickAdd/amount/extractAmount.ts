import {
  getCurrencyExponent,
  isCurrencyCode,
  MAX_AMOUNT_MINOR_UNITS,
  parseAmount,
  type CurrencyCode,
  type Money,
} from '../../money';
import type { QuickAddContext } from '../quickAddContext';
import {
  consumeTokens,
  getValue,
  hasAnyTag,
  hasTag,
  isCurrency,
  isFreeNumber,
  type Token,
} from '../tokens/token';
import { findTopic, isBareAmount } from './bareNumber';
import { readCurrencyAmount, type AmountMatch } from './currencyAmount';

/** "a dollar", but not "a $20 ticket". */
function isArticleBeforeWord(tokens: readonly Token[], index: number): boolean {
  return (
    hasTag(tokens[index], 'one') &&
    tokens[index + 1]?.type === 'word' &&
    !isFreeNumber(tokens[index + 2])
  );
}

function findAmountMatches(tokens: readonly Token[]): AmountMatch[] {
  const topic = findTopic(tokens);
  const matches: AmountMatch[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const isNumber = isFreeNumber(tokens[index]);
    if (!isNumber && !isArticleBeforeWord(tokens, index)) continue;

    const currencyMatch = readCurrencyAmount(tokens, index);
    if (currencyMatch) {
      matches.push(currencyMatch);
      index = currencyMatch.end - 1;
    } else if (isNumber && isBareAmount(tokens, index, topic)) {
      matches.push({ numberToken: tokens[index], start: index, end: index + 1 });
    }
  }
  return matches;
}

/** Neither number of "20 of the 50" or "10% of 500" is what is owed. */
function isInPartitive(tokens: readonly Token[], { start, end }: AmountMatch): boolean {
  const nextIndex = hasTag(tokens[end + 1], 'determiner') ? end + 2 : end + 1;
  const isPart =
    hasTag(tokens[end], 'partitive') &&
    (isFreeNumber(tokens[nextIndex]) || isCurrency(tokens[nextIndex]));

  const markerIndex = hasTag(tokens[start - 1], 'partitive') ? start - 1 : start - 2;
  const partToken = tokens[markerIndex - 1];
  const followsPart =
    isFreeNumber(partToken) ||
    partToken?.type === 'digitGroups' ||
    partToken?.key === '%' ||
    hasTag(partToken, 'half');
  return isPart || (hasTag(tokens[markerIndex], 'partitive') && followsPart);
}

/** A stated remainder outranks a currency, which outranks a word such as "owes". */
function scoreMatch(tokens: readonly Token[], { start, end, currencyToken }: AmountMatch): number {
  const isRemainder = hasTag(tokens[start - 1], 'remainder') || hasTag(tokens[end], 'remainder');
  const followsCue = hasAnyTag(tokens[start - 1], ['debt', 'money', 'refund']);
  return (isRemainder ? 4 : 0) + (currencyToken ? 2 : 0) + (followsCue ? 1 : 0);
}

/** A shared name means the default currency, else the region's, else its most common one. */
function resolveCurrency(
  token: Token | undefined,
  { defaultCurrency, region }: QuickAddContext,
): CurrencyCode {
  const codes = token?.term?.currencies.filter(isCurrencyCode) ?? [];
  if (codes.includes(defaultCurrency)) return defaultCurrency;
  return codes.find((code) => code.slice(0, 2) === region) ?? codes[0] ?? defaultCurrency;
}

function toMinorUnits(
  numberToken: Token | undefined,
  currency: CurrencyCode,
  locale: string,
): number | null {
  if (!numberToken) return 0;
  if (numberToken.type === 'digits') return parseAmount(numberToken.text, { currency, locale });
  return Math.round((getValue(numberToken, 'number') ?? 1) * 10 ** getCurrencyExponent(currency));
}

/** Consumes the most likely amount, and among equals the first. */
export function extractAmount(tokens: readonly Token[], context: QuickAddContext): Money | null {
  let bestMatch: AmountMatch | null = null;
  for (const match of findAmountMatches(tokens)) {
    if (isInPartitive(tokens, match)) continue;
    if (!bestMatch || scoreMatch(tokens, match) > scoreMatch(tokens, bestMatch)) bestMatch = match;
  }
  if (!bestMatch) return null;

  const currency = resolveCurrency(bestMatch.currencyToken, context);
  const minorUnits = toMinorUnits(bestMatch.numberToken, currency, context.locale);
  if (minorUnits === null) return null;
  const amountMinorUnits = minorUnits + (bestMatch.subunitCount ?? 0);
  if (amountMinorUnits <= 0 || amountMinorUnits > MAX_AMOUNT_MINOR_UNITS) return null;

  consumeTokens(tokens, bestMatch, 'amount');
  return { amountMinorUnits, currency };
}
