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

/** Throws a 409 error when the database lacks the write that `clientCheckpoint` identifies. */
export async function verifyCheckpoint(
  executor: QueryExecutor,
  userId: string,
  latestCheckpoint: Checkpoint,
  clientCheckpoint: string | null,
): Promise<void> {
  if (clientCheckpoint === null || clientCheckpoint === formatCheckpoint(latestCheckpoint)) return;
  const stored = await executor
    .selectFrom('checkpoints')
    .select(['version', 'id'])
    .where('userId', '=', userId)
    .where('version', '=', Number.parseInt(clientCheckpoint, 10))
    .executeTakeFirst();
  if (!stored || formatCheckpoint(stored) !== clientCheckpoint) {
    throw new HttpError(409, 'unknown_checkpoint', 'The database was restored from a backup');
  }
}
