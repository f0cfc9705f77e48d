import { randomUUID } from 'node:crypto';
import {
  getChangeParentId,
  PARTITION_COUNT,
  type Change,
  type MutationResult,
  type RecordType,
} from '@iou/core';
import { CompiledQuery } from 'kysely';
import type { Checkpoint } from './checkpoints';
import type { QueryExecutor } from './connect';
import { buildSaveSql } from './saveSql';

export interface Write {
  changes: readonly Change[];
  mutationResults?: readonly MutationResult[];
  /** The partitions that the write has read or changes. The default is all of them. */
  partitionIndexes?: ReadonlySet<number>;
}

/** Another write to the same partition committed after the caller read its records. */
export class WriteConflictError extends Error {}

/** Keeps the last state of each record, and omits the records whose parent `changes` delete. */
function groupRecordsByType(changes: readonly Change[]): Map<RecordType, Map<string, object>> {
  const deletedIds = new Set(
    changes.filter(({ type }) => type === 'tombstone').map(({ record }) => record.id),
  );
  const recordsByType = new Map<RecordType, Map<string, object>>();
  for (const change of changes) {
    const { type, record } = change;
    if (type !== 'tombstone' && deletedIds.has(getChangeParentId(change))) continue;
    const recordsById = recordsByType.get(type) ?? new Map<string, object>();
    recordsByType.set(type, recordsById.set(record.id, record));
  }
  return recordsByType;
}

/**
 * Gives each changed record the next version, and stores `write` with a new checkpoint in one
 * atomic statement. `readCheckpoint` was the latest when the caller read its records. A caller that
 * has not held the user's row lock since then can get a `WriteConflictError`.
 */
export async function saveChanges(
  executor: QueryExecutor,
  userId: string,
  readCheckpoint: Checkpoint,
  { changes, mutationResults = [], partitionIndexes }: Write,
): Promise<Checkpoint> {
  const recordsByType = groupRecordsByType(changes);
  const types = [...recordsByType.keys()].sort();
  const recordValues: unknown[] = [];
  let recordCount = 0;
  for (const type of types) {
    const records = [...(recordsByType.get(type)?.values() ?? [])];
    recordValues.push(recordCount, JSON.stringify(records));
    recordCount += records.length;
  }

  const checkpointId = randomUUID();
  // A write without records also takes a version, which is the key of its checkpoint.
  const versionCount = Math.max(recordCount, 1);
  const isUsedByPartition = Array.from(
    { length: PARTITION_COUNT },
    (_value, index) => partitionIndexes?.has(index) ?? true,
  );
  const query = CompiledQuery.raw(buildSaveSql(types), [
    userId,
    readCheckpoint.version,
    readCheckpoint.id,
    checkpointId,
    versionCount,
    isUsedByPartition,
    mutationResults.map(({ id }) => id),
    mutationResults.map(({ rejectionReason }) => rejectionReason),
    ...recordValues,
  ]);
  const [checkpoint] = (await executor.executeQuery<Checkpoint>(query)).rows;
  if (checkpoint) return checkpoint;
  throw new WriteConflictError(`Records changed after version ${readCheckpoint.version}`);
}
