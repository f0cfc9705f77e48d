import type { Dataset, Item } from '@iou/core';
import type { AttachmentFile } from '../services/attachmentFiles';

/** `temporary` is retried automatically. The others are error codes of the server. */
export type UploadFailure =
  'temporary' | 'storage_full' | 'quota_exceeded' | 'too_many_attachments' | 'unsupported_image';

export type UploadState =
  /** `fraction` stays at 1 until the pull brings the attachment's record. */
  { status: 'uploading'; fraction: number } | { status: 'failed'; failure: UploadFailure };

/** A local file without an attachment record is a pending upload, so no queue is stored. */
export interface AttachmentState {
  files: readonly AttachmentFile[];
  /** By attachment id. */
  uploads: Readonly<Partial<Record<string, UploadState>>>;
}

export interface Photo {
  id: string;
  itemId: string;
  /** `null` until the file is downloaded. */
  uri: string | null;
  /** `null` when the server has the photo. */
  upload: UploadState | { status: 'waiting' } | null;
}

function hasRecord(item: Item | undefined, attachmentId: string): boolean {
  return item?.attachments.some(({ id }) => id === attachmentId) ?? false;
}

/** The files of saved items that the server does not have yet. */
export function getPendingFiles(
  files: readonly AttachmentFile[],
  dataset: Dataset,
): AttachmentFile[] {
  return files.filter(({ id, itemId }) => {
    const item = dataset.items.get(itemId);
    return item !== undefined && !hasRecord(item, id);
  });
}

/** The uploaded photos, oldest first, and then the pending ones. `item` is absent until saved. */
export function getItemPhotos(
  { files, uploads }: AttachmentState,
  itemId: string,
  item: Item | undefined,
): Photo[] {
  const itemFiles = files.filter((file) => file.itemId === itemId);
  const uploadedPhotos = [...(item?.attachments ?? [])]
    .sort((first, second) => first.createdAt - second.createdAt)
    .map(({ id }): Photo => {
      const uri = itemFiles.find((file) => file.id === id)?.uri ?? null;
      return { id, itemId, uri, upload: null };
    });
  const pendingPhotos = itemFiles
    .filter(({ id }) => !hasRecord(item, id))
    .map(({ id, uri }): Photo => ({
      id,
      itemId,
      uri,
      upload: uploads[id] ?? { status: 'waiting' },
    }));
  return [...uploadedPhotos, ...pendingPhotos];
}
