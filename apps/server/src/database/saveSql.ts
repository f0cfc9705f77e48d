import type { RecordType } from '@iou/core';
import { RECORD_TABLES, toColumnName, type RecordTable } from './recordTables';

/** Locks the user's row. Every other clause reads `writer`, so a conflict stores nothing. */
const WRITER_CLAUSE = `writer as (
  update users set version = $3, checkpoint_id = $4 where id = $1 and checkpoint_id = $2
  returning id
)`;

const RESULTS_CLAUSE = `saved_results as (
  insert into mutation_results (user_id, id, rejection_reason)
  select writer.id, results.* from writer, unnest($5::uuid[], $6::text[]) as results
)`;

const FIXED_PARAMETER_COUNT = 6;

/** Foreign keys cascade the deletion of an item to the records that belong to it. */
const DELETE_CLAUSES = (['item', 'workspace', 'attachment'] as const).map(
  (type) => `deleted_${RECORD_TABLES[type].name} as (
    delete from ${RECORD_TABLES[type].name} where user_id = $1
    and id = any(array(select id from saved_tombstones where record_type = '${type}'))
  )`,
);

function buildUpsertClause(type: RecordType, typeIndex: number): string {
  const table: RecordTable = RECORD_TABLES[type];
  const fieldTypes = Object.entries(table.fieldTypes);
  const definitions = fieldTypes.map(([field, sqlType]) => `"${field}" ${sqlType}`);
  const fields = fieldTypes.map(([field]) => `records."${field}"`);
  const columns = ['version', ...fieldTypes.map(([field]) => toColumnName(field))];
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  const versionParameter = `$${FIXED_PARAMETER_COUNT + 2 * typeIndex + 1}`;
  const recordsParameter = `$${FIXED_PARAMETER_COUNT + 2 * typeIndex + 2}`;
  return `saved_${table.name} as (
    insert into ${table.name} (user_id, ${columns.join(', ')})
    select writer.id, ${versionParameter} + ordinality, ${fields.join(', ')}
    from writer, rows from (
      json_to_recordset(${recordsParameter}) as (${definitions.join(', ')})
    ) with ordinality as records
    on conflict (user_id, id) do update set ${assignments.join(', ')}
    ${type === 'tombstone' ? 'returning id, record_type' : ''}
  )`;
}

const sqlByTypes = new Map<string, string>();

/**
 * The parameters are the user id, the previous checkpoint id, the new version, the new checkpoint
 * id, the mutation ids and their rejection reasons. Each of `types` adds two: the version before
 * its first record, and a JSON array of its records.
 */
export function buildSaveSql(types: readonly RecordType[]): string {
  const key = types.join();
  const cachedSql = sqlByTypes.get(key);
  if (cachedSql) return cachedSql;

  const clauses = [WRITER_CLAUSE, RESULTS_CLAUSE, ...types.map(buildUpsertClause)];
  if (types.includes('tombstone')) clauses.push(...DELETE_CLAUSES);
  const saveSql = `
    with ${clauses.join(', ')}
    insert into checkpoints (user_id, version, id) select id, $3, $4 from writer`;
  sqlByTypes.set(key, saveSql);
  return saveSql;
}
