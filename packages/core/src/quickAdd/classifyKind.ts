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
  const hasTokenWith = (tag: Tag): boolean => containsTag(tokens, tag);

  const isAboutMoney = hasTokenWith('money') && !hasTokenWith('object');
  if (isAboutMoney && (hasTokenWith('debt') || !hasTokenWith('promise'))) return 'money';
  if (hasTokenWith('loan') && (hasTokenWith('object') || !hasTokenWith('debt'))) return 'item';
  if (hasTokenWith('promise')) return 'promise';
  if (hasTokenWith('debt')) return hasTokenWith('object') ? 'item' : 'money';
  if (hasTokenWith('transit') || isObjectFromCompany(tokens)) return 'delivery';
  if (hasTokenWith('possession')) return 'item';
  if (hasTokenWith('handover') && hasTokenWith('possessive')) return 'item';
  if (hasTokenWith('task')) return 'promise';
  return hasTokenWith('object') ? 'item' : 'other';
}

/** The first rule that applies wins, from the most specific cue to the least. */
export function classifyKind(tokens: readonly Token[], hasAmount: boolean): ItemKind {
  const hasTokenWith = (tag: Tag): boolean => containsTag(tokens, tag);

  if (hasTokenWith('refund') || isMoneyReturned(tokens, hasAmount)) return 'refund';
  if (hasTokenWith('approval')) return 'approval';
  // "Sam owes me 20 for the delivery" is about the money.
  if (hasAmount && (hasTokenWith('debt') || hasTokenWith('loan'))) return 'money';
  if (hasTokenWith('reply')) return 'reply';
  if (hasTokenWith('delivery') && !hasTokenWith('promise')) return 'delivery';
  return hasAmount ? 'money' : inferKindFromVerbs(tokens);
}
