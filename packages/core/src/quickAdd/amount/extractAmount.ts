import {
  getCurrencyExponent,
  isCurrencyCode,
  MAX_AMOUNT_MINOR_UNITS,
  parseAmount,
  type CurrencyCode,
  type Money,
} from '../../money';
import type { QuickAddContext } from '../quickAddContext';
import { consumeTokens, getValue, hasTag, isUnconsumedNumber, type Token } from '../tokens/token';
import { findTopic, isBareAmount } from './bareNumber';
import { readCurrencyAmount, type AmountMatch } from './currencyAmount';
import { selectAmount } from './selectAmount';

/** "a dollar", but not "a $20 ticket". */
function isArticleBeforeWord(tokens: readonly Token[], index: number): boolean {
  return (
    hasTag(tokens[index], 'one') &&
    tokens[index + 1]?.type === 'word' &&
    !isUnconsumedNumber(tokens[index + 2])
  );
}

function findAmountMatches(tokens: readonly Token[]): AmountMatch[] {
  const topic = findTopic(tokens);
  const matches: AmountMatch[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const isNumber = isUnconsumedNumber(tokens[index]);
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
  { numberToken, subunitCount = 0, portion = 0 }: AmountMatch,
  currency: CurrencyCode,
  locale: string,
): number | null {
  if (!numberToken) return subunitCount;
  const minorUnitsPerUnit = 10 ** getCurrencyExponent(currency);
  const wholeMinorUnits =
    numberToken.type === 'digits'
      ? parseAmount(numberToken.text, { currency, locale })
      : (getValue(numberToken, 'number') ?? 1) * minorUnitsPerUnit;
  if (wholeMinorUnits === null) return null;
  return Math.round(wholeMinorUnits + portion * minorUnitsPerUnit + subunitCount);
}

function toMoney(match: AmountMatch, context: QuickAddContext): Money | null {
  const currency = resolveCurrency(match.currencyToken, context);
  const amountMinorUnits = toMinorUnits(match, currency, context.locale);
  if (!amountMinorUnits || amountMinorUnits > MAX_AMOUNT_MINOR_UNITS) return null;
  return { amountMinorUnits, currency };
}

/** Consumes the amount owed. `money` is `null` unless one valid amount is the whole debt. */
export function extractAmount(
  tokens: readonly Token[],
  context: QuickAddContext,
): { money: Money | null; hasAnyAmount: boolean } {
  const matches = findAmountMatches(tokens);
  const match = selectAmount(tokens, matches);
  const money = match && toMoney(match, context);
  if (match && money) consumeTokens(tokens, match, 'amount');
  return { money, hasAnyAmount: matches.length > 0 };
}
