import {
  applyChanges,
  applyMutation,
  copyDataset,
  createDataset,
  type ActionContext,
  type Change,
  type CompletedAction,
  type Dataset,
  type Mutation,
  type QueuedMutation,
  type RejectionReason,
} from '@iou/core';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncServices } from '../services/syncServices';
import {
  getOutboxKey,
  getRejectionKey,
  outboxEntrySchema,
  readOutbox,
  readRejections,
  type OutboxEntry,
  type RejectedMutation,
} from './outboxStorage';
import {
  readSnapshot,
  removeSnapshot,
  writeSnapshot,
  type Cursor,
  type Snapshot,
} from './snapshotStorage';
import { getUserKeyPrefix } from './storageKeys';

export interface LocalState {
  /** What screens show: `snapshot` with the mutations of `outbox` applied. */
  dataset: Dataset;
  snapshot: Snapshot;
  outbox: readonly OutboxEntry[];
  rejections: readonly RejectedMutation[];
  unreadableEntryCount: number;
}

export type BuildMutations = (context: ActionContext, dataset: Dataset) => Mutation[];

export type CommitResult =
  | { isSaved: true; action: CompletedAction }
  | { isSaved: false; reason: RejectionReason | 'storage_failure' };

/** The outcome of pushing `pushedEntries` and then pulling up to `cursor`. */
export interface SyncResult {
  pushedEntries: readonly OutboxEntry[];
  rejections: readonly RejectedMutation[];
  changes: readonly Change[];
  cursor: Cursor;
  /** True when the pull started from version 0, so that `changes` replace the snapshot. */
  isFullPull: boolean;
}

export interface LocalStore {
  state: StoreApi<LocalState>;
  /** Stores one user action as one outbox entry. Actions run one at a time, in call order. */
  commit: (buildMutations: BuildMutations) => Promise<CommitResult>;
  saveSyncResult: (result: SyncResult) => Promise<void>;
  dismissRejection: (mutationId: string) => Promise<void>;
  removeStoredData: () => Promise<void>;
}

/** Skips a mutation that no longer applies; the server's rejection of it is reported later. */
function replayMutations(dataset: Dataset, mutations: readonly QueuedMutation[]): Dataset {
  const result = copyDataset(dataset);
  for (const { mutation } of mutations) applyMutation(result, mutation);
  return result;
}

function replayOutbox(snapshot: Snapshot, outbox: readonly OutboxEntry[]): Dataset {
  return replayMutations(
    snapshot.dataset,
    outbox.flatMap((entry) => entry.mutations),
  );
}

function findRejectionReason(
  dataset: Dataset,
  mutations: QueuedMutation[],
): RejectionReason | null {
  if (!v.is(outboxEntrySchema, mutations)) return 'invalid_mutation';
  const trialDataset = copyDataset(dataset);
  for (const { mutation } of mutations) {
    const outcome = applyMutation(trialDataset, mutation);
    if (!outcome.isAccepted) return outcome.reason;
  }
  return null;
}

export async function openLocalStore(
  {
    storage,
    clock,
    idGenerator,
    reportError,
  }: Pick<SyncServices, 'storage' | 'clock' | 'idGenerator' | 'reportError'>,
  userId: string,
): Promise<LocalStore> {
  const [storedSnapshot, storedOutbox, storedRejections] = await Promise.all([
    readSnapshot(storage, userId),
    readOutbox(storage, userId),
    readRejections(storage, userId),
  ]);
  const state = createStore<LocalState>(() => ({
    dataset: replayOutbox(storedSnapshot, storedOutbox.entries),
    snapshot: storedSnapshot,
    outbox: storedOutbox.entries,
    rejections: storedRejections,
    unreadableEntryCount: storedOutbox.unreadableEntryCount,
  }));
  let { lastSequenceNumber } = storedOutbox;
  let lastCommit: Promise<unknown> = Promise.resolve();

  async function runCommit(buildMutations: BuildMutations): Promise<CommitResult> {
    const { dataset: previousDataset, snapshot } = state.getState();
    const { createId } = idGenerator;
    const serverOffsetMs = snapshot.cursor?.serverOffsetMs ?? 0;
    const mutations = buildMutations(
      { now: clock.getTime(), serverOffsetMs, createId },
      previousDataset,
    );
    const action = { mutations, previousDataset };
    if (mutations.length === 0) return { isSaved: true, action };

    const queuedMutations = mutations.map((mutation) => ({ id: createId(), mutation }));
    const reason = findRejectionReason(previousDataset, queuedMutations);
    if (reason) return { isSaved: false, reason };

    lastSequenceNumber += 1;
    const key = getOutboxKey(userId, lastSequenceNumber);
    try {
      await storage.writeValues([[key, JSON.stringify(queuedMutations)]]);
    } catch (error) {
      reportError(error);
      return { isSaved: false, reason: 'storage_failure' };
    }
    state.setState(({ dataset, outbox }) => ({
      dataset: replayMutations(dataset, queuedMutations),
      outbox: [...outbox, { key, mutations: queuedMutations }],
    }));
    return { isSaved: true, action };
  }

  async function saveSyncResult(result: SyncResult): Promise<void> {
    const { pushedEntries, rejections, changes, cursor, isFullPull } = result;
    const dataset = isFullPull
      ? createDataset(userId)
      : copyDataset(state.getState().snapshot.dataset);
    applyChanges(dataset, changes);
    const snapshot = { dataset, cursor };
    const pushedKeys = new Set(pushedEntries.map((entry) => entry.key));

    // The outbox entries go last: until the snapshot holds their effect, they are the only copy.
    if (isFullPull) await removeSnapshot(storage, userId);
    await writeSnapshot(storage, snapshot, changes);
    await storage.writeValues(
      rejections.map((entry) => [getRejectionKey(userId, entry.id), JSON.stringify(entry)]),
    );
    await storage.removeValues([...pushedKeys]);

    state.setState((current) => {
      if (changes.length === 0 && pushedKeys.size === 0) return { snapshot };
      const outbox = current.outbox.filter((entry) => !pushedKeys.has(entry.key));
      const rejectionsById = new Map(
        [...current.rejections, ...rejections].map((entry) => [entry.id, entry]),
      );
      return {
        dataset: replayOutbox(snapshot, outbox),
        snapshot,
        outbox,
        rejections: [...rejectionsById.values()],
      };
    });
  }

  return {
    state,
    saveSyncResult,
    commit(buildMutations) {
      const result = lastCommit.then(() => runCommit(buildMutations));
      lastCommit = Promise.allSettled([result]);
      return result;
    },
    async dismissRejection(mutationId) {
      await storage.removeValues([getRejectionKey(userId, mutationId)]);
      state.setState(({ rejections }) => ({
        rejections: rejections.filter(({ id }) => id !== mutationId),
      }));
    },
    async removeStoredData() {
      await lastCommit;
      await removeSnapshot(storage, userId);
      const keys = await storage.getKeys();
      await storage.removeValues(keys.filter((key) => key.startsWith(getUserKeyPrefix(userId))));
    },
  };
}
