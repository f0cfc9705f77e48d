import {
  applyChanges,
  createDataset,
  type Change,
  type Dataset,
  type MutationResult,
} from '@iou/core';
import { CompiledQuery } from 'kysely';
import { buildDeletedAccountError, type Checkpoint } from '../../database/checkpoints';
import type { QueryExecutor } from '../../database/connect';
import { SELECT_BY_PARENT_SQL } from '../../database/readRecords';

/** Everything that a push reads, as of the write `latest`. */
interface PushState {
  latest: Checkpoint;
  dataset: Dataset;
  storedResults: MutationResult[];
}

interface PushStateRow extends Checkpoint {
  changes: Change[] | null;
  results: MutationResult[] | null;
}

/** One statement, so that all of its parts come from one database snapshot. */
const SELECT_PUSH_STATE_SQL = `
  select version, checkpoint_id as id,
    (select json_agg(records) from (${SELECT_BY_PARENT_SQL}) as records) as changes,
    (
      select json_agg(results) from unnest($3::uuid[]) as mutations (mutation_id), lateral (
        select id, rejection_reason as "rejectionReason" from mutation_results
        where user_id = $1 and id = mutation_id offset 0
      ) as results
    ) as results
  from users where id = $1`;

export async function loadPushState(
  executor: QueryExecutor,
  userId: string,
  targetIds: readonly string[],
  mutationIds: readonly string[],
): Promise<PushState> {
  const values = [userId, [...new Set(targetIds)], mutationIds];
  const query = CompiledQuery.raw(SELECT_PUSH_STATE_SQL, values);
  const [row] = (await executor.executeQuery<PushStateRow>(query)).rows;
  if (!row) throw buildDeletedAccountError();
  const dataset = createDataset(userId);
  applyChanges(dataset, row.changes ?? []);
  const latest = { version: row.version, id: row.id };
  return { latest, dataset, storedResults: row.results ?? [] };
}
