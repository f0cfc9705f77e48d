import {
  areAttached,
  containsTag,
  getValue,
  hasAnyTag,
  hasTag,
  hasValue,
  isCapitalized,
  isCurrency,
  isUnknownWord,
  type Token,
  type TokenRange,
} from '../tokens/token';
import type { Tag } from '../vocabulary';

export interface AmountCandidate extends TokenRange {
  /** Absent in an amount of subunits alone: "99 cents". */
  numberToken: Token | undefined;
  currencyToken: Token | undefined;
  /** The "45 cents" of "13 dollars and 45 cents". */
  subunitCount: number;
}

/** Up to this value, a number before an unlisted word counts that word: "lent Sam 3 spanners". */
const MAX_IMPLICIT_QUANTITY = 12;
/** A longer run of digits without grouping is a phone, order or account number. */
const MAX_BARE_DIGIT_COUNT = 8;
const MAX_PRODUCT_NAME_LENGTH = 3;
const NON_MONETARY_KIND_TAGS: Tag[] = ['delivery', 'reply', 'approval'];

function isFreeCurrency(token: Token | undefined): boolean {
  return token?.field === null && isCurrency(token);
}

function isFreeNumber(token: Token | undefined): boolean {
  return token?.field === null && (token.type === 'digits' || hasValue(token, 'number'));
}

/** "20 pound dumbbells" and "5 pounds of flour" are weights. */
function isWeight(tokens: readonly Token[], unitIndex: number): boolean {
  const nextToken = tokens[unitIndex + 1];
  const isNextAThing = hasTag(nextToken, 'object') || nextToken?.key === 'of';
  const isAttribute = isUnknownWord(nextToken) && hasTag(tokens[unitIndex - 2], 'determiner');
  return hasTag(tokens[unitIndex], 'measure') && (isNextAThing || isAttribute);
}

/** In "iPhone 13 $500" the sign belongs to the second number. */
function isSuffixCurrency(tokens: readonly Token[], index: number): boolean {
  if (!isFreeCurrency(tokens[index]) || isWeight(tokens, index)) return false;
  if (!isFreeNumber(tokens[index + 1]) || areAttached(tokens[index - 1], tokens[index]))
    return true;
  const isLabelled = hasAnyTag(tokens[index - 2], ['identifier', 'model']);
  return !isLabelled && !areAttached(tokens[index], tokens[index + 1]);
}

function readSubunits(
  tokens: readonly Token[],
  start: number,
  isUnitOptional: boolean,
): { subunitCount: number; end: number } | null {
  const index = hasAnyTag(tokens[start], ['and', 'beforeSubunit']) ? start + 1 : start;
  const subunitCount = isFreeNumber(tokens[index]) ? getValue(tokens[index], 'number') : undefined;
  if (subunitCount === undefined || !Number.isInteger(subunitCount)) return null;
  const nextToken = tokens[index + 1];
  if (hasTag(nextToken, 'subunit')) return { subunitCount, end: index + 2 };
  const isCount =
    isUnknownWord(nextToken) || isCurrency(nextToken) || hasAnyTag(nextToken, ['object', 'noun']);
  return isUnitOptional && subunitCount >= 10 && subunitCount < 100 && !isCount
    ? { subunitCount, end: index + 1 }
    : null;
}

function readWithCurrency(
  tokens: readonly Token[],
  index: number,
  numberToken: Token,
): AmountCandidate | null {
  let start = index;
  while (
    start > index - 2 &&
    isFreeCurrency(tokens[start - 1]) &&
    !hasTag(tokens[start - 1], 'alsoName')
  )
    start--;
  // "2 millones de pesos"
  const hasLinkingWord = numberToken.type === 'word' && hasTag(tokens[index + 1], 'dateFiller');
  const suffixIndex = hasLinkingWord ? index + 2 : index + 1;
  const hasSuffix = isSuffixCurrency(tokens, suffixIndex);
  // The Arabic dual "ريالين" is both the number and the currency.
  if (start === index && !hasSuffix && !isCurrency(numberToken)) return null;

  let end = hasSuffix ? suffixIndex + 1 : index + 1;
  if (hasSuffix && isSuffixCurrency(tokens, end)) end++;
  // The most specific of "$20 CAD" wins.
  const [currencyToken] = tokens
    .slice(start, end)
    .filter(isCurrency)
    .sort(
      (first, second) =>
        (first.term?.currencies.length ?? 0) - (second.term?.currencies.length ?? 0),
    );
  const subunits = readSubunits(tokens, end, hasSuffix);
  return { numberToken, currencyToken, start, end, subunitCount: 0, ...subunits };
}

/** "पैसे" after a number is not read as paisa, because it also means money. */
function readSubunitsAlone(tokens: readonly Token[], start: number): AmountCandidate | null {
  const subunits = hasTag(tokens[start + 1], 'money') ? null : readSubunits(tokens, start, false);
  return subunits && { numberToken: undefined, currencyToken: undefined, start, ...subunits };
}

/** "my Fujifilm 100": a possessive and a product name precede the number. */
function followsProductName(tokens: readonly Token[], index: number): boolean {
  for (let length = 1; length <= MAX_PRODUCT_NAME_LENGTH; length++) {
    const token = tokens[index - length];
    if (!isUnknownWord(token) && !hasAnyTag(token, ['object', 'name'])) return false;
    if (hasTag(tokens[index - length - 1], 'possessive')) return true;
  }
  return false;
}

function isReference(tokens: readonly Token[], index: number, { text }: Token): boolean {
  const previousToken = tokens[index - 1];
  const isPartOfWord = [index - 1, index + 1].some(
    (neighbor) =>
      isUnknownWord(tokens[neighbor]) &&
      areAttached(tokens[Math.min(index, neighbor)], tokens[Math.max(index, neighbor)]),
  );
  const isCode = /^\d+$/.test(text) && (text.length > MAX_BARE_DIGIT_COUNT || text.startsWith('0'));
  const label = previousToken?.key === ':' ? tokens[index - 2] : previousToken;
  const isLabelled = hasAnyTag(label, ['identifier', 'model']) || hasValue(label, 'month');
  return (
    isPartOfWord ||
    isCode ||
    (isLabelled && !(hasValue(label, 'month') && !/^20[2-4]\d$/.test(text)))
  );
}

function isQuantity(tokens: readonly Token[], index: number, isAboutMoney: boolean): boolean {
  const nextToken = tokens[index + 1];
  const isSmall = (getValue(tokens[index], 'number') ?? 0) <= MAX_IMPLICIT_QUANTITY;
  if (isSmall && tokens[index]?.type === 'word' && !isAboutMoney) return true;
  if (nextToken?.field !== null) return false;
  if (hasAnyTag(nextToken, ['measure', 'afterDay']) || hasValue(nextToken, 'unit')) return true;
  if (hasTag(nextToken, 'object')) return isSmall || !hasTag(tokens[index + 2], 'maybeAfterPerson');
  const isNoun =
    hasTag(nextToken, 'noun') || (isUnknownWord(nextToken) && !isCapitalized(nextToken));
  return isNoun && isSmall && !hasAnyTag(nextToken, ['debt', 'money', 'refund']);
}

/** Lists the numbers that can be an amount of money, in sentence order. */
export function findAmountCandidates(tokens: readonly Token[]): AmountCandidate[] {
  const isAboutMoney =
    containsTag(tokens, 'debt') || containsTag(tokens, 'money') || containsTag(tokens, 'refund');
  const needsCurrency =
    !isAboutMoney && NON_MONETARY_KIND_TAGS.some((tag) => containsTag(tokens, tag));
  const candidates: AmountCandidate[] = [];

  tokens.forEach((numberToken, index) => {
    const isArticle =
      hasTag(numberToken, 'one') &&
      tokens[index + 1]?.type === 'word' &&
      !isFreeNumber(tokens[index + 2]);
    const isTaken = index < (candidates.at(-1)?.end ?? 0);
    if (isTaken || !(isFreeNumber(numberToken) || isArticle)) return;

    const candidate =
      readWithCurrency(tokens, index, numberToken) ?? readSubunitsAlone(tokens, index);
    if (candidate) candidates.push(candidate);
    if (candidate || needsCurrency || !isFreeNumber(numberToken)) return;
    if (isReference(tokens, index, numberToken) || isQuantity(tokens, index, isAboutMoney)) return;
    if (!isAboutMoney && followsProductName(tokens, index)) return;
    candidates.push({
      numberToken,
      currencyToken: undefined,
      subunitCount: 0,
      start: index,
      end: index + 1,
    });
  });
  return candidates;
}
