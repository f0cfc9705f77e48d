import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { requiredTextSchema, type Configuration } from '../configuration';
import type { AttachmentKey, AttachmentStorage } from '../services/attachmentStorage';

export const attachmentStorageVariables = { ATTACHMENT_DIRECTORY: requiredTextSchema };

function hasErrorCode(error: unknown, ...codes: unknown[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(error.code);
}

export function createDiskAttachmentStorage({
  ATTACHMENT_DIRECTORY: directory,
}: Configuration<typeof attachmentStorageVariables>): AttachmentStorage {
  /** Both ids are validated UUIDs, so the path cannot leave `directory`. */
  function getPath({ userId, attachmentId }: AttachmentKey): string {
    return join(directory, `${userId}_${attachmentId}`);
  }

  function deleteFile(key: AttachmentKey): Promise<void> {
    return rm(getPath(key), { force: true });
  }

  return {
    async writeFile(key, content) {
      try {
        await mkdir(directory, { recursive: true, mode: 0o700 });
        await writeFile(getPath(key), content, { mode: 0o600, flush: true });
        return 'written';
      } catch (error) {
        await deleteFile(key);
        if (hasErrorCode(error, 'ENOSPC', 'EDQUOT')) return 'storage_full';
        throw error;
      }
    },
    async readFile(key) {
      try {
        return await readFile(getPath(key));
      } catch (error) {
        if (hasErrorCode(error, 'ENOENT')) return null;
        throw error;
      }
    },
    deleteFile,
  };
}
