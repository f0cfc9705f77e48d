import type { ItemRecord } from '../contracts';

/** Oldest first. Ties are ordered by creation time and then by id, so that all devices agree. */
export function compareItemsByStart(first: ItemRecord, second: ItemRecord): number {
  if (first.startedAt !== second.startedAt) return first.startedAt < second.startedAt ? -1 : 1;
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}
