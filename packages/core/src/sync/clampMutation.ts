import type { Timestamp } from '../calendar';
import type { ItemRecord, Mutation } from '../contracts';
import type { Dataset } from './dataset';
import type { Timestamped } from './fieldMerge';

/** A stored time can exceed `now` when the clocks of two server processes differ. */
function getMaxTime(stored: Timestamped | null | undefined, now: Timestamp): Timestamp {
  if (!stored) return now;
  const groupTimes = Object.values(stored.groupUpdatedAt).map((time) => time ?? now);
  return Math.max(now, stored.createdAt, ...groupTimes);
}

function clampItem(item: ItemRecord, maxTime: Timestamp): ItemRecord {
  const groupUpdatedAt = Object.fromEntries(
    Object.entries(item.groupUpdatedAt).map(([group, time]) => [group, Math.min(time, maxTime)]),
  );
  return { ...item, createdAt: Math.min(item.createdAt, maxTime), groupUpdatedAt };
}

/**
 * Limits conflict timestamps to `now`, so that a fast device clock cannot block later edits. It
 * never lowers one below a time stored in `dataset`, which would discard the edit.
 */
export function clampMutation(dataset: Dataset, mutation: Mutation, now: Timestamp): Mutation {
  switch (mutation.type) {
    case 'putItem': {
      const maxTime = getMaxTime(dataset.items.get(mutation.item.id), now);
      return { ...mutation, item: clampItem(mutation.item, maxTime) };
    }
    case 'updateItem': {
      const maxTime = getMaxTime(dataset.items.get(mutation.itemId), now);
      return { ...mutation, updatedAt: Math.min(mutation.updatedAt, maxTime) };
    }
    case 'updateProfile': {
      const maxTime = getMaxTime(dataset.profile, now);
      return { ...mutation, updatedAt: Math.min(mutation.updatedAt, maxTime) };
    }
    case 'putWorkspace': {
      const { workspace } = mutation;
      const maxTime = Math.max(now, dataset.workspaces.get(workspace.id)?.updatedAt ?? now);
      const updatedAt = Math.min(workspace.updatedAt, maxTime);
      return { ...mutation, workspace: { ...workspace, updatedAt } };
    }
    default:
      return mutation;
  }
}
