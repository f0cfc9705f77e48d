import { isLinkResponse, type Change, type ItemEvent } from '@iou/core';
import { HttpError } from '../http/httpError';
import type { Services } from '../services/services';
import type { Checkpoint } from './checkpoints';
import type { QueryExecutor } from './connect';
import { saveChanges } from './saveChanges';
import { notifyUser } from './userNotifications';

export interface UserWrite<Result> {
  changes: readonly Change[];
  result: Result;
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
    .executeTakeFirstOrThrow(() => new HttpError(401, 'invalid_session', 'The account is deleted'));
}

/** At most one, because a `NOTIFY` payload is limited to 8,000 bytes. A pull returns them all. */
function getStreamedEvents(changes: readonly Change[]): ItemEvent[] {
  return changes
    .flatMap(({ type, record }) => (type === 'event' && isLinkResponse(record) ? [record] : []))
    .slice(-1);
}

/**
 * The only way to write synced records. It runs `buildWrite` in a transaction that holds the
 * user's row lock, so versions become visible in order and a pull by version misses nothing.
 */
export async function writeUserRecords<Result>(
  services: Pick<Services, 'database' | 'logger'>,
  userId: string,
  buildWrite: (transaction: QueryExecutor, latest: Checkpoint) => Promise<UserWrite<Result>>,
): Promise<{ result: Result; checkpoint: Checkpoint }> {
  const { changes, result, checkpoint } = await services.database.kysely
    .transaction()
    .execute(async (transaction) => {
      const latest = await selectLatestCheckpoint(transaction, userId, 'locked');
      const write = await buildWrite(transaction, latest);
      if (write.changes.length === 0) return { ...write, checkpoint: latest };
      const saved = await saveChanges(transaction, userId, latest.version, write.changes);
      return { ...write, checkpoint: saved };
    });

  if (changes.length > 0) {
    const message = { version: checkpoint.version, events: getStreamedEvents(changes) };
    await notifyUser(services, { type: 'changed', userId, message });
  }
  return { result, checkpoint };
}
