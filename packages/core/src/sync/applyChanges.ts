import type { Change, ItemRecord, Tombstone } from '../contracts';
import type { Item } from '../items/item';
import type { Dataset } from './dataset';

function upsertById<Entry extends { id: string }>(
  entries: readonly Entry[],
  entry: Entry,
): Entry[] {
  return [...entries.filter(({ id }) => id !== entry.id), entry];
}

function putItemRecord(dataset: Dataset, record: ItemRecord): void {
  if (dataset.tombstones.has(record.id)) return;
  const previous = dataset.items.get(record.id);
  dataset.items.set(record.id, {
    payments: previous?.payments ?? [],
    amountIncreases: previous?.amountIncreases ?? [],
    events: previous?.events ?? [],
    paybackLinks: previous?.paybackLinks ?? [],
    attachments: previous?.attachments ?? [],
    // Last, because V8 is several times slower at adding properties after a spread.
    ...record,
  });
}

function updateItemChildren(
  dataset: Dataset,
  itemId: string,
  getChildren: (item: Item) => Partial<Item>,
): void {
  const item = dataset.items.get(itemId);
  if (item) dataset.items.set(itemId, { ...item, ...getChildren(item) });
}

function putTombstone(dataset: Dataset, tombstone: Tombstone): void {
  dataset.tombstones.set(tombstone.id, tombstone);
  if (tombstone.recordType === 'item') dataset.items.delete(tombstone.id);
  if (tombstone.recordType === 'workspace') dataset.workspaces.delete(tombstone.id);
  if (tombstone.recordType === 'attachment') {
    updateItemChildren(dataset, tombstone.parentId, (item) => ({
      attachments: item.attachments.filter(({ id }) => id !== tombstone.id),
    }));
  }
}

function applyChange(dataset: Dataset, { type, record }: Change): void {
  switch (type) {
    case 'profile':
      dataset.profile = record;
      break;
    case 'entitlement':
      dataset.entitlement = record;
      break;
    case 'workspace':
      dataset.workspaces.set(record.id, record);
      break;
    case 'item':
      putItemRecord(dataset, record);
      break;
    case 'payment':
      updateItemChildren(dataset, record.itemId, (item) => ({
        payments: upsertById(item.payments, record),
      }));
      break;
    case 'amountIncrease':
      updateItemChildren(dataset, record.itemId, (item) => ({
        amountIncreases: upsertById(item.amountIncreases, record),
      }));
      break;
    case 'event':
      updateItemChildren(dataset, record.itemId, (item) => ({
        events: upsertById(item.events, record),
      }));
      break;
    case 'paybackLink':
      updateItemChildren(dataset, record.itemId, (item) => ({
        paybackLinks: upsertById(item.paybackLinks, record),
      }));
      break;
    case 'attachment':
      updateItemChildren(dataset, record.itemId, (item) => ({
        attachments: upsertById(item.attachments, record),
      }));
      break;
    case 'tombstone':
      putTombstone(dataset, record);
      break;
  }
}

/** Mutates `dataset`. Items go first, because an edited item has a later version than its payments. */
export function applyChanges(dataset: Dataset, changes: readonly Change[]): void {
  for (const change of changes) {
    if (change.type === 'item') applyChange(dataset, change);
  }
  for (const change of changes) {
    if (change.type !== 'item') applyChange(dataset, change);
  }
}
