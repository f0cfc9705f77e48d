import type { Change, Entitlement, ItemRecord, Profile, Tombstone, Workspace } from '../contracts';
import type { Item } from '../items/item';

/** One user's records: all of them on a device, and those that a write touches on the server. */
export interface Dataset {
  readonly userId: string;
  profile: Profile | null;
  entitlement: Entitlement | null;
  workspaces: Map<string, Workspace>;
  items: Map<string, Item>;
  tombstones: Map<string, Tombstone>;
}

export function createDataset(userId: string): Dataset {
  return {
    userId,
    profile: null,
    entitlement: null,
    workspaces: new Map(),
    items: new Map(),
    tombstones: new Map(),
  };
}

/** A shallow copy is sufficient, because records are replaced and never mutated. */
export function copyDataset(dataset: Dataset): Dataset {
  return {
    ...dataset,
    workspaces: new Map(dataset.workspaces),
    items: new Map(dataset.items),
    tombstones: new Map(dataset.tombstones),
  };
}

/** An item whose workspace is deleted or unknown belongs to Personal. */
export function getItemWorkspaceId(dataset: Dataset, item: ItemRecord): string {
  return dataset.workspaces.has(item.workspaceId) ? item.workspaceId : dataset.userId;
}

/** The id of the item that the changed record belongs to, or else the record's own id. */
export function getChangeParentId({ type, record }: Change): string {
  if (type === 'tombstone') return record.parentId;
  return 'itemId' in record ? record.itemId : record.id;
}
