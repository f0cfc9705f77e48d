import type { AttachmentFiles } from '../services/attachmentFiles';

export function createExpoAttachmentFiles(): AttachmentFiles {
  return {};
}
