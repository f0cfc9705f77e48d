import { mutationSchema, type PushRequest, type PushResponse } from '@iou/core';
import * as v from 'valibot';
import { formatCheckpoint } from '../../database/checkpoints';
import { WriteConflictError } from '../../database/saveChanges';
import { notifyChanges } from '../../database/userNotifications';
import { runWithUserLock } from '../../database/writeUserRecords';
import type { Services } from '../../services/services';
import { applyBatch, type AppliedBatch, type Batch } from './applyBatch';

function parseBatch(userId: string, request: PushRequest): Batch {
  const entries = request.mutations.map(({ id, mutation }) => {
    const result = v.safeParse(mutationSchema, mutation, { abortEarly: true });
    return { id, mutation: result.success ? result.output : null };
  });
  return { userId, clientCheckpoints: request.checkpoints, entries };
}

/** The first attempt holds no lock while it reads and merges. The second one cannot conflict. */
async function saveBatch({ database, clock }: Services, batch: Batch): Promise<AppliedBatch> {
  try {
    return await applyBatch(database.kysely, batch, clock);
  } catch (error) {
    if (!(error instanceof WriteConflictError)) throw error;
  }
  return runWithUserLock(database, batch.userId, (transaction) =>
    applyBatch(transaction, batch, clock),
  );
}

/** Applies the mutations in order and atomically. A repeated id gets its stored result. */
export async function pushMutations(
  services: Services,
  userId: string,
  request: PushRequest,
): Promise<PushResponse> {
  const { results, changes, checkpoint } = await saveBatch(services, parseBatch(userId, request));
  // Also without changes: a repeated push can follow a commit whose notification was lost.
  notifyChanges(services, userId, checkpoint.version, changes);
  return {
    results,
    checkpoint: formatCheckpoint(checkpoint),
    serverTime: services.clock.getTime(),
  };
}
