import { HttpError } from '../http/httpError';
import type { QueryExecutor } from './connect';

/** The version that a write reached, and the random id that distinguishes that write. */
export interface Checkpoint {
  version: number;
  id: string;
}

export function formatCheckpoint({ version, id }: Checkpoint): string {
  return `${version}.${id}`;
}

export function buildDeletedAccountError(): HttpError {
  return new HttpError(401, 'account_deleted', 'The account is deleted');
}

export function selectLatestCheckpoint(
  executor: QueryExecutor,
  userId: string,
  lock: 'locked' | 'unlocked',
): Promise<Checkpoint> {
  return executor
    .selectFrom('users')
    .select(['version', 'checkpointId as id'])
    .where('id', '=', userId)
    .$if(lock === 'locked', (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(buildDeletedAccountError);
}

/** Throws a 409 error when the database lacks a write that `clientCheckpoints` identify. */
export async function verifyCheckpoints(
  executor: QueryExecutor,
  userId: string,
  latest: Checkpoint,
  clientCheckpoints: readonly string[],
): Promise<void> {
  const earlierCheckpoints = clientCheckpoints.filter((text) => text !== formatCheckpoint(latest));
  if (earlierCheckpoints.length === 0) return;
  const versions = earlierCheckpoints.map((text) => Number.parseInt(text, 10));
  const rows = await executor
    .selectFrom('checkpoints')
    .select(['version', 'id'])
    .where('userId', '=', userId)
    .where('version', 'in', versions)
    .execute();
  const storedCheckpoints = rows.map(formatCheckpoint);
  if (!earlierCheckpoints.every((text) => storedCheckpoints.includes(text))) {
    throw new HttpError(409, 'unknown_checkpoint', 'The database was restored from a backup');
  }
}
