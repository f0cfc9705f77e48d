import type { Timestamp } from '../calendar';
import {
  ITEM_FIELD_GROUPS,
  type AmountIncrease,
  type Change,
  type ItemFields,
  type ItemRecord,
  type PaybackLink,
  type Payment,
} from '../contracts';
import { isCurrencyLocked } from '../items/balance';
import { toItemRecord, type Item } from '../items/item';
import type { Dataset } from './dataset';
import { getGroupUpdatedAt, hasCompleteGroups, mergeFields } from './fieldMerge';
import { acceptMutation, rejectMutation, type MutationOutcome } from './mutationOutcome';
import { MAX_RECORD_COUNTS_PER_ACCOUNT, MAX_RECORD_COUNTS_PER_ITEM } from './recordLimits';

type AppendOnlyChange = Extract<Change, { type: 'payment' | 'amountIncrease' | 'event' }>;

function hasConsistentFields(item: ItemFields): boolean {
  const isResolved = item.status === 'resolved';
  return (
    (item.amountMinorUnits === null) === (item.currency === null) &&
    (item.snoozedUntil !== null) === (item.status === 'snoozed') &&
    (item.resolvedAt !== null) === isResolved &&
    (item.resolution !== null) === isResolved
  );
}

export function deactivateLinks(links: readonly PaybackLink[]): Change[] {
  return links
    .filter((link) => link.isActive)
    .map((link) => ({ type: 'paybackLink', record: { ...link, isActive: false } }));
}

export function insertItem(dataset: Dataset, record: ItemRecord): MutationOutcome {
  if (dataset.items.size >= MAX_RECORD_COUNTS_PER_ACCOUNT.item) {
    return rejectMutation('limit_exceeded');
  }
  if (!hasConsistentFields(record)) return rejectMutation('invalid_mutation');
  return acceptMutation({ type: 'item', record });
}

export function mergeItem(
  item: Item,
  patch: Partial<ItemFields>,
  getPatchUpdatedAt: (groupName: string) => Timestamp,
): MutationOutcome {
  if (!hasCompleteGroups(patch, ITEM_FIELD_GROUPS)) return rejectMutation('invalid_mutation');
  const merged = mergeFields<ItemFields, Item>(item, patch, ITEM_FIELD_GROUPS, getPatchUpdatedAt);
  if (merged === item) return acceptMutation();
  if (!hasConsistentFields(merged)) return rejectMutation('invalid_mutation');
  if (merged.currency !== item.currency && isCurrencyLocked(item)) {
    return rejectMutation('currency_locked');
  }
  const linkChanges = merged.status === 'resolved' ? deactivateLinks(item.paybackLinks) : [];
  return acceptMutation({ type: 'item', record: toItemRecord(merged) }, ...linkChanges);
}

/** Skips an amount whose currency is locked, so that the other groups of `record` still merge. */
export function mergeItemRecord(item: Item, record: ItemRecord): MutationOutcome {
  const { amountMinorUnits, currency, ...otherFields } = record;
  const patch = currency !== item.currency && isCurrencyLocked(item) ? otherFields : record;
  return mergeItem(item, patch, (groupName) => getGroupUpdatedAt(record, groupName));
}

/** The first record with an id stays, except that a non-null `voidedAt` always wins. */
export function mergeAppendOnlyRecord<Incoming extends AppendOnlyChange>(
  storedRecords: readonly Incoming['record'][],
  incoming: Incoming,
): MutationOutcome {
  const { id, voidedAt } = incoming.record;
  const stored = storedRecords.find((record) => record.id === id);
  if (!stored) {
    const isFull = storedRecords.length >= MAX_RECORD_COUNTS_PER_ITEM[incoming.type];
    return isFull ? rejectMutation('limit_exceeded') : acceptMutation(incoming);
  }
  if (stored.voidedAt !== null || voidedAt === null) return acceptMutation();
  const voided: Incoming = { ...incoming, record: { ...stored, voidedAt } };
  return acceptMutation(voided);
}

export function hasCurrencyMismatch(item: Item, entry: Payment | AmountIncrease): boolean {
  const isStored = [...item.payments, ...item.amountIncreases].some(({ id }) => id === entry.id);
  return !isStored && entry.voidedAt === null && entry.currency !== item.currency;
}
