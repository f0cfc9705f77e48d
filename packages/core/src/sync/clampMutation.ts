import type { Timestamp } from '../calendar';
import type { ItemRecord, Mutation } from '../contracts';

function clampItem(item: ItemRecord, now: Timestamp): ItemRecord {
  const groupUpdatedAt = Object.fromEntries(
    Object.entries(item.groupUpdatedAt).map(([group, time]) => [group, Math.min(time, now)]),
  );
  return { ...item, createdAt: Math.min(item.createdAt, now), groupUpdatedAt };
}

/** Limits conflict timestamps to `now`, so that a fast device clock cannot block later edits. */
export function clampMutation(mutation: Mutation, now: Timestamp): Mutation {
  switch (mutation.type) {
    case 'putItem':
      return { ...mutation, item: clampItem(mutation.item, now) };
    case 'updateItem':
    case 'updateProfile':
      return { ...mutation, updatedAt: Math.min(mutation.updatedAt, now) };
    case 'putWorkspace': {
      const updatedAt = Math.min(mutation.workspace.updatedAt, now);
      return { ...mutation, workspace: { ...mutation.workspace, updatedAt } };
    }
    default:
      return mutation;
  }
}
