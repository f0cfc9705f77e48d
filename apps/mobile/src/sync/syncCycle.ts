import {
  buildRecoveryMutations,
  MAX_PUSH_MUTATION_COUNT,
  type Change,
  type PullResponse,
  type PushResponse,
  type QueuedMutation,
  type RejectionReason,
} from '@iou/core';
import type { SyncServices } from '../services/syncServices';
import type { LocalStore } from '../store/localStore';
import type { Cursor } from '../store/snapshotStorage';
import type { ApiClient, ApiFailure, ApiResult } from './apiClient';

/** Long enough for a full batch or page on a slow mobile connection. */
const SYNC_TIMEOUT_MS = 120_000;

export class SyncRequestError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`A sync request failed with code "${failure.code}"`);
  }
}

/** What the server has confirmed since the last saved pull. A failed cycle resumes from it. */
interface Progress {
  /** The latest server write that this device has seen. */
  checkpoint: string | null;
  resultsByMutationId: Map<string, RejectionReason | null>;
  /** Set from the detection of a restored backup until the full pull that follows it. */
  recoveryMutations: QueuedMutation[] | null;
}

function unwrapResult<Data>(result: ApiResult<Data>): Data {
  if (!result.isOk) throw new SyncRequestError(result);
  return result.data;
}

/** Returns a function that pushes the outbox, pulls and saves. Calls must not overlap. */
export function createSyncCycle(
  { clock, idGenerator }: Pick<SyncServices, 'clock' | 'idGenerator'>,
  api: ApiClient,
  store: LocalStore,
): () => Promise<void> {
  let progress = startProgress(store.state.getState().snapshot.checkpoint);

  function startProgress(checkpoint: string | null): Progress {
    return { checkpoint, resultsByMutationId: new Map(), recoveryMutations: null };
  }

  /** Halves a batch that is too large, because a reverse proxy can have a lower body limit. */
  async function pushBatch(mutations: QueuedMutation[]): Promise<void> {
    const body = { checkpoint: progress.checkpoint, mutations };
    const options = { body, timeoutMs: SYNC_TIMEOUT_MS };
    const result = await api.request<PushResponse>('POST', '/sync/push', options);
    if (!result.isOk && result.status === 413 && mutations.length > 1) {
      const middleIndex = Math.floor(mutations.length / 2);
      await pushBatch(mutations.slice(0, middleIndex));
      await pushBatch(mutations.slice(middleIndex));
      return;
    }
    const { checkpoint, results } = unwrapResult(result);
    progress.checkpoint = checkpoint;
    for (const { id, rejectionReason } of results) {
      progress.resultsByMutationId.set(id, rejectionReason);
    }
  }

  async function pushMutations(mutations: readonly QueuedMutation[]): Promise<void> {
    const unconfirmed = mutations.filter(({ id }) => !progress.resultsByMutationId.has(id));
    for (let index = 0; index < unconfirmed.length; index += MAX_PUSH_MUTATION_COUNT) {
      await pushBatch(unconfirmed.slice(index, index + MAX_PUSH_MUTATION_COUNT));
    }
  }

  /** Collects all pages, so that a payment is never applied without its item. */
  async function pullChanges(afterVersion: number): Promise<{ changes: Change[]; cursor: Cursor }> {
    const pages: PullResponse[] = [];
    let page: PullResponse | undefined;
    do {
      const checkpointQuery = progress.checkpoint ? `&checkpoint=${progress.checkpoint}` : '';
      const path = `/sync/pull?after=${page?.version ?? afterVersion}${checkpointQuery}`;
      page = unwrapResult(
        await api.request<PullResponse>('GET', path, { timeoutMs: SYNC_TIMEOUT_MS }),
      );
      progress.checkpoint = page.checkpoint;
      pages.push(page);
    } while (page.hasMore);

    const { version, checkpoint, serverTime } = page;
    const cursor = { version, checkpoint, serverOffsetMs: serverTime - clock.getTime() };
    return { changes: pages.flatMap(({ changes }) => changes), cursor };
  }

  async function pushAndPull(): Promise<void> {
    const { outbox: pushedEntries, snapshot } = store.state.getState();
    const mutations = [
      ...(progress.recoveryMutations ?? []),
      ...pushedEntries.flatMap((entry) => entry.mutations),
    ];
    await pushMutations(mutations);

    const afterVersion = progress.recoveryMutations ? 0 : (snapshot.cursor?.version ?? 0);
    const { changes, cursor } = await pullChanges(afterVersion);
    const rejections = mutations.flatMap((queued) => {
      const reason = progress.resultsByMutationId.get(queued.id);
      return reason ? [{ ...queued, reason }] : [];
    });
    await store.saveSyncResult({
      pushedEntries,
      rejections,
      changes,
      cursor,
      isFullPull: afterVersion === 0,
    });
    progress = startProgress(cursor.checkpoint);
  }

  /** The stored checkpoint stays invalid until the recovery is saved, so a restart repeats it. */
  function startRecovery(): void {
    const recoveryMutations = buildRecoveryMutations(store.state.getState().snapshot.dataset).map(
      (mutation) => ({ id: idGenerator.createId(), mutation }),
    );
    progress = { ...startProgress(null), recoveryMutations };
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
