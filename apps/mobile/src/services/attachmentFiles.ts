import type { Timestamp } from '@iou/core';

export interface AttachmentFileKey {
  userId: string;
  itemId: string;
  /** The attachment's id. */
  id: string;
}

export interface AttachmentFile extends AttachmentFileKey {
  uri: string;
  createdAt: Timestamp;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
}

/** The photos on this device. A file appears only when it is complete. */
export interface AttachmentFiles {
  listFiles: (userId: string) => AttachmentFile[];
  /** Moves a temporary image here, scaled down to fit `MAX_ATTACHMENT_BYTE_COUNT`. */
  importImage: (key: AttachmentFileKey, sourceUri: string) => Promise<AttachmentFile>;
  /** Rejects unless the response has a 2xx status. */
  downloadFile: (key: AttachmentFileKey, request: TransferRequest) => Promise<AttachmentFile>;
  /** Sends a `PUT` request. Rejects only when no response arrives. */
  uploadFile: (
    file: AttachmentFile,
    request: TransferRequest,
    onProgress: (fraction: number) => void,
  ) => Promise<{ status: number; body: string }>;
  /** Does nothing when the file is absent. */
  deleteFile: (file: AttachmentFile) => void;
}
