import type { ItemKind } from '../contracts';
import { containsTag, hasTag, type Token } from './tokens/token';
import type { Tag } from './vocabulary';

/** "Amazon will return my 40" is a refund, although "Sam will return my 40" is not. */
function isMoneyReturned(tokens: readonly Token[], hasAmount: boolean): boolean {
  const loanCues = tokens.filter((token) => hasTag(token, 'loan'));
  const isReturn = loanCues.length > 0 && !loanCues.some((token) => hasTag(token, 'past'));
  const isMoney = hasAmount || containsTag(tokens, 'money');
  return isReturn && isMoney && tokens.some((token) => hasTag(token, 'refundable'));
}

/** "new TV from Costco", but not "Dell has my laptop". */
function isObjectFromCompany(tokens: readonly Token[]): boolean {
  const isCompany = tokens.some((token) => token.field === 'person' && hasTag(token, 'refundable'));
  return isCompany && containsTag(tokens, 'object') && !containsTag(tokens, 'possession');
}

/** For a note with neither an amount nor a word that names its kind. */
function inferKindFromVerbs(tokens: readonly Token[]): ItemKind {
  const contains = (tag: Tag): boolean => containsTag(tokens, tag);

  const isAboutMoney = contains('money') && !contains('object');
  if (isAboutMoney && (contains('debt') || !contains('promise'))) return 'money';
  if (contains('loan') && (contains('object') || !contains('debt'))) return 'item';
  if (contains('promise')) return 'promise';
  if (contains('debt')) return contains('object') ? 'item' : 'money';
  if (contains('transit') || isObjectFromCompany(tokens)) return 'delivery';
  if (contains('possession')) return 'item';
  if (contains('handover') && contains('possessive')) return 'item';
  if (contains('task')) return 'promise';
  return contains('object') ? 'item' : 'other';
}

/** The first rule that applies wins, from the most specific cue to the least. */
export function classifyKind(tokens: readonly Token[], hasAmount: boolean): ItemKind {
  const contains = (tag: Tag): boolean => containsTag(tokens, tag);

  if (contains('refund') || isMoneyReturned(tokens, hasAmount)) return 'refund';
  if (contains('approval')) return 'approval';
  // "Sam owes me 20 for the delivery" is about the money.
  if (hasAmount && (contains('debt') || contains('loan'))) return 'money';
  if (contains('reply')) return 'reply';
  if (contains('delivery') && !contains('promise')) return 'delivery';
  return hasAmount ? 'money' : inferKindFromVerbs(tokens);
}
