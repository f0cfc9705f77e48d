import { ATTACHMENT_QUOTA_BYTE_COUNT, MAX_ITEM_ATTACHMENT_COUNT, type Attachment } from '@iou/core';
import { fileTypeFromBuffer } from 'file-type';
import type { QueryExecutor } from '../../database/connect';
import { loadDataset } from '../../database/readRecords';
import { HttpError } from '../../http/httpError';

const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** Ignores the request's `Content-Type`, which the client chooses. */
export async function detectImageType(content: Buffer): Promise<string> {
  const fileType = await fileTypeFromBuffer(content);
  if (fileType && IMAGE_MIME_TYPES.includes(fileType.mime)) return fileType.mime;
  const message = `The body must be one of ${IMAGE_MIME_TYPES.join(', ')}`;
  throw new HttpError(415, 'unsupported_image', message);
}

export async function requireAttachableItem(
  transaction: QueryExecutor,
  userId: string,
  { id, itemId }: Attachment,
): Promise<void> {
  const tombstone = await transaction
    .selectFrom('tombstones')
    .select('recordType')
    .where('userId', '=', userId)
    .where('id', 'in', [id, itemId])
    .executeTakeFirst();
  if (tombstone) throw new HttpError(410, 'deleted', `The ${tombstone.recordType} is deleted`);

  const item = (await loadDataset(transaction, userId, [itemId])).items.get(itemId);
  if (!item) throw new HttpError(404, 'unknown_item', `No item has the id ${itemId}`);
  if (item.attachments.length >= MAX_ITEM_ATTACHMENT_COUNT) {
    const message = `An item has at most ${MAX_ITEM_ATTACHMENT_COUNT} attachments`;
    throw new HttpError(409, 'too_many_attachments', message);
  }
}

export async function requireQuota(
  transaction: QueryExecutor,
  userId: string,
  addedByteCount: number,
): Promise<void> {
  const { usedByteCount } = await transaction
    .selectFrom('attachments')
    .select(({ fn }) => fn.sum<number | null>('byteCount').as('usedByteCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if ((usedByteCount ?? 0) + addedByteCount > ATTACHMENT_QUOTA_BYTE_COUNT) {
    const message = `A user's attachments total at most ${ATTACHMENT_QUOTA_BYTE_COUNT} bytes`;
    throw new HttpError(409, 'quota_exceeded', message);
  }
}
