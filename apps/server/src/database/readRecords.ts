import { applyChanges, createDataset, type Change, type Dataset } from '@iou/core';
import { CompiledQuery } from 'kysely';
import type { QueryExecutor } from './connect';
import { RECORD_TABLES, toColumnName, type RecordTable } from './recordTables';

export type VersionedChange = Change & { version: number };

/** One `select` per record table, for the user `$1`. No user input enters the SQL text. */
function buildUnionSql(getClauses: (table: RecordTable) => string): string {
  const selects = Object.entries<RecordTable>(RECORD_TABLES).map(([type, table]) => {
    const columns = Object.keys(table.fieldTypes).map(
      (field) => `${toColumnName(field)} as "${field}"`,
    );
    return `(
      select version, '${type}' as type,
        (select row_to_json(fields) from (select ${columns.join(', ')}) fields) as record
      from ${table.name}
      where user_id = $1 and ${getClauses(table)}
    )`;
  });
  return selects.join(' union all ');
}

/** One index lookup per id. With `= any($2)`, the planner scans all rows of a large account. */
const SELECT_BY_PARENT_SQL = `
  select records.* from unnest($2::uuid[]) as parents (parent),
  lateral (${buildUnionSql((table) => `${table.parentColumn} = parent`)} offset 0) as records`;

const SELECT_BY_VERSION_SQL = `
  ${buildUnionSql(() => 'version > $2 order by version limit $3')}
  order by version limit $3`;

/**
 * Loads the items and workspaces in `parentIds`, with their records and tombstones. The user's
 * own id selects the profile and the entitlement.
 */
export async function loadDataset(
  executor: QueryExecutor,
  userId: string,
  parentIds: readonly string[],
): Promise<Dataset> {
  const query = CompiledQuery.raw(SELECT_BY_PARENT_SQL, [userId, [...new Set(parentIds)]]);
  const { rows } = await executor.executeQuery<Change>(query);
  const dataset = createDataset(userId);
  applyChanges(dataset, rows);
  return dataset;
}

export async function readChangesAfter(
  executor: QueryExecutor,
  userId: string,
  afterVersion: number,
  maxChangeCount: number,
): Promise<VersionedChange[]> {
  const query = CompiledQuery.raw(SELECT_BY_VERSION_SQL, [userId, afterVersion, maxChangeCount]);
  const { rows } = await executor.executeQuery<VersionedChange>(query);
  return rows;
}
