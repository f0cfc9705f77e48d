import type { ItemRecord } from '../contracts';
import { normalizeText } from '../text';

/** Unicode normalisation is slow on Hermes, and names repeat across items. */
const personKeyCache = new Map<string, string>();

/** Equal for all spellings of a name that differ in case, accents or spacing. Empty for nobody. */
export function getPersonKey(personName: string): string {
  let personKey = personKeyCache.get(personName);
  if (personKey === undefined) {
    personKey = normalizeText(personName);
    personKeyCache.set(personName, personKey);
  }
  return personKey;
}

/** Of two items created in the same millisecond, the id decides, so that all devices agree. */
export function isCreatedLater(item: ItemRecord, otherItem: ItemRecord): boolean {
  return item.createdAt === otherItem.createdAt
    ? item.id > otherItem.id
    : item.createdAt > otherItem.createdAt;
}

/** One name per person, in its latest spelling, with the most recently added person first. */
export function getKnownPersonNames(items: Iterable<ItemRecord>): string[] {
  const latestItems = new Map<string, ItemRecord>();
  for (const item of items) {
    const personKey = getPersonKey(item.personName);
    const latestItem = latestItems.get(personKey);
    if (!latestItem || isCreatedLater(item, latestItem)) latestItems.set(personKey, item);
  }
  latestItems.delete('');
  return [...latestItems.values()]
    .sort((first, second) => second.createdAt - first.createdAt)
    .map((item) => item.personName);
}
