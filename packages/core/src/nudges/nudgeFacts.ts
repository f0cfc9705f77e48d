import type { CalendarDate } from '../calendar';
import type { ItemKind } from '../contracts';
import { countWaitingDays, getBalance, isOpen, isPaidInFull, type Item } from '../items';
import { LOCALES } from '../locales';
import type { Money } from '../money';
import { getKindName } from '../quickAdd';

/** All that a message may say about an item. The person's name, contact and notes are excluded. */
export interface NudgeFacts {
  kind: ItemKind;
  /** `null` when the title is only the name of the kind. */
  title: string | null;
  /** `null` when the message does not ask for money. */
  remaining: Money | null;
  isPartlyPaid: boolean;
  waitingDayCount: number;
  promisedDate: CalendarDate | null;
  today: CalendarDate;
  earlierNudgeCount: number;
}

export function canNudge(item: Item): boolean {
  return item.direction === 'receivable' && isOpen(item) && !isPaidInFull(item);
}

export function isPromiseMissed({ promisedDate, today }: NudgeFacts): boolean {
  return promisedDate !== null && promisedDate < today;
}

/** The amount of a lent item or a delivery is its value, not a debt. */
const MONETARY_KINDS: readonly ItemKind[] = ['money', 'refund', 'promise', 'other'];

export function getNudgeFacts(item: Item, today: CalendarDate): NudgeFacts {
  const balance = MONETARY_KINDS.includes(item.kind) ? getBalance(item) : null;
  const isOwed = balance !== null && balance.remainingMinorUnits > 0;
  const hasDefaultTitle = LOCALES.some((locale) => getKindName(item.kind, locale) === item.title);
  const nudges = item.events.filter(({ type, voidedAt }) => type === 'nudge' && voidedAt === null);
  return {
    kind: isOwed && item.kind !== 'refund' ? 'money' : item.kind,
    title: hasDefaultTitle ? null : item.title,
    remaining: isOwed
      ? { amountMinorUnits: balance.remainingMinorUnits, currency: balance.currency }
      : null,
    isPartlyPaid: isOwed && balance.paidMinorUnits > 0,
    waitingDayCount: countWaitingDays(item, today),
    promisedDate: item.promisedDate,
    today,
    earlierNudgeCount: nudges.length,
  };
}
