import type { ItemKind } from '../contracts';
import { containsTag, type Token } from './tokens/token';
import type { Tag } from './vocabulary';

/** The first rule that applies wins, from the most specific cue to the least. */
export function classifyKind(tokens: readonly Token[], hasAmount: boolean): ItemKind {
  const contains = (tag: Tag): boolean => containsTag(tokens, tag);

  if (contains('refund')) return 'refund';
  // "Sam owes me 20 for the delivery" is about the money.
  if (hasAmount && (contains('debt') || contains('loan')) && !contains('approval')) return 'money';
  if (contains('approval')) return 'approval';
  if (contains('reply')) return 'reply';
  if (contains('delivery') && !contains('promise')) return 'delivery';
  if (hasAmount) return 'money';

  if (contains('money') && !contains('object') && (contains('debt') || !contains('promise')))
    return 'money';
  if (contains('loan') && (contains('object') || !contains('debt'))) return 'item';
  if (contains('promise')) return 'promise';
  if (contains('debt')) return contains('object') ? 'item' : 'money';
  if (contains('transit')) return 'delivery';
  if (contains('possession')) return 'item';
  if (contains('task')) return 'promise';
  return contains('object') ? 'item' : 'other';
}
