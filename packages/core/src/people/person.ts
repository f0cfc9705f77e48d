import { countDaysBetween, getLocalDate } from '../calendar';
import type { Direction } from '../contracts';
import {
  compareItemsByStart,
  getRemainingMoney,
  isOpen,
  listResolvedItems,
  type Item,
} from '../items';
import { sumByCurrency, type CurrencyCode, type Money } from '../money';
import { getPersonKey, isCreatedLater } from './personNames';

/** The items that share a normalised name. Derived, never stored. */
export interface Person {
  key: string;
  /** The spelling on the most recently created item. */
  name: string;
  /** Oldest first. */
  openItems: Item[];
  /** Most recently resolved first. */
  resolvedItems: Item[];
}

/** What is open with one person in one direction. */
export interface Outstanding {
  /** One total per currency. */
  amounts: Money[];
  /** The number of items of kind `item`. */
  objectCount: number;
}

type NonEmptyItems = [Item, ...Item[]];

function buildPerson(key: string, items: NonEmptyItems): Person {
  const latestItem = items.reduce((latest, item) => (isCreatedLater(item, latest) ? item : latest));
  return {
    key,
    name: latestItem.personName,
    openItems: items.filter(isOpen).sort(compareItemsByStart),
    resolvedItems: listResolvedItems(items),
  };
}

function comparePeople(first: Person, second: Person): number {
  const firstItem = first.openItems[0];
  const secondItem = second.openItems[0];
  if (firstItem && secondItem) return compareItemsByStart(firstItem, secondItem);
  if (firstItem) return -1;
  if (secondItem) return 1;
  return first.key < second.key ? -1 : 1;
}

/** People with open items come first, longest wait first; the others follow by name. */
export function buildPeople(items: Iterable<Item>): Person[] {
  const itemsByPersonKey = new Map<string, NonEmptyItems>();
  for (const item of items) {
    const personKey = getPersonKey(item.personName);
    const personItems = itemsByPersonKey.get(personKey);
    if (personItems) personItems.push(item);
    else itemsByPersonKey.set(personKey, [item]);
  }
  itemsByPersonKey.delete('');
  return Array.from(itemsByPersonKey, ([key, personItems]) => buildPerson(key, personItems)).sort(
    comparePeople,
  );
}

/** Accepts any spelling of the name. */
export function findPerson(items: Iterable<Item>, personName: string): Person | null {
  const personKey = getPersonKey(personName);
  const personItems = [...items].filter((item) => getPersonKey(item.personName) === personKey);
  return buildPeople(personItems)[0] ?? null;
}

/** Keeps the people whose name contains every word of `query`. */
export function searchPeople(people: readonly Person[], query: string): Person[] {
  const words = getPersonKey(query).split(' ');
  return people.filter((person) => words.every((word) => person.key.includes(word)));
}

export function getOutstanding(
  person: Person,
  direction: Direction,
  firstCurrency: CurrencyCode,
): Outstanding {
  const items = person.openItems.filter((item) => item.direction === direction);
  const amounts = items.flatMap((item) => getRemainingMoney(item) ?? []);
  return {
    amounts: sumByCurrency(amounts, firstCurrency),
    objectCount: items.filter((item) => item.kind === 'item').length,
  };
}

/** The median number of days that the person took to settle, or `null` without a settled item. */
export function getMedianSettlementDayCount(person: Person): number | null {
  const dayCounts = person.resolvedItems
    .flatMap(({ direction, resolution, startedAt, resolvedAt }) =>
      direction === 'receivable' && resolution === 'settled' && resolvedAt !== null
        ? Math.max(0, countDaysBetween(startedAt, getLocalDate(resolvedAt)))
        : [],
    )
    .sort((first, second) => first - second);
  const lowerMedian = dayCounts[Math.ceil(dayCounts.length / 2) - 1];
  const upperMedian = dayCounts[Math.floor(dayCounts.length / 2)];
  if (lowerMedian === undefined || upperMedian === undefined) return null;
  return Math.round((lowerMedian + upperMedian) / 2);
}
