import {
  clampMutation,
  getMutationTargetId,
  getPartitionIndex,
  type Change,
  type Mutation,
  type MutationResult,
  type RejectionReason,
} from '@iou/core';
import { verifyCheckpoints, type Checkpoint } from '../../database/checkpoints';
import type { QueryExecutor } from '../../database/connect';
import { saveChanges } from '../../database/saveChanges';
import type { Clock } from '../../services/clock';
import { loadPushState } from './loadPushState';
import { applyWithinQuota, loadRecordQuota } from './recordQuota';

export interface Batch {
  userId: string;
  clientCheckpoints: string[];
  /** `mutation` is `null` when it failed validation. */
  entries: { id: string; mutation: Mutation | null }[];
}

export interface AppliedBatch {
  results: MutationResult[];
  changes: Change[];
  checkpoint: Checkpoint;
}

/** Reads, merges and saves. Without the user's row lock, it can throw `WriteConflictError`. */
export async function applyBatch(
  executor: QueryExecutor,
  { userId, clientCheckpoints, entries }: Batch,
  clock: Clock,
): Promise<AppliedBatch> {
  const mutations = entries.flatMap(({ mutation }) => mutation ?? []);
  const { latest, dataset, storedResults } = await loadPushState(
    executor,
    userId,
    mutations.map((mutation) => getMutationTargetId(mutation, userId)),
    entries.map(({ id }) => id),
  );
  await verifyCheckpoints(executor, userId, latest, clientCheckpoints);
  const quota = await loadRecordQuota(executor, userId, latest.version, mutations);
  const now = clock.getTime();
  const changes: Change[] = [];

  function applyOrReject(mutation: Mutation | null): RejectionReason | null {
    if (!mutation) return 'invalid_mutation';
    const outcome = applyWithinQuota(dataset, clampMutation(dataset, mutation, now), quota);
    if (!outcome.isAccepted) return outcome.reason;
    changes.push(...outcome.changes);
    return null;
  }

  const resultsById = new Map(storedResults.map((result) => [result.id, result]));
  const newResults: MutationResult[] = [];
  const results = entries.map(({ id, mutation }) => {
    const knownResult = resultsById.get(id);
    if (knownResult) return knownResult;
    const result = { id, rejectionReason: applyOrReject(mutation) };
    resultsById.set(id, result);
    newResults.push(result);
    return result;
  });

  if (newResults.length === 0) return { results, changes, checkpoint: latest };
  // A quota depends on the whole account, and an invalid mutation has no partition.
  const usesAllPartitions = quota.size > 0 || mutations.length < entries.length;
  const checkpoint = await saveChanges(executor, userId, latest, {
    changes,
    mutationResults: newResults,
    partitionIndexes: usesAllPartitions
      ? undefined
      : new Set(mutations.map((mutation) => getPartitionIndex(mutation, userId))),
  });
  return { results, changes, checkpoint };
}
