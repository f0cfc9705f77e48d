import type { Mutation } from '../contracts';
import type { Item } from '../items/item';
import type { Dataset } from './dataset';

export const MAX_RECORD_COUNTS_PER_ACCOUNT = {
  workspace: 200,
  item: 50_000,
  payment: 200_000,
  amountIncrease: 200_000,
  event: 500_000,
} as const;
export type LimitedRecordType = keyof typeof MAX_RECORD_COUNTS_PER_ACCOUNT;

export const MAX_RECORD_COUNTS_PER_ITEM = {
  payment: 1000,
  amountIncrease: 1000,
  event: 5000,
} as const;

/** The type of the record that `mutation` writes, whether it inserts or merges it. */
export function getPutRecordType({ type }: Mutation): LimitedRecordType | null {
  switch (type) {
    case 'putWorkspace':
      return 'workspace';
    case 'putItem':
      return 'item';
    case 'putPayment':
      return 'payment';
    case 'putAmountIncrease':
      return 'amountIncrease';
    case 'putEvent':
      return 'event';
    default:
      return null;
  }
}

function lacksChild(
  dataset: Dataset,
  { id, itemId }: { id: string; itemId: string },
  listName: keyof Pick<Item, 'payments' | 'amountIncreases' | 'events'>,
): boolean {
  const item = dataset.items.get(itemId);
  return item !== undefined && !item[listName].some((child) => child.id === id);
}

/** True when accepting `mutation` adds a record to `dataset`. */
export function isInsertion(dataset: Dataset, mutation: Mutation): boolean {
  const { items, workspaces, tombstones } = dataset;
  switch (mutation.type) {
    case 'putWorkspace':
      return !workspaces.has(mutation.workspace.id) && !tombstones.has(mutation.workspace.id);
    case 'putItem':
      return !items.has(mutation.item.id) && !tombstones.has(mutation.item.id);
    case 'putPayment':
      return lacksChild(dataset, mutation.payment, 'payments');
    case 'putAmountIncrease':
      return lacksChild(dataset, mutation.amountIncrease, 'amountIncreases');
    case 'putEvent':
      return lacksChild(dataset, mutation.event, 'events');
    default:
      return false;
  }
}
