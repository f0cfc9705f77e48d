import {
  getCurrencyExponent,
  isCurrencyCode,
  MAX_AMOUNT_MINOR_UNITS,
  parseAmount,
  type CurrencyCode,
  type Money,
} from '../../money';
import type { QuickAddContext } from '../quickAddContext';
import { consumeTokens, getValue, hasTag, type Token } from '../tokens/token';
import { findAmountCandidates, type AmountCandidate } from './amountCandidates';

/** A shared name means the default currency, else the region's, else its most common one. */
function resolveCurrency(
  token: Token | undefined,
  { defaultCurrency, region }: QuickAddContext,
): CurrencyCode {
  const codes = token?.term?.currencies.filter(isCurrencyCode) ?? [];
  if (codes.includes(defaultCurrency)) return defaultCurrency;
  return codes.find((code) => code.slice(0, 2) === region) ?? codes[0] ?? defaultCurrency;
}

function getMinorUnits(
  { numberToken }: AmountCandidate,
  currency: CurrencyCode,
  context: QuickAddContext,
): number | null {
  if (!numberToken) return 0;
  if (numberToken.type === 'digits')
    return parseAmount(numberToken.text, { currency, locale: context.locale });
  return Math.round((getValue(numberToken, 'number') ?? 1) * 10 ** getCurrencyExponent(currency));
}

/** A stated remainder outranks a currency, which outranks a verb of owing. */
function scoreCandidate(tokens: readonly Token[], candidate: AmountCandidate): number {
  const neighbors = [tokens[candidate.start - 1], tokens[candidate.end]];
  const isRemainder = neighbors.some((token) => hasTag(token, 'remainder'));
  const followsVerb = hasTag(neighbors[0], 'debt');
  return (isRemainder ? 4 : 0) + (candidate.currencyToken ? 2 : 0) + (followsVerb ? 1 : 0);
}

/** Consumes the most likely amount, and among equals the first. */
export function extractAmount(tokens: readonly Token[], context: QuickAddContext): Money | null {
  const candidate = findAmountCandidates(tokens).reduce<AmountCandidate | null>(
    (best, next) =>
      best && scoreCandidate(tokens, best) >= scoreCandidate(tokens, next) ? best : next,
    null,
  );
  if (!candidate) return null;

  const currency = resolveCurrency(candidate.currencyToken, context);
  const minorUnits = getMinorUnits(candidate, currency, context);
  if (minorUnits === null) return null;
  const amountMinorUnits = minorUnits + candidate.subunitCount;
  const isInRange = amountMinorUnits > 0 && amountMinorUnits <= MAX_AMOUNT_MINOR_UNITS;
  if (!isInRange) return null;

  consumeTokens(tokens, candidate, 'amount');
  return { amountMinorUnits, currency };
}
