import type { Attachment } from '@iou/core';
import type { QueryExecutor } from '../../database/connect';
import { HttpError } from '../../http/httpError';
import type { AttachmentKey } from '../../services/attachmentStorage';
import type { Services } from '../../services/services';

export function findAttachment(
  executor: QueryExecutor,
  { userId, attachmentId }: AttachmentKey,
): Promise<Attachment | undefined> {
  return executor
    .selectFrom('attachments')
    .select(['id', 'itemId', 'mimeType', 'byteCount', 'createdAt'])
    .where('userId', '=', userId)
    .where('id', '=', attachmentId)
    .executeTakeFirst();
}

/** Available on every tier, so that a lapsed subscriber keeps access. */
export async function readAttachment(
  { database, attachmentStorage }: Services,
  key: AttachmentKey,
): Promise<{ mimeType: string; content: Buffer }> {
  const attachment = await findAttachment(database.kysely, key);
  const content = attachment && (await attachmentStorage.readFile(key));
  if (!content) {
    throw new HttpError(404, 'unknown_attachment', `No attachment has the id ${key.attachmentId}`);
  }
  return { mimeType: attachment.mimeType, content };
}
