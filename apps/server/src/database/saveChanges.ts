import { randomUUID } from 'node:crypto';
import type { Change, Tombstone } from '@iou/core';
import { CompiledQuery, sql } from 'kysely';
import type { Checkpoint } from './checkpoints';
import type { QueryExecutor } from './connect';
import { RECORD_TABLES, toColumnName, type RecordTable } from './recordTables';

/** A `with` clause that upserts the records at the key `type` of the JSON object `$2`. */
function buildUpsertClause(type: string, table: RecordTable): string {
  const fieldTypes = Object.entries({ version: 'bigint', ...table.fieldTypes });
  const columns = fieldTypes.map(([field]) => toColumnName(field));
  const definitions = fieldTypes.map(([field, sqlType]) => `"${field}" ${sqlType}`);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return `saved_${table.name} as (
    insert into ${table.name} (user_id, ${columns.join(', ')})
    select $1, records.*
    from jsonb_to_recordset($2::jsonb -> '${type}') as records(${definitions.join(', ')})
    on conflict (user_id, id) do update set ${assignments.join(', ')}
  ),`;
}

const UPSERTS = Object.entries<RecordTable>(RECORD_TABLES).map(([type, table]) => ({
  type,
  clause: buildUpsertClause(type, table),
}));

const SAVE_CHECKPOINT_SQL = `
  updated_user as (update users set version = $3, checkpoint_id = $4 where id = $1)
  insert into checkpoints (user_id, version, id) values ($1, $3, $4)`;

/** Foreign keys cascade the deletion of an item to the records that belong to it. */
async function deleteRecords(
  transaction: QueryExecutor,
  userId: string,
  tombstones: Tombstone[],
): Promise<void> {
  for (const recordType of new Set(tombstones.map((tombstone) => tombstone.recordType))) {
    const ids = tombstones.filter((entry) => entry.recordType === recordType).map(({ id }) => id);
    await sql`
      delete from ${sql.table(RECORD_TABLES[recordType].name)}
      where user_id = ${userId} and id = any(${ids}::uuid[])
    `.execute(transaction);
  }
}

/**
 * Gives each changed record the next version, and writes them with their checkpoint in one
 * statement. `changes` must not be empty, and `transaction` must hold the user's row lock.
 */
export async function saveChanges(
  transaction: QueryExecutor,
  userId: string,
  currentVersion: number,
  changes: readonly Change[],
): Promise<Checkpoint> {
  let version = currentVersion;
  const clauses: string[] = [];
  const rowsByType: Record<string, object[]> = {};
  for (const { type, clause } of UPSERTS) {
    const records = changes.filter((change) => change.type === type).map(({ record }) => record);
    if (records.length === 0) continue;
    const latestRecords = new Map(records.map((record) => [record.id, record])).values();
    rowsByType[type] = Array.from(latestRecords, (record) => ({ version: ++version, ...record }));
    clauses.push(clause);
  }

  const checkpoint = { version, id: randomUUID() };
  const values = [userId, JSON.stringify(rowsByType), version, checkpoint.id];
  const saveSql = `with ${clauses.join('')} ${SAVE_CHECKPOINT_SQL}`;
  await transaction.executeQuery(CompiledQuery.raw(saveSql, values));

  const tombstones = changes.flatMap(({ type, record }) => (type === 'tombstone' ? [record] : []));
  await deleteRecords(transaction, userId, tombstones);
  return checkpoint;
}
