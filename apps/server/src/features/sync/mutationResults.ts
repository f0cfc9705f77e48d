import type { MutationResult } from '@iou/core';
import { CompiledQuery } from 'kysely';
import type { QueryExecutor } from '../../database/connect';

/** The `select` cannot see the rows that the `insert` of the same statement adds. */
const REGISTER_SQL = `
  with inserted as (
    insert into mutation_results (user_id, id) select $1, unnest($2::uuid[])
    on conflict do nothing
    returning id
  )
  select id, (
    select rejection_reason from mutation_results where user_id = $1 and id = repeated.id
  ) as "rejectionReason"
  from (select unnest($2::uuid[]) as id except select id from inserted) as repeated`;

const SAVE_REJECTIONS_SQL = `
  insert into mutation_results (user_id, id, rejection_reason)
  select $1, results.* from json_to_recordset($2) as results (id uuid, "rejectionReason" text)
  on conflict (user_id, id) do update set rejection_reason = excluded.rejection_reason`;

/** Stores each new id as accepted, and returns the stored result of each repeated id. */
export async function registerMutations(
  transaction: QueryExecutor,
  userId: string,
  mutationIds: string[],
): Promise<Map<string, MutationResult>> {
  const query = CompiledQuery.raw(REGISTER_SQL, [userId, mutationIds]);
  const { rows } = await transaction.executeQuery<MutationResult>(query);
  return new Map(rows.map((result) => [result.id, result]));
}

/** `results` must not repeat an id. */
export async function saveRejections(
  transaction: QueryExecutor,
  userId: string,
  results: MutationResult[],
): Promise<void> {
  const rejections = results.filter(({ rejectionReason }) => rejectionReason !== null);
  if (rejections.length === 0) return;
  const query = CompiledQuery.raw(SAVE_REJECTIONS_SQL, [userId, JSON.stringify(rejections)]);
  await transaction.executeQuery(query);
}
