import { isOpen, type Item } from '../items';
import { normalizeText } from '../text';
import type { ParsedQuickAdd } from './parseQuickAdd';

/** Both a `ParsedQuickAdd` and an `ItemDraft` fit. */
type Draft = Pick<
  ParsedQuickAdd,
  'kind' | 'direction' | 'personName' | 'amountMinorUnits' | 'currency' | 'title'
>;

/** Whether one title contains the words of the other, as "Drill" and "Cordless drill" do. */
function areTitlesSimilar(firstTitle: string, secondTitle: string): boolean {
  const first = ` ${normalizeText(firstTitle)} `;
  const second = ` ${normalizeText(secondTitle)} `;
  return first.includes(second) || second.includes(first);
}

/**
 * Returns the newest open item with the draft's person, direction and amount. Without a person or
 * an amount, the kind and the title must match too.
 */
export function findDuplicateItem(draft: Draft, items: Iterable<Item>): Item | null {
  const personKey = normalizeText(draft.personName ?? '');
  const needsSameSubject = personKey === '' || draft.amountMinorUnits === null;

  let duplicate: Item | null = null;
  for (const item of items) {
    const hasSameAmount =
      item.amountMinorUnits === draft.amountMinorUnits &&
      (draft.amountMinorUnits === null || item.currency === draft.currency);
    if (!hasSameAmount || item.direction !== draft.direction || !isOpen(item)) continue;
    if (needsSameSubject && item.kind !== draft.kind) continue;
    if (normalizeText(item.personName) !== personKey) continue;
    if (needsSameSubject && !areTitlesSimilar(item.title, draft.title)) continue;
    if (!duplicate || item.createdAt > duplicate.createdAt) duplicate = item;
  }
  return duplicate;
}
