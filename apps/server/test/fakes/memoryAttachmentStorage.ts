import type { AttachmentKey, AttachmentStorage } from '../../src/services/attachmentStorage';

export function createMemoryAttachmentStorage(): AttachmentStorage {
  const files = new Map<string, Buffer>();
  const getName = ({ userId, attachmentId }: AttachmentKey) => `${userId}/${attachmentId}`;
  return {
    async writeFile(key, content) {
      files.set(getName(key), content);
      return 'written';
    },
    async readFile(key) {
      return files.get(getName(key)) ?? null;
    },
    async deleteFile(key) {
      files.delete(getName(key));
    },
  };
}
