import { randomUUID } from 'node:crypto';
import { getChangeParentId, type Change, type MutationResult, type RecordType } from '@iou/core';
import { CompiledQuery } from 'kysely';
import type { Checkpoint } from './checkpoints';
import type { QueryExecutor } from './connect';
import { buildSaveSql } from './saveSql';

/** Another write of the same user committed after the caller read its records. */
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
 * Gives each changed record the next version, and stores the records, `mutationResults` and a new
 * checkpoint in one atomic statement. Throws `WriteConflictError`, and stores nothing, unless
 * `previous` is still the user's latest checkpoint.
 */
export async function saveChanges(
  executor: QueryExecutor,
  userId: string,
  previous: Checkpoint,
  changes: readonly Change[],
  mutationResults: readonly MutationResult[] = [],
): Promise<Checkpoint> {
  const recordsByType = groupRecordsByType(changes);
  const types = [...recordsByType.keys()].sort();
  const recordValues: unknown[] = [];
  let { version } = previous;
  for (const type of types) {
    const records = [...(recordsByType.get(type)?.values() ?? [])];
    recordValues.push(version, JSON.stringify(records));
    version += records.length;
  }

  // A write of only mutation results also takes a version, which is the key of its checkpoint.
  const checkpoint = { version: Math.max(version, previous.version + 1), id: randomUUID() };
  const query = CompiledQuery.raw(buildSaveSql(types), [
    userId,
    previous.id,
    checkpoint.version,
    checkpoint.id,
    mutationResults.map(({ id }) => id),
    mutationResults.map(({ rejectionReason }) => rejectionReason),
    ...recordValues,
  ]);
  const { numAffectedRows } = await executor.executeQuery(query);
  if (!numAffectedRows) {
    throw new WriteConflictError(`Version ${previous.version} is no longer the user's latest`);
  }
  return checkpoint;
}
