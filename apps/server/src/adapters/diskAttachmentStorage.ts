import { requiredTextSchema, type Configuration } from '../configuration';
import type { AttachmentStorage } from '../services/attachmentStorage';

export const attachmentStorageVariables = { ATTACHMENT_DIRECTORY: requiredTextSchema };

export function createDiskAttachmentStorage(
  _configuration: Configuration<typeof attachmentStorageVariables>,
): AttachmentStorage {
  return {};
}
