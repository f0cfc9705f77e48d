import type { Attachment } from '@iou/core';
import { requirePaidFeature } from '../../accounts/requirePaidFeature';
import { writeUserRecords } from '../../database/writeUserRecords';
import { HttpError } from '../../http/httpError';
import type { AttachmentKey } from '../../services/attachmentStorage';
import type { Services } from '../../services/services';
import { cancelOrphanCleanup, scheduleOrphanCleanup } from './fileCleanup';
import { findAttachment } from './readAttachment';
import { detectImageType, requireAttachableItem, requireQuota } from './uploadChecks';

async function writeFile(services: Services, key: AttachmentKey, content: Buffer): Promise<void> {
  if ((await services.attachmentStorage.writeFile(key, content)) === 'written') return;
  services.logger.error('attachment storage is full');
  throw new HttpError(507, 'storage_full', 'The server has no space left for attachments');
}

/** Idempotent: a repeated `attachmentId` returns the stored record and keeps its file. */
export async function uploadAttachment(
  services: Services,
  key: AttachmentKey,
  itemId: string,
  content: Buffer,
): Promise<Attachment> {
  await requirePaidFeature(services, key.userId, 'attachments');
  const record: Attachment = {
    id: key.attachmentId,
    itemId,
    mimeType: await detectImageType(content),
    byteCount: content.byteLength,
    createdAt: services.clock.getTime(),
  };

  await scheduleOrphanCleanup(services.database.kysely, key);
  return writeUserRecords(services, key.userId, async (transaction) => {
    await cancelOrphanCleanup(transaction, key);
    const stored = await findAttachment(transaction, key);
    if (stored) return { changes: [], result: stored };

    await requireAttachableItem(transaction, key.userId, record);
    await requireQuota(transaction, key.userId, record.byteCount);
    await writeFile(services, key, content);
    return { changes: [{ type: 'attachment', record }], result: record };
  });
}
