import type { PullQuery, PullResponse } from '@iou/core';
import { formatCheckpoint, verifyCheckpoint } from '../../database/checkpoints';
import { readChangesAfter } from '../../database/readRecords';
import { selectLatestCheckpoint } from '../../database/writeUserRecords';
import type { Services } from '../../services/services';

const PAGE_CHANGE_COUNT = 5000;

/** Reads one page from one database snapshot. */
export function pullChanges(
  { database, clock }: Services,
  userId: string,
  query: PullQuery,
): Promise<PullResponse> {
  return database.kysely
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const latest = await selectLatestCheckpoint(transaction, userId, 'unlocked');
      await verifyCheckpoint(transaction, userId, latest, query.checkpoint ?? null);
      const changes =
        query.after < latest.version
          ? await readChangesAfter(transaction, userId, query.after, PAGE_CHANGE_COUNT)
          : [];
      const version = changes[PAGE_CHANGE_COUNT - 1]?.version ?? latest.version;
      return {
        changes,
        version,
        hasMore: version < latest.version,
        checkpoint: formatCheckpoint(latest),
        serverTime: clock.getTime(),
      };
    });
}
