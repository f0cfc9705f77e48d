import {
  areAttached,
  containsAnyTag,
  containsTag,
  getValue,
  hasAnyTag,
  hasTag,
  hasValue,
  isCapitalized,
  isCurrency,
  isNounLike,
  isNumberSuffix,
  isPluralWord,
  isUnknownWord,
  type Token,
} from '../tokens/token';
import type { Tag } from '../vocabulary';

/** What a sentence's verbs and nouns say about its numbers that have no currency. */
type Topic = 'money' | 'loan' | 'nonMonetary' | 'unknown';

const MONEY_TAGS: Tag[] = ['debt', 'money', 'refund'];
/** Up to this value, a number before any noun counts that noun: "lent Sam 3 spanners". */
export const MAX_IMPLICIT_QUANTITY = 12;
/** A longer run of digits without grouping is a phone, order or account number. */
const MAX_UNGROUPED_DIGIT_COUNT = 8;
const MAX_PRODUCT_NAME_LENGTH = 3;
const MODEL_YEAR = /^(?:19[6-9]\d|20(?!00)[0-3]\d)$/;
/** Loans are round numbers, so "Lent Paul 1984" more likely names a book. */
const UNROUNDED_YEAR = /^(?:19[0-8]|20\d)[1-46-9]$/;
/** The "0142" of "555 0142". */
const PHONE_NUMBER_GROUP = /^0\d{3}$/;
/** The "3.50" of "3.50 tip". */
const PRICE = /[.,]\d\d$/;
const NEAR_YEAR = /^20[2-4]\d$/;

export function findTopic(tokens: readonly Token[]): Topic {
  if (containsAnyTag(tokens, MONEY_TAGS)) return 'money';
  if (containsAnyTag(tokens, ['delivery', 'reply', 'approval'])) return 'nonMonetary';
  return containsTag(tokens, 'loan') ? 'loan' : 'unknown';
}

/** "my Fujifilm 100" and "the Roomba 690": a determiner and a product name precede the number. */
function followsProductName(tokens: readonly Token[], index: number): boolean {
  for (let length = 1; length <= MAX_PRODUCT_NAME_LENGTH; length++) {
    const token = tokens[index - length];
    if (!isUnknownWord(token) && !hasAnyTag(token, ['object', 'name'])) return false;
    const determiner = tokens[index - length - 1];
    if (hasTag(determiner, 'possessive')) return true;
    if (isCapitalized(token) && hasAnyTag(determiner, ['article', 'one'])) return true;
  }
  return false;
}

/** "my 2019 Honda". */
function isModelYear(tokens: readonly Token[], index: number): boolean {
  const isBeforeProduct = hasTag(tokens[index - 1], 'determiner') && isNounLike(tokens[index + 1]);
  return isBeforeProduct && MODEL_YEAR.test(tokens[index]?.text ?? '');
}

/** "D750" and "80D". */
function isPartOfWord(tokens: readonly Token[], index: number): boolean {
  const previousToken = tokens[index - 1];
  const hasPrefix = isUnknownWord(previousToken) && areAttached(previousToken, tokens[index]);
  const hasSuffix =
    isNumberSuffix(tokens, index + 1) && /^[a-z]/.test(tokens[index + 1]?.key ?? '');
  return hasPrefix || hasSuffix;
}

/** "invoice 42", "iPhone 13", "March 2027" or a phone number, but not "invoice 1,200". */
function isReference(tokens: readonly Token[], index: number): boolean {
  const text = tokens[index]?.text ?? '';
  if (!/^\d+$/.test(text)) return false;
  if (text.length > MAX_UNGROUPED_DIGIT_COUNT || text.startsWith('0')) return true;
  if (PHONE_NUMBER_GROUP.test(tokens[index + 1]?.text ?? '')) return true;

  const label = tokens[index - 1]?.key === ':' ? tokens[index - 2] : tokens[index - 1];
  return (
    hasAnyTag(label, ['identifier', 'model']) || (hasValue(label, 'month') && NEAR_YEAR.test(text))
  );
}

function isQuantity(tokens: readonly Token[], index: number, topic: Topic): boolean {
  const isSmall = (getValue(tokens[index], 'number') ?? 0) <= MAX_IMPLICIT_QUANTITY;
  if (isSmall && tokens[index]?.type === 'word' && topic !== 'money') return true;

  const nextToken = tokens[index + 1];
  if (nextToken?.field !== null) return false;
  if (hasAnyTag(nextToken, ['measure', 'afterDay']) || hasValue(nextToken, 'unit')) return true;
  // "500 किताब के" is 500 for a book.
  if (hasTag(nextToken, 'object'))
    return isSmall || !hasTag(tokens[index + 2], 'oblique') || topic === 'loan';
  if (topic === 'loan' && isPluralWord(nextToken)) return true;
  if (!isSmall || PRICE.test(tokens[index]?.text ?? '')) return false;
  // "2 of my cookbooks"
  if (topic !== 'money' && hasTag(tokens[index + 2], 'possessive')) return true;
  // "2 $10 bills"
  if (isCurrency(nextToken)) return true;
  return isNounLike(nextToken) && !isCapitalized(nextToken) && !hasAnyTag(nextToken, MONEY_TAGS);
}

/** "50 Fijian dollars" is not in the default currency, even if no vocabulary lists the country. */
function hasUnlistedCurrency(tokens: readonly Token[], index: number): boolean {
  const isCurrencyName = isCurrency(tokens[index + 2]) && !hasValue(tokens[index + 3], 'number');
  return isUnknownWord(tokens[index + 1]) && isCurrencyName;
}

/** Whether the number at `index`, which has no currency, is an amount of money. */
export function isBareAmount(tokens: readonly Token[], index: number, topic: Topic): boolean {
  // "saath" is both "sixty" and "with".
  if (topic === 'nonMonetary' || hasTag(tokens[index], 'connector')) return false;
  if (topic !== 'money' && followsProductName(tokens, index)) return false;
  if (topic === 'loan' && UNROUNDED_YEAR.test(tokens[index]?.text ?? '')) return false;
  if (isModelYear(tokens, index) || hasUnlistedCurrency(tokens, index)) return false;
  return (
    !isPartOfWord(tokens, index) && !isReference(tokens, index) && !isQuantity(tokens, index, topic)
  );
}
