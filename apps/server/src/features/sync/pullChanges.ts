import type { PullQuery, PullResponse } from '@iou/core';
import {
  formatCheckpoint,
  selectLatestCheckpoint,
  verifyCheckpoints,
} from '../../database/checkpoints';
import { findPageEndVersion, readChangesJson } from '../../database/readRecords';
import type { Services } from '../../services/services';

const PAGE_CHANGE_COUNT = 5000;

/** Reads one page from one database snapshot, and returns it as the JSON of a `PullResponse`. */
export function pullChanges(
  { database, clock }: Services,
  userId: string,
  { after, checkpoints }: PullQuery,
): Promise<string> {
  return database.kysely
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const latest = await selectLatestCheckpoint(transaction, userId, 'unlocked');
      await verifyCheckpoints(transaction, userId, latest, checkpoints);
      const pageEndVersion =
        latest.version - after > PAGE_CHANGE_COUNT
          ? await findPageEndVersion(transaction, userId, after, PAGE_CHANGE_COUNT)
          : null;
      const version = pageEndVersion ?? latest.version;
      const changesJson = await readChangesJson(transaction, userId, after, version);
      const fields: Omit<PullResponse, 'changes'> = {
        version,
        hasMore: version < latest.version,
        checkpoint: formatCheckpoint(latest),
        serverTime: clock.getTime(),
      };
      return `{"changes":${changesJson},${JSON.stringify(fields).slice(1)}`;
    });
}
