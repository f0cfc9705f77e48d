import { idSchema } from '@iou/core';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { QueryExecutor } from '../../database/connect';
import { addJob } from '../../jobs/addJob';
import type { AttachmentKey } from '../../services/attachmentStorage';
import type { Services } from '../../services/services';
import { findAttachment } from './readAttachment';

const ORPHAN_CLEANUP_DELAY_SECONDS = 10 * 60;

const payloadSchema = v.object({ key: v.object({ userId: idSchema, attachmentId: idSchema }) });

function getJobKey({ userId, attachmentId }: AttachmentKey): string {
  return `attachment:${userId}:${attachmentId}`;
}

/** Commit it before writing a file, so that a crash before the row's commit leaves no orphan. */
export async function scheduleOrphanCleanup(
  executor: QueryExecutor,
  key: AttachmentKey,
): Promise<void> {
  await addJob(executor, {
    taskName: 'deleteAttachmentFile',
    payload: { key },
    jobKey: getJobKey(key),
    delaySeconds: ORPHAN_CLEANUP_DELAY_SECONDS,
  });
}

export async function cancelOrphanCleanup(
  transaction: QueryExecutor,
  key: AttachmentKey,
): Promise<void> {
  await sql`select graphile_worker.remove_job(${getJobKey(key)})`.execute(transaction);
}

/** Keeps a file that has a row. The user's row lock excludes an upload in progress. */
export async function deleteAttachmentFile(services: Services, payload: unknown): Promise<void> {
  const { key } = v.parse(payloadSchema, payload);
  await services.database.kysely.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', key.userId)
      .forShare()
      .execute();
    if (await findAttachment(transaction, key)) return;
    await services.attachmentStorage.deleteFile(key);
  });
}
