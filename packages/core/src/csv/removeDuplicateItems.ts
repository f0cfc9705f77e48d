import { getBalance, type Item } from '../items';
import { LOCALES } from '../locales';
import { getPersonKey } from '../people';
import { getKindName } from '../quickAdd';
import type { ImportedItem } from './importResult';

type ComparedFields = Pick<
  ImportedItem,
  'kind' | 'direction' | 'title' | 'personName' | 'currency'
>;

/** A title that is only the kind's name is equal in every language. */
function buildKey(
  item: ComparedFields,
  amountMinorUnits: number | null,
  date: string | null,
): string {
  const isDefaultTitle = LOCALES.some((locale) => item.title === getKindName(item.kind, locale));
  const title = isDefaultTitle ? '' : item.title.trim().toLowerCase();
  const personKey = getPersonKey(item.personName ?? '');
  return [item.direction, amountMinorUnits, item.currency, date, personKey, title].join('\n');
}

/** An item matches a row by its original or its increased amount, with or without its date. */
function indexItems(items: Iterable<Item>): Map<string, Item[]> {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    const amounts = new Set([item.amountMinorUnits, getBalance(item)?.totalMinorUnits ?? null]);
    for (const amountMinorUnits of amounts) {
      for (const date of [item.startedAt, null]) {
        const key = buildKey(item, amountMinorUnits, date);
        const matches = itemsByKey.get(key);
        if (matches) matches.push(item);
        else itemsByKey.set(key, [item]);
      }
    }
  }
  return itemsByKey;
}

/**
 * Returns the imported items that `storedItems` does not hold yet. A stored item stands for one
 * row only, so that two equal loans in one file are both imported.
 */
export function removeDuplicateItems(
  importedItems: readonly ImportedItem[],
  storedItems: Iterable<Item>,
): ImportedItem[] {
  const itemsByKey = indexItems(storedItems);
  const matchedItems = new Set<Item>();
  const claimStoredItem = (item: ImportedItem): boolean => {
    const candidates = itemsByKey.get(buildKey(item, item.amountMinorUnits, item.startedAt)) ?? [];
    let match = candidates.pop();
    while (match && matchedItems.has(match)) match = candidates.pop();
    if (match) matchedItems.add(match);
    return match !== undefined;
  };

  // Dated rows choose first, because a row without a date matches an item of any date.
  const datedItems = importedItems.filter((item) => item.startedAt !== null);
  const undatedItems = importedItems.filter((item) => item.startedAt === null);
  const duplicates = new Set([...datedItems, ...undatedItems].filter(claimStoredItem));
  return importedItems.filter((item) => !duplicates.has(item));
}
