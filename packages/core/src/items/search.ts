import { normalizeText } from '../text';
import { isOpen, type Item } from './item';

const searchTextCache = new WeakMap<Item, string>();

function getSearchText(item: Item): string {
  let searchText = searchTextCache.get(item);
  if (searchText === undefined) {
    searchText = normalizeText(`${item.personName} ${item.title} ${item.notes ?? ''}`);
    searchTextCache.set(item, searchText);
  }
  return searchText;
}

/** The number of items that `indexItemsForSearch` processes within one frame. */
export const SEARCH_INDEX_SLICE_SIZE = 400;

/** Normalizes the text of `items` ahead of the first search. */
export function indexItemsForSearch(items: readonly Item[]): void {
  for (const item of items) getSearchText(item);
}

/** The items whose person, title or notes contain every word of `query`, open ones first. */
export function searchItems(items: readonly Item[], query: string): Item[] {
  let matches = items;
  for (const word of normalizeText(query).split(' ')) {
    matches = matches.filter((item) => getSearchText(item).includes(word));
  }
  return [...matches.filter(isOpen), ...matches.filter((item) => !isOpen(item))];
}
