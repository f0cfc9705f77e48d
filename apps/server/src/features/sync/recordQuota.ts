import {
  applyMutation,
  getPutRecordType,
  isInsertion,
  MAX_PUSH_MUTATION_COUNT,
  MAX_RECORD_COUNTS_PER_ACCOUNT,
  PARTITION_COUNT,
  type LimitedRecordType,
  type Dataset,
  type Mutation,
  type MutationOutcome,
} from '@iou/core';
import { sql } from 'kysely';
import type { QueryExecutor } from '../../database/connect';
import { RECORD_TABLES } from '../../database/recordTables';

/** How many more records of each type the account can hold. An absent type is far from its limit. */
type RecordQuota = Map<LimitedRecordType, number>;

/** Concurrent pushes can commit one batch per partition without seeing each other. */
const QUOTA_MARGIN = PARTITION_COUNT * MAX_PUSH_MUTATION_COUNT;

/** Each record has taken a version, so `latestVersion` bounds every count and spares most queries. */
export async function loadRecordQuota(
  executor: QueryExecutor,
  userId: string,
  latestVersion: number,
  mutations: readonly Mutation[],
): Promise<RecordQuota> {
  const quota: RecordQuota = new Map();
  for (const type of new Set(mutations.map(getPutRecordType))) {
    if (type === null) continue;
    const maxCount = MAX_RECORD_COUNTS_PER_ACCOUNT[type];
    if (latestVersion + QUOTA_MARGIN <= maxCount) continue;
    const { rows } = await sql<{ count: number }>`
      select count(*) from ${sql.table(RECORD_TABLES[type].name)} where user_id = ${userId}
    `.execute(executor);
    const remainingCount = maxCount - (rows[0]?.count ?? 0);
    if (remainingCount < QUOTA_MARGIN) quota.set(type, remainingCount);
  }
  return quota;
}

function addToQuota(quota: RecordQuota, type: LimitedRecordType, count: number): void {
  const remainingCount = quota.get(type);
  if (remainingCount !== undefined) quota.set(type, remainingCount + count);
}

function releaseDeletedRecords(dataset: Dataset, mutation: Mutation, quota: RecordQuota): void {
  if (mutation.type === 'deleteWorkspace' && mutation.workspaceId !== dataset.userId) {
    addToQuota(quota, 'workspace', Number(dataset.workspaces.has(mutation.workspaceId)));
  }
  const item = mutation.type === 'deleteItem' && dataset.items.get(mutation.itemId);
  if (!item) return;
  addToQuota(quota, 'item', 1);
  addToQuota(quota, 'payment', item.payments.length);
  addToQuota(quota, 'amountIncrease', item.amountIncreases.length);
  addToQuota(quota, 'event', item.events.length);
}

/** Like `applyMutation`, but rejects an insertion that `quota` has no room for. Mutates `quota`. */
export function applyWithinQuota(
  dataset: Dataset,
  mutation: Mutation,
  quota: RecordQuota,
): MutationOutcome {
  const insertedType = isInsertion(dataset, mutation) ? getPutRecordType(mutation) : null;
  if (insertedType && (quota.get(insertedType) ?? Infinity) <= 0) {
    return { isAccepted: false, reason: 'limit_exceeded' };
  }
  releaseDeletedRecords(dataset, mutation, quota);
  const outcome = applyMutation(dataset, mutation);
  if (insertedType && outcome.isAccepted) addToQuota(quota, insertedType, -1);
  return outcome;
}
