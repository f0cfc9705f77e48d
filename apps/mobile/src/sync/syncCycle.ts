import { buildRecoveryMutations, type QueuedMutation } from '@iou/core';
import type { SyncServices } from '../services/syncServices';
import type { LocalStore } from '../store/localStore';
import type { ApiClient } from './apiClient';
import { createPagedPull } from './pagedPull';
import { partitionMutations } from './partitionMutations';
import { pushPartitions } from './pushPartitions';
import { createSyncProgress, SyncRequestError } from './syncProgress';

/** Returns a function that pushes the outbox, pulls and saves. Calls must not overlap. */
export function createSyncCycle(
  { clock, idGenerator }: Pick<SyncServices, 'clock' | 'idGenerator'>,
  api: ApiClient,
  store: LocalStore,
): () => Promise<void> {
  let progress = createSyncProgress(store.state.getState().snapshot.checkpoint);
  /** Set from the detection of a restored backup until the full pull that follows it. */
  let recoveryMutations: QueuedMutation[] | null = null;

  async function pushAndPull(): Promise<void> {
    const { outbox: pushedEntries, snapshot } = store.state.getState();
    const mutations = [
      ...(recoveryMutations ?? []),
      ...pushedEntries.flatMap((entry) => entry.mutations),
    ];
    const afterVersion = recoveryMutations ? 0 : (snapshot.cursor?.version ?? 0);
    const pull = createPagedPull(api, progress, afterVersion);

    const unconfirmed = mutations.filter(({ id }) => !progress.resultsByMutationId.has(id));
    const partitions = partitionMutations(unconfirmed, snapshot.dataset.userId);
    await pushPartitions(api, progress, partitions, pull.prefetchPages);

    const { changes, lastPage } = await pull.collectChanges();
    const { version, checkpoint, serverTime } = lastPage;
    const rejections = mutations.flatMap((queued) => {
      const reason = progress.resultsByMutationId.get(queued.id);
      return reason ? [{ ...queued, reason }] : [];
    });
    await store.saveSyncResult({
      pushedEntries,
      rejections,
      changes,
      cursor: { version, checkpoint, serverOffsetMs: serverTime - clock.getTime() },
      isFullPull: afterVersion === 0,
    });
    progress = createSyncProgress(checkpoint);
    recoveryMutations = null;
  }

  /** The stored checkpoint stays invalid until the recovery is saved, so a restart repeats it. */
  function startRecovery(): void {
    progress = createSyncProgress(null);
    recoveryMutations = buildRecoveryMutations(store.state.getState().snapshot.dataset).map(
      (mutation) => ({ id: idGenerator.createId(), mutation }),
    );
  }

  return async () => {
    try {
      await pushAndPull();
    } catch (error) {
      const code = error instanceof SyncRequestError ? error.failure.code : null;
      if (code !== 'unknown_checkpoint') throw error;
      startRecovery();
      await pushAndPull();
    }
  };
}
