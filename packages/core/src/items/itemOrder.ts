import type { ItemRecord } from '../contracts';
import { isOpen, type Item } from './item';

/** Oldest first. Ties are ordered by creation time and then by id, so that all devices agree. */
export function compareItemsByStart(first: ItemRecord, second: ItemRecord): number {
  if (first.startedAt !== second.startedAt) return first.startedAt < second.startedAt ? -1 : 1;
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}

/** Most recently resolved first. */
export function listResolvedItems(items: readonly Item[]): Item[] {
  return items
    .filter((item) => !isOpen(item))
    .sort((first, second) => (second.resolvedAt ?? 0) - (first.resolvedAt ?? 0));
}
