import { toDayNumber } from '../calendar';
import type { Direction } from '../contracts';
import { sumByCurrency, type CurrencyCode, type Money } from '../money';
import { getReminderState, type ReminderContext, type ReminderState } from '../reminders';
import { getRemainingMoney } from './balance';
import { getUnhandledLinkResponses, isOpen, type Item } from './item';
import { compareItemsByStart } from './itemOrder';

export const AGENDA_SECTIONS = ['unhandledLinkResponses', 'due', 'upcoming', 'noReminder'] as const;
export type AgendaSection = (typeof AGENDA_SECTIONS)[number];

export const AGENDA_FILTERS = ['all', 'money', 'items', 'other', 'due'] as const;
export type AgendaFilter = (typeof AGENDA_FILTERS)[number];

/** An open item with the values that are derived from it. */
export interface AgendaEntry {
  item: Item;
  section: AgendaSection;
  reminderState: ReminderState;
  remainingMoney: Money | null;
  /** Orders by section, then by date. A number, because numbers compare fastest. */
  sortKey: number;
}

/** Exceeds the number of days between any two calendar dates. */
const DAY_NUMBER_RANGE = 1_000_000;

const entryCache = new WeakMap<Item, { context: ReminderContext; entry: AgendaEntry }>();

function getSection(item: Item, reminderState: ReminderState): AgendaSection {
  if (getUnhandledLinkResponses(item).length > 0) return 'unhandledLinkResponses';
  if (reminderState.isDue) return 'due';
  return reminderState.nextReminderDate === null ? 'noReminder' : 'upcoming';
}

function getSortKey(
  item: Item,
  section: AgendaSection,
  { nextReminderDate }: ReminderState,
): number {
  const reminderDay =
    section === 'upcoming' && nextReminderDate ? toDayNumber(nextReminderDate) : 0;
  const sectionKey = AGENDA_SECTIONS.indexOf(section) * DAY_NUMBER_RANGE + reminderDay;
  return sectionKey * DAY_NUMBER_RANGE + toDayNumber(item.startedAt);
}

function compareEntries(first: AgendaEntry, second: AgendaEntry): number {
  return first.sortKey - second.sortKey || compareItemsByStart(first.item, second.item);
}

/** Returns the same entry for the same `item` and `context` objects. */
export function getAgendaEntry(item: Item, context: ReminderContext): AgendaEntry {
  const cached = entryCache.get(item);
  if (cached?.context === context) return cached.entry;

  const reminderState = getReminderState(item, context);
  const section = getSection(item, reminderState);
  const sortKey = getSortKey(item, section, reminderState);
  const entry = { item, section, reminderState, remainingMoney: getRemainingMoney(item), sortKey };
  entryCache.set(item, { context, entry });
  return entry;
}

/** The open items: upcoming ones by next reminder, and the other sections oldest first. */
export function buildAgenda(items: Iterable<Item>, context: ReminderContext): AgendaEntry[] {
  const entries: AgendaEntry[] = [];
  for (const item of items) {
    if (isOpen(item)) entries.push(getAgendaEntry(item, context));
  }
  return entries.sort(compareEntries);
}

/** Both arrays must be sorted. */
function mergeEntries(
  entries: readonly AgendaEntry[],
  addedEntries: readonly AgendaEntry[],
): AgendaEntry[] {
  const mergedEntries: AgendaEntry[] = [];
  let index = 0;
  for (const addedEntry of addedEntries) {
    let entry = entries[index];
    while (entry && compareEntries(entry, addedEntry) < 0) {
      mergedEntries.push(entry);
      index += 1;
      entry = entries[index];
    }
    mergedEntries.push(addedEntry);
  }
  return mergedEntries.concat(entries.slice(index));
}

/** Returns an incremental `buildAgenda`, which sorts only the items that its last call lacked. */
export function createAgendaBuilder(
  context: ReminderContext,
): (items: Iterable<Item>) => AgendaEntry[] {
  let entries: AgendaEntry[] = [];
  return (items) => {
    const unlistedItems = new Set(items);
    // `delete` returns whether the set held the item.
    const unchangedEntries = entries.filter(({ item }) => unlistedItems.delete(item));
    entries = mergeEntries(unchangedEntries, buildAgenda(unlistedItems, context));
    return entries;
  };
}

export function matchesAgendaFilter(entry: AgendaEntry, filter: AgendaFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'money':
      return entry.remainingMoney !== null;
    case 'items':
      return entry.item.kind === 'item';
    case 'other':
      return entry.remainingMoney === null && entry.item.kind !== 'item';
    case 'due':
      return entry.reminderState.isDue;
  }
}

/** The remaining amounts per direction and currency, with `firstCurrency` first. */
export function getAgendaTotals(
  entries: readonly AgendaEntry[],
  firstCurrency: CurrencyCode,
): Record<Direction, Money[]> {
  const amounts: Record<Direction, Money[]> = { receivable: [], payable: [] };
  for (const { item, remainingMoney } of entries) {
    if (remainingMoney) amounts[item.direction].push(remainingMoney);
  }
  return {
    receivable: sumByCurrency(amounts.receivable, firstCurrency),
    payable: sumByCurrency(amounts.payable, firstCurrency),
  };
}
