import {
  applyChanges,
  copyDataset,
  createDataset,
  type ActionContext,
  type CompletedAction,
  type Dataset,
  type Mutation,
  type RejectionReason,
} from '@iou/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncServices } from '../services/syncServices';
import {
  getOutboxKey,
  getRejectionKey,
  MAX_OUTBOX_ENTRY_LENGTH,
  readOutbox,
  readRejections,
  type OutboxEntry,
  type RejectedMutation,
} from './outboxStorage';
import { replayOutbox, tryMutations } from './replayMutations';
import { readSnapshot, writeSnapshot, type PulledChanges, type Snapshot } from './snapshotStorage';
import { createTaskQueue } from './taskQueue';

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
export interface SyncResult extends PulledChanges {
  pushedEntries: readonly OutboxEntry[];
  rejections: readonly RejectedMutation[];
}

/** Writes run one at a time, in call order. */
export interface LocalStore {
  state: StoreApi<LocalState>;
  /** Stores one user action as one outbox entry. */
  commitAction: (buildMutations: BuildMutations) => Promise<CommitResult>;
  saveSyncResult: (result: SyncResult) => Promise<void>;
  dismissRejection: (mutationId: string) => Promise<void>;
  /** Finishes the pending writes. Later commits fail, and later sync results are dropped. */
  close: () => Promise<void>;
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
    dataset: replayOutbox(storedSnapshot.dataset, storedOutbox.entries),
    snapshot: storedSnapshot,
    outbox: storedOutbox.entries,
    rejections: storedRejections,
    unreadableEntryCount: storedOutbox.unreadableEntryCount,
  }));
  let { lastSequenceNumber } = storedOutbox;
  let isClosed = false;
  const enqueue = createTaskQueue();

  async function runCommit(buildMutations: BuildMutations): Promise<CommitResult> {
    if (isClosed) return { isSaved: false, reason: 'storage_failure' };
    const { dataset: previousDataset, snapshot, outbox } = state.getState();
    const { createId } = idGenerator;
    const serverOffsetMs = snapshot.cursor?.serverOffsetMs ?? 0;
    const context = { now: clock.getTime(), serverOffsetMs, createId };
    const action = { mutations: buildMutations(context, previousDataset), previousDataset };
    if (action.mutations.length === 0) return { isSaved: true, action };

    const mutations = action.mutations.map((mutation) => ({ id: createId(), mutation }));
    const text = JSON.stringify(mutations);
    if (text.length > MAX_OUTBOX_ENTRY_LENGTH) return { isSaved: false, reason: 'limit_exceeded' };
    const trial = tryMutations(previousDataset, mutations);
    if (!trial.isAccepted) return { isSaved: false, reason: trial.reason };

    lastSequenceNumber += 1;
    const key = getOutboxKey(userId, lastSequenceNumber);
    try {
      await storage.writeValues([[key, text]]);
    } catch (error) {
      reportError(error);
      return { isSaved: false, reason: 'storage_failure' };
    }
    state.setState({ dataset: trial.dataset, outbox: [...outbox, { key, mutations }] });
    return { isSaved: true, action };
  }

  async function runSave(result: SyncResult): Promise<void> {
    if (isClosed) return;
    const { pushedEntries, rejections, changes, cursor, isFullPull } = result;
    const current = state.getState();
    const dataset = isFullPull ? createDataset(userId) : copyDataset(current.snapshot.dataset);
    applyChanges(dataset, changes);
    const snapshot = { dataset, cursor, checkpoint: cursor.checkpoint };
    const pushedKeys = new Set(pushedEntries.map((entry) => entry.key));

    // The outbox entries go last: until the snapshot holds their effect, they are the only copy.
    await storage.writeValues(
      rejections.map((entry) => [getRejectionKey(userId, entry.id), JSON.stringify(entry)]),
    );
    await writeSnapshot(storage, dataset, result);
    await storage.removeValues([...pushedKeys]);

    if (changes.length === 0 && pushedKeys.size === 0) {
      state.setState({ snapshot });
      return;
    }
    const outbox = current.outbox.filter((entry) => !pushedKeys.has(entry.key));
    const rejectionsById = new Map(
      [...current.rejections, ...rejections].map((entry) => [entry.id, entry]),
    );
    state.setState({
      dataset: replayOutbox(dataset, outbox),
      snapshot,
      outbox,
      rejections: [...rejectionsById.values()],
    });
  }

  async function removeRejection(mutationId: string): Promise<void> {
    await storage.removeValues([getRejectionKey(userId, mutationId)]);
    state.setState(({ rejections }) => ({
      rejections: rejections.filter(({ id }) => id !== mutationId),
    }));
  }

  return {
    state,
    commitAction: (buildMutations) => enqueue(() => runCommit(buildMutations)),
    saveSyncResult: (result) => enqueue(() => runSave(result)),
    dismissRejection: (mutationId) => enqueue(() => removeRejection(mutationId)),
    close: () =>
      enqueue(() => {
        isClosed = true;
      }),
  };
}
