import type { RecordType } from '@iou/core';
import { RECORD_TABLES, toColumnName, type RecordTable } from './recordTables';

/**
 * Locks the user's row and takes `$5` versions, unless a partition that `$6` marks was written
 * after the checkpoint `$2`.`$3`, or a restore has lost that checkpoint. Every other clause reads
 * `writer`, so a conflict stores nothing.
 */
const WRITER_CLAUSE = `writer as (
  update users set
    version = version + $5,
    checkpoint_id = $4,
    partition_versions = array(
      select case when is_used then version + $5 else partition_version end
      from unnest(partition_versions, $6::boolean[]) as partitions (partition_version, is_used)
    )
  where id = $1 and (
    checkpoint_id = $3
    or (
      version > $2
      and exists (select from checkpoints where user_id = $1 and version = $2 and id = $3)
      and $2 >= all (
        select partition_version
        from unnest(partition_versions, $6::boolean[]) as partitions (partition_version, is_used)
        where is_used
      )
    )
  )
  returning id, version, version - $5 as base_version
)`;

const RESULTS_CLAUSE = `saved_results as (
  insert into mutation_results (user_id, id, rejection_reason)
  select writer.id, results.* from writer, unnest($7::uuid[], $8::text[]) as results
)`;

const FIXED_PARAMETER_COUNT = 8;

function buildUpsertClause(type: RecordType, typeIndex: number): string {
  const table: RecordTable = RECORD_TABLES[type];
  const fieldTypes = Object.entries(table.fieldTypes);
  const definitions = fieldTypes.map(([field, sqlType]) => `"${field}" ${sqlType}`);
  const fields = fieldTypes.map(([field]) => `records."${field}"`);
  const columns = ['version', ...fieldTypes.map(([field]) => toColumnName(field))];
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  const offsetParameter = `$${FIXED_PARAMETER_COUNT + 2 * typeIndex + 1}`;
  const recordsParameter = `$${FIXED_PARAMETER_COUNT + 2 * typeIndex + 2}`;
  return `saved_${table.name} as (
    insert into ${table.name} (user_id, ${columns.join(', ')})
    select writer.id, base_version + ${offsetParameter} + ordinality, ${fields.join(', ')}
    from writer, rows from (
      json_to_recordset(${recordsParameter}) as (${definitions.join(', ')})
    ) with ordinality as records
    on conflict (user_id, id) do update set ${assignments.join(', ')}
  )`;
}

const sqlByTypes = new Map<string, string>();

/**
 * `saveChanges` lists the fixed parameters. Each of `types` adds two more: the number of records
 * of the earlier types, and a JSON array of its own.
 */
export function buildSaveSql(types: readonly RecordType[]): string {
  const key = types.join();
  const cachedSql = sqlByTypes.get(key);
  if (cachedSql) return cachedSql;

  const clauses = [WRITER_CLAUSE, RESULTS_CLAUSE, ...types.map(buildUpsertClause)];
  const saveSql = `
    with ${clauses.join(', ')}
    insert into checkpoints (user_id, version, id) select id, version, $4 from writer
    returning version, id`;
  sqlByTypes.set(key, saveSql);
  return saveSql;
}
