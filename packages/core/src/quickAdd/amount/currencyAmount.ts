import { getAddedPortion } from '../tokens/readCount';
import {
  areAttached,
  getValue,
  hasAnyTag,
  hasTag,
  isCurrency,
  isUnconsumedNumber,
  isNounLike,
  isUnknownWord,
  type Token,
  type TokenRange,
} from '../tokens/token';

export interface AmountMatch extends TokenRange {
  /** Absent in an amount of subunits alone: "99 cents". */
  numberToken?: Token;
  currencyToken?: Token;
  /** The "45 cents" of "13 dollars and 45 cents". */
  subunitCount?: number;
  /** The 0.5 of "un euro y medio". */
  portion?: number;
}

/** "usd$ 15" has two. */
const MAX_PREFIX_COUNT = 2;

function isPrefixCurrency(token: Token | undefined): boolean {
  return token?.field === null && isCurrency(token) && !hasAnyTag(token, ['alsoName', 'subunit']);
}

/** "20 pound dumbbells" and "5 pounds of flour" are weights. */
function isWeight(tokens: readonly Token[], unitIndex: number): boolean {
  const nextToken = tokens[unitIndex + 1];
  const precedesNoun = hasTag(nextToken, 'object') || nextToken?.key === 'of';
  const isAttribute = isUnknownWord(nextToken) && hasTag(tokens[unitIndex - 2], 'determiner');
  return hasTag(tokens[unitIndex], 'measure') && (precedesNoun || isAttribute);
}

function isSuffixCurrency(tokens: readonly Token[], index: number): boolean {
  const [previousToken, token, nextToken] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token?.field !== null || !isCurrency(token) || isWeight(tokens, index)) return false;
  if (!isUnconsumedNumber(nextToken) || areAttached(previousToken, token)) return true;
  // In "iPhone 13 $500" the sign belongs to the second number.
  return !hasAnyTag(tokens[index - 2], ['identifier', 'model']) && !areAttached(token, nextToken);
}

/** Reads "and 45 cents", or with `isUnitOptional` also the "50" of "15 dollars 50". */
function readSubunits(
  tokens: readonly Token[],
  start: number,
  isUnitOptional: boolean,
): { subunitCount: number; end: number } | null {
  const index = hasAnyTag(tokens[start], ['and', 'beforeSubunit']) ? start + 1 : start;
  const subunitCount = isUnconsumedNumber(tokens[index])
    ? getValue(tokens[index], 'number')
    : undefined;
  if (subunitCount === undefined || !Number.isInteger(subunitCount)) return null;

  const nextToken = tokens[index + 1];
  if (hasTag(nextToken, 'subunit')) return { subunitCount, end: index + 2 };
  const hasTwoDigits = subunitCount >= 10 && subunitCount < 100;
  // "15 dollars and 20 for gas" has a second amount.
  const isOtherNumber =
    hasTag(tokens[start], 'and') || isNounLike(nextToken) || isCurrency(nextToken);
  return isUnitOptional && hasTwoDigits && !isOtherNumber ? { subunitCount, end: index + 1 } : null;
}

/** Of the two in "$20 CAD", the code names fewer currencies. */
function findMostSpecificCurrency(tokens: readonly Token[]): Token | undefined {
  const countCodes = (token: Token): number => token.term?.currencies.length ?? 0;
  return tokens
    .filter(isCurrency)
    .sort((first, second) => countCodes(first) - countCodes(second))[0];
}

function findSuffixEnd(tokens: readonly Token[], numberIndex: number): number {
  // "2 millones de pesos"
  const hasLinkingWord =
    tokens[numberIndex]?.type === 'word' && hasTag(tokens[numberIndex + 1], 'dateFiller');
  const suffixIndex = hasLinkingWord ? numberIndex + 2 : numberIndex + 1;
  if (!isSuffixCurrency(tokens, suffixIndex)) return numberIndex + 1;
  return isSuffixCurrency(tokens, suffixIndex + 1) ? suffixIndex + 2 : suffixIndex + 1;
}

/** Reads the number at `index` with its currency or subunit. Returns `null` if it has neither. */
export function readCurrencyAmount(tokens: readonly Token[], index: number): AmountMatch | null {
  // "पैसे" is both the subunit and the word for money.
  const unitToken = tokens[index + 1];
  const subunitsAlone = hasTag(unitToken, 'money') ? null : readSubunits(tokens, index, false);
  if (subunitsAlone && !isPrefixCurrency(tokens[index - 1])) {
    return { start: index, currencyToken: unitToken, ...subunitsAlone };
  }

  let start = index;
  while (index - start < MAX_PREFIX_COUNT && isPrefixCurrency(tokens[start - 1])) start--;
  const end = findSuffixEnd(tokens, index);

  // The range includes the number, because the dual "ريالين" is also its own currency.
  const currencyToken = findMostSpecificCurrency(tokens.slice(start, end));
  if (!currencyToken) return null;

  const match = { numberToken: tokens[index], currencyToken, start, end };
  // "$20 and half the pizza" names a second object.
  const isPortionOfNoun =
    isNounLike(tokens[end + 2]) || hasAnyTag(tokens[end + 2], ['article', 'one', 'operator']);
  const portion = isPortionOfNoun ? undefined : getAddedPortion(tokens, end);
  if (portion !== undefined) return { ...match, portion, end: end + 2 };
  return { ...match, ...readSubunits(tokens, end, end > index + 1) };
}
