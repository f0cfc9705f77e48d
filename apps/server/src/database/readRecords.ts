import { applyChanges, createDataset, type Change, type Dataset } from '@iou/core';
import { CompiledQuery } from 'kysely';
import type { QueryExecutor } from './connect';
import { RECORD_TABLES, toColumnName, type RecordTable } from './recordTables';

/** One `select` per record table, for the user `$1`. No user input enters the SQL text. */
function buildUnionSql(getClauses: (table: RecordTable) => string): string {
  const selects = Object.entries<RecordTable>(RECORD_TABLES).map(([type, table]) => {
    const columns = Object.keys(table.fieldTypes).map(
      (field) => `${toColumnName(field)} as "${field}"`,
    );
    return `(
      select version, '${type}' as type, row_to_json(fields) as record
      from ${table.name}, lateral (select ${columns.join(', ')}) as fields
      where user_id = $1 and ${getClauses(table)}
    )`;
  });
  return selects.join(' union all ');
}

/** Spares a new id the lookups in the other tables. The Personal workspace has the user's id. */
const SELECT_STORED_PARENTS_SQL = `
  select parent from unnest($2::uuid[]) as parent
  where coalesce(
    (select true from items where user_id = $1 and id = parent),
    (select true from workspaces where user_id = $1 and id = parent),
    (select true from tombstones where user_id = $1 and parent_id = parent limit 1)
  )`;

/** `offset 0` keeps one index lookup per id, where a join could scan all rows of the account. */
export const SELECT_BY_PARENT_SQL = `
  select records.* from (${SELECT_STORED_PARENTS_SQL} offset 0) as parents,
  lateral (${buildUnionSql((table) => `${table.name}.${table.parentColumn} = parent`)} offset 0) as records`;

/** `version > 0` is the predicate of the partial indexes. */
const AFTER_VERSION_SQL = 'version > 0 and version > $2';

const SELECT_PAGE_END_SQL = `
  select version
  from (${buildUnionSql(() => `${AFTER_VERSION_SQL} order by version limit $3`)}) as changes
  order by version offset $3 - 1 limit 1`;

const SELECT_CHANGES_JSON_SQL = `
  select string_agg('{"type":"' || type || '","record":' || record || '}', ',' order by version) as json
  from (${buildUnionSql(() => `${AFTER_VERSION_SQL} and version <= $3`)}) as changes`;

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

/** The version of the last of `changeCount` changes, or `null` when there are fewer. */
export async function findPageEndVersion(
  executor: QueryExecutor,
  userId: string,
  afterVersion: number,
  changeCount: number,
): Promise<number | null> {
  const query = CompiledQuery.raw(SELECT_PAGE_END_SQL, [userId, afterVersion, changeCount]);
  const { rows } = await executor.executeQuery<{ version: number }>(query);
  return rows[0]?.version ?? null;
}

/** Returns a JSON array of `Change` in version order, which a response can hold unparsed. */
export async function readChangesJson(
  executor: QueryExecutor,
  userId: string,
  afterVersion: number,
  endVersion: number,
): Promise<string> {
  if (afterVersion >= endVersion) return '[]';
  const query = CompiledQuery.raw(SELECT_CHANGES_JSON_SQL, [userId, afterVersion, endVersion]);
  const { rows } = await executor.executeQuery<{ json: string | null }>(query);
  return `[${rows[0]?.json ?? ''}]`;
}
