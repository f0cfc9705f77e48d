export type AttachmentFiles = object;
