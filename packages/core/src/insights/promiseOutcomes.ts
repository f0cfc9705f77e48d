import { getLocalDate, type CalendarDate } from '../calendar';
import { isPaidInFull, type Item } from '../items';

export interface PromiseOutcomes {
  keptCount: number;
  missedCount: number;
}

/**
 * The date on which the other person delivered, or `null` if they have not. The last payment's date
 * counts before the resolution's, because the owner may log a payment days after receiving it.
 */
function getFulfillmentDate(item: Item): CalendarDate | null {
  if (isPaidInFull(item)) {
    return item.payments.reduce(
      (latestDate, { paidAt, voidedAt }) =>
        voidedAt === null && paidAt > latestDate ? paidAt : latestDate,
      item.startedAt,
    );
  }
  const isSettled = item.resolution === 'settled';
  return isSettled && item.resolvedAt !== null ? getLocalDate(item.resolvedAt) : null;
}

/** The promised dates that had passed when a new date replaced them. */
function getReplacedMissedDates(item: Item): Set<CalendarDate> {
  const missedDates = new Set<CalendarDate>();
  for (const event of item.events) {
    if (event.type !== 'promise' && event.type !== 'link_more_time') continue;
    const { previousDate } = event.payload;
    if (event.voidedAt === null && previousDate !== null && previousDate < getLocalDate(event.at)) {
      missedDates.add(previousDate);
    }
  }
  return missedDates;
}

/** A date that is still ahead, or was moved or cancelled before it passed, has no outcome. */
export function getPromiseOutcomes(item: Item, today: CalendarDate): PromiseOutcomes {
  const { promisedDate, resolvedAt } = item;
  const missedDates = getReplacedMissedDates(item);
  if (promisedDate === null) return { keptCount: 0, missedCount: missedDates.size };

  const fulfillmentDate = getFulfillmentDate(item);
  const endDate = fulfillmentDate ?? (resolvedAt === null ? today : getLocalDate(resolvedAt));
  if (promisedDate < endDate) missedDates.add(promisedDate);
  const isKept = fulfillmentDate !== null && fulfillmentDate <= promisedDate;
  return { keptCount: isKept ? 1 : 0, missedCount: missedDates.size };
}
