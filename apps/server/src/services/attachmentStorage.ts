export type AttachmentStorage = object;
