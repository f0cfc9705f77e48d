import { fromDayNumber, toDayNumber, type CalendarDate } from '../calendar';
import { isOpen, type Item } from '../items/item';
import { buildReminderSchedule, getScheduleAfter, REPEAT_INTERVAL_DAYS } from './reminderSchedule';
import { getLastFollowUpDate, type ReminderContext } from './reminderState';

/** iOS keeps 64 pending notifications. */
export const MAX_DIGEST_COUNT = 60;
const TOP_ITEM_COUNT = 3;

export interface Digest {
  date: CalendarDate;
  /** The number of items that are due on `date`, provided that nothing changes until then. */
  dueItemCount: number;
  /** The first three due items, oldest first. */
  topItems: Item[];
}

/** An item's reminders that are later than the owner's last follow-up, as day numbers. */
interface DigestEntry {
  item: Item;
  context: ReminderContext;
  /** The item is due on this day and on all later days. `Infinity` if it never becomes due. */
  firstDueDay: number;
  /** From today on. */
  fixedDays: number[];
  /** From today on. */
  firstRepeatDay: number | null;
  sortKey: string;
}

const entryCache = new WeakMap<Item, DigestEntry>();

function getDigestEntry(item: Item, context: ReminderContext): DigestEntry {
  const cachedEntry = entryCache.get(item);
  if (cachedEntry?.context === context) return cachedEntry;

  const followUpDate = getLastFollowUpDate(item);
  let schedule = buildReminderSchedule(item, context.tier);
  if (followUpDate !== null) schedule = getScheduleAfter(schedule, toDayNumber(followUpDate));
  const { fixedDays, firstRepeatDay } = getScheduleAfter(schedule, toDayNumber(context.today) - 1);
  const firstDueDay = schedule.fixedDays[0] ?? schedule.firstRepeatDay ?? Infinity;
  const sortKey = `${item.startedAt}${item.createdAt}${item.id}`;
  const entry = { item, context, firstDueDay, fixedDays, firstRepeatDay, sortKey };
  entryCache.set(item, entry);
  return entry;
}

function listDigestDays(entries: readonly DigestEntry[]): number[] {
  const days = new Set<number>();
  // The earliest weekly series of a weekday contains all later series of that weekday.
  const firstRepeatDayByWeekday = new Map<number, number>();
  for (const { fixedDays, firstRepeatDay } of entries) {
    for (const day of fixedDays) days.add(day);
    if (firstRepeatDay === null) continue;
    const weekday = firstRepeatDay % REPEAT_INTERVAL_DAYS;
    if (firstRepeatDay < (firstRepeatDayByWeekday.get(weekday) ?? Infinity)) {
      firstRepeatDayByWeekday.set(weekday, firstRepeatDay);
    }
  }
  for (const firstRepeatDay of firstRepeatDayByWeekday.values()) {
    for (let index = 0; index < MAX_DIGEST_COUNT; index += 1) {
      days.add(firstRepeatDay + index * REPEAT_INTERVAL_DAYS);
    }
  }
  return [...days].sort((first, second) => first - second).slice(0, MAX_DIGEST_COUNT);
}

/** Maps each of `digestDays` to the entries that are due on it and not on the one before. */
function groupByFirstDigestDay(
  entries: readonly DigestEntry[],
  digestDays: readonly number[],
): Map<number, DigestEntry[]> {
  const groups = new Map(digestDays.map((day): [number, DigestEntry[]] => [day, []]));
  const [firstDigestDay = Infinity] = digestDays;
  for (const entry of entries) {
    // A `firstDueDay` from today on is itself a digest day, unless it is past the last one.
    groups.get(Math.max(entry.firstDueDay, firstDigestDay))?.push(entry);
  }
  return groups;
}

/** Keeps `topEntries` sorted and at most `TOP_ITEM_COUNT` long. */
function insertTopEntry(topEntries: DigestEntry[], entry: DigestEntry): void {
  const lastEntry = topEntries[TOP_ITEM_COUNT - 1];
  if (lastEntry && lastEntry.sortKey < entry.sortKey) return;
  topEntries.push(entry);
  topEntries.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  topEntries.splice(TOP_ITEM_COUNT);
}

/**
 * The next digests, from today on: one for each date on which a reminder falls. The cost is linear
 * in the number of items, and lower for items seen before with the same `context` object.
 */
export function buildDigests(items: Iterable<Item>, context: ReminderContext): Digest[] {
  const entries: DigestEntry[] = [];
  for (const item of items) {
    if (isOpen(item)) entries.push(getDigestEntry(item, context));
  }

  const groups = groupByFirstDigestDay(entries, listDigestDays(entries));
  const topEntries: DigestEntry[] = [];
  let dueItemCount = 0;
  return [...groups].map(([day, newlyDueEntries]) => {
    dueItemCount += newlyDueEntries.length;
    for (const entry of newlyDueEntries) insertTopEntry(topEntries, entry);
    return { date: fromDayNumber(day), dueItemCount, topItems: topEntries.map(({ item }) => item) };
  });
}
