import type { AttachmentStorage } from '../../src/services/attachmentStorage';

export function createMemoryAttachmentStorage(): AttachmentStorage {
  return {};
}
