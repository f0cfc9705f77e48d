import type { Change } from '@iou/core';
import type { Services } from '../services/services';
import { selectLatestCheckpoint, type Checkpoint } from './checkpoints';
import type { Database, QueryExecutor } from './connect';
import { saveChanges } from './saveChanges';
import { notifyChanges } from './userNotifications';

interface UserWrite<Result> {
  changes: readonly Change[];
  result: Result;
}

/** Runs `runTask` in a transaction that holds the user's row lock, which every write needs. */
export function runWithUserLock<Result>(
  database: Database,
  userId: string,
  runTask: (transaction: QueryExecutor, latest: Checkpoint) => Promise<Result>,
): Promise<Result> {
  return database.kysely.transaction().execute(async (transaction) => {
    return runTask(transaction, await selectLatestCheckpoint(transaction, userId, 'locked'));
  });
}

/** Saves the changes that `buildWrite` returns in its transaction, and notifies the devices. */
export async function writeUserRecords<Result>(
  services: Pick<Services, 'database' | 'logger'>,
  userId: string,
  buildWrite: (transaction: QueryExecutor) => Promise<UserWrite<Result>>,
): Promise<Result> {
  const { changes, result, checkpoint } = await runWithUserLock(
    services.database,
    userId,
    async (transaction, latest) => {
      const write = await buildWrite(transaction);
      if (write.changes.length === 0) return { ...write, checkpoint: latest };
      const saved = await saveChanges(transaction, userId, latest, { changes: write.changes });
      return { ...write, checkpoint: saved };
    },
  );
  if (changes.length > 0) notifyChanges(services, userId, checkpoint.version, changes);
  return result;
}
