import { MAX_PUSH_MUTATION_COUNT, type PushResponse, type QueuedMutation } from '@iou/core';
import type { ApiClient } from './apiClient';
import {
  sendWithCheckpoints,
  SYNC_TIMEOUT_MS,
  SyncRequestError,
  type SyncProgress,
} from './syncProgress';

/** Halves a batch that is too large, because a reverse proxy can have a lower body limit. */
async function pushBatch(
  api: ApiClient,
  progress: SyncProgress,
  mutations: QueuedMutation[],
): Promise<void> {
  try {
    const { results } = await sendWithCheckpoints(progress, (checkpoints) => {
      const options = { body: { checkpoints, mutations }, timeoutMs: SYNC_TIMEOUT_MS };
      return api.request<PushResponse>('POST', '/sync/push', options);
    });
    for (const { id, rejectionReason } of results) {
      progress.resultsByMutationId.set(id, rejectionReason);
    }
  } catch (error) {
    const isTooLarge = error instanceof SyncRequestError && error.failure.status === 413;
    if (!isTooLarge || mutations.length === 1) throw error;
    const middleIndex = Math.floor(mutations.length / 2);
    await pushBatch(api, progress, mutations.slice(0, middleIndex));
    await pushBatch(api, progress, mutations.slice(middleIndex));
  }
}

/**
 * Pushes the partitions concurrently, and the batches of each one in order. Calls
 * `onBetweenBatches` before every batch but a partition's first. Settles when no request is active.
 */
export async function pushPartitions(
  api: ApiClient,
  progress: SyncProgress,
  partitions: QueuedMutation[][],
  onBetweenBatches: () => void,
): Promise<void> {
  const pushes = partitions.map(async (mutations) => {
    for (let index = 0; index < mutations.length; index += MAX_PUSH_MUTATION_COUNT) {
      if (index > 0) onBetweenBatches();
      await pushBatch(api, progress, mutations.slice(index, index + MAX_PUSH_MUTATION_COUNT));
    }
  });
  await Promise.allSettled(pushes);
  await Promise.all(pushes);
}
