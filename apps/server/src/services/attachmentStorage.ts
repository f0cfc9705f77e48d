export interface AttachmentKey {
  userId: string;
  attachmentId: string;
}

export interface AttachmentStorage {
  /** Resolves when the file is durable. A failed write leaves no file. */
  writeFile: (key: AttachmentKey, content: Buffer) => Promise<'written' | 'storage_full'>;
  readFile: (key: AttachmentKey) => Promise<Buffer | null>;
  /** Does nothing when the file is absent. */
  deleteFile: (key: AttachmentKey) => Promise<void>;
}
