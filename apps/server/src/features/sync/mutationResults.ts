import type { MutationResult } from '@iou/core';
import { sql } from 'kysely';
import type { QueryExecutor } from '../../database/connect';

export async function loadMutationResults(
  executor: QueryExecutor,
  userId: string,
  mutationIds: string[],
): Promise<Map<string, MutationResult>> {
  const results = await executor
    .selectFrom('mutationResults')
    .select(['id', 'rejectionReason'])
    .where('userId', '=', userId)
    .where('id', '=', sql<string>`any(${mutationIds}::uuid[])`)
    .execute();
  return new Map(results.map((result) => [result.id, result]));
}

export async function saveMutationResults(
  executor: QueryExecutor,
  userId: string,
  results: MutationResult[],
): Promise<void> {
  await sql`
    insert into mutation_results (user_id, id, rejection_reason)
    select ${userId}, results.*
    from json_to_recordset(${JSON.stringify(results)}) as results(id uuid, "rejectionReason" text)
    on conflict do nothing
  `.execute(executor);
}
