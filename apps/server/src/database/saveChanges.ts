import { randomUUID } from 'node:crypto';
import type { Change, Tombstone } from '@iou/core';
import { CompiledQuery, sql } from 'kysely';
import type { Checkpoint } from './checkpoints';
import type { QueryExecutor } from './connect';
import { RECORD_TABLES, toColumnName, type RecordTable } from './recordTables';

/** Upserts the JSON array of records `$2` for the user `$1`. */
function buildUpsertSql(table: RecordTable): string {
  const fieldTypes = Object.entries({ version: 'bigint', ...table.fieldTypes });
  const columns = fieldTypes.map(([field]) => toColumnName(field));
  const definitions = fieldTypes.map(([field, sqlType]) => `"${field}" ${sqlType}`);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return `
    insert into ${table.name} (user_id, ${columns.join(', ')})
    select $1, records.* from json_to_recordset($2) as records(${definitions.join(', ')})
    on conflict (user_id, id) do update set ${assignments.join(', ')}`;
}

const UPSERTS = Object.entries<RecordTable>(RECORD_TABLES).map(([type, table]) => ({
  type,
  upsertSql: buildUpsertSql(table),
}));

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

async function saveCheckpoint(
  transaction: QueryExecutor,
  userId: string,
  { version, id }: Checkpoint,
): Promise<void> {
  await transaction
    .with('updatedUser', (query) =>
      query.updateTable('users').set({ version, checkpointId: id }).where('id', '=', userId),
    )
    .insertInto('checkpoints')
    .values({ userId, version, id })
    .execute();
}

/** Gives each changed record the next version. `transaction` must hold the user's row lock. */
export async function saveChanges(
  transaction: QueryExecutor,
  userId: string,
  currentVersion: number,
  changes: readonly Change[],
): Promise<Checkpoint> {
  let version = currentVersion;
  for (const { type, upsertSql } of UPSERTS) {
    const records = changes.filter((change) => change.type === type).map(({ record }) => record);
    const latestRecords = new Map(records.map((record) => [record.id, record]));
    if (latestRecords.size === 0) continue;
    const rows = Array.from(latestRecords.values(), (record) => ({
      ...record,
      version: ++version,
    }));
    await transaction.executeQuery(CompiledQuery.raw(upsertSql, [userId, JSON.stringify(rows)]));
  }

  const tombstones = changes.filter((change) => change.type === 'tombstone');
  await deleteRecords(
    transaction,
    userId,
    tombstones.map(({ record }) => record),
  );

  const checkpoint = { version, id: randomUUID() };
  await saveCheckpoint(transaction, userId, checkpoint);
  return checkpoint;
}
