import {
  clampMutation,
  getMutationTargetId,
  mutationSchema,
  type Change,
  type Mutation,
  type MutationResult,
  type PushRequest,
  type PushResponse,
  type RejectionReason,
  type Timestamp,
} from '@iou/core';
import * as v from 'valibot';
import { formatCheckpoint, verifyCheckpoint, type Checkpoint } from '../../database/checkpoints';
import type { QueryExecutor } from '../../database/connect';
import { loadDataset } from '../../database/readRecords';
import { writeUserRecords, type UserWrite } from '../../database/writeUserRecords';
import type { Services } from '../../services/services';
import { registerMutations, saveRejections } from './mutationResults';
import { applyWithinQuota, loadRecordQuota } from './recordQuota';

interface ParsedMutation {
  id: string;
  /** `null` when the mutation fails validation. */
  mutation: Mutation | null;
}

function parseMutations(request: PushRequest): ParsedMutation[] {
  return request.mutations.map(({ id, mutation }) => {
    const result = v.safeParse(mutationSchema, mutation, { abortEarly: true });
    return { id, mutation: result.success ? result.output : null };
  });
}

async function applyBatch(
  transaction: QueryExecutor,
  userId: string,
  latest: Checkpoint,
  batch: ParsedMutation[],
  now: Timestamp,
): Promise<UserWrite<MutationResult[]>> {
  const mutationIds = batch.map(({ id }) => id);
  const mutations = batch.flatMap(({ mutation }) => mutation ?? []);
  const targetIds = mutations.map((mutation) => getMutationTargetId(mutation, userId));
  const knownResults = await registerMutations(transaction, userId, mutationIds);
  const dataset = await loadDataset(transaction, userId, targetIds);
  const quota = await loadRecordQuota(transaction, userId, latest.version, mutations);
  const changes: Change[] = [];

  function applyOrReject(mutation: Mutation | null): RejectionReason | null {
    if (!mutation) return 'invalid_mutation';
    const outcome = applyWithinQuota(dataset, clampMutation(dataset, mutation, now), quota);
    if (!outcome.isAccepted) return outcome.reason;
    changes.push(...outcome.changes);
    return null;
  }

  const results = batch.map(({ id, mutation }) => {
    const result = knownResults.get(id) ?? { id, rejectionReason: applyOrReject(mutation) };
    knownResults.set(id, result);
    return result;
  });
  await saveRejections(transaction, userId, [...knownResults.values()]);
  return { changes, result: results };
}

/** Applies the mutations in order, in one transaction. A repeated id gets its stored result. */
export async function pushMutations(
  services: Services,
  userId: string,
  request: PushRequest,
): Promise<PushResponse> {
  const batch = parseMutations(request);
  const write = await writeUserRecords(services, userId, async (transaction, latest) => {
    await verifyCheckpoint(transaction, userId, latest, request.checkpoint);
    return applyBatch(transaction, userId, latest, batch, services.clock.getTime());
  });
  return {
    results: write.result,
    checkpoint: formatCheckpoint(write.checkpoint),
    serverTime: services.clock.getTime(),
  };
}
