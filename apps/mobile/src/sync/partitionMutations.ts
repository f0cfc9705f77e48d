import {
  getPartitionIndex,
  MAX_PUSH_MUTATION_COUNT,
  PARTITION_COUNT,
  type QueuedMutation,
} from '@iou/core';

/** In a full account, a deletion makes room for a later insertion with another target. */
function releasesQuota({ mutation }: QueuedMutation): boolean {
  return mutation.type === 'deleteItem' || mutation.type === 'deleteWorkspace';
}

/**
 * Splits `mutations` into lists that can be pushed concurrently with the same outcome. All
 * mutations of one item, workspace or profile stay in one list, in their order.
 */
export function partitionMutations(
  mutations: QueuedMutation[],
  userId: string,
): QueuedMutation[][] {
  if (mutations.length <= MAX_PUSH_MUTATION_COUNT || mutations.some(releasesQuota)) {
    return [mutations];
  }
  const partitions = Array.from({ length: PARTITION_COUNT }, (): QueuedMutation[] => []);
  for (const queued of mutations) {
    partitions[getPartitionIndex(queued.mutation, userId)]?.push(queued);
  }
  return partitions;
}
