import type { Attachment } from '@iou/core';
import type { TestApp } from './renderApp';

export function buildAttachment(id: string, itemId: string): Attachment {
  return { id, itemId, mimeType: 'image/jpeg', byteCount: 1000, createdAt: 0 };
}

export function buildUploadError(status: number, code: string) {
  return { status, body: JSON.stringify({ error: { code, message: code } }) };
}

/** Makes the stub server store each uploaded file, and returns the spy. */
export function acceptUploads({ services, server }: TestApp) {
  return jest
    .spyOn(services.attachmentFiles, 'uploadFile')
    .mockImplementation(async ({ id, itemId }) => {
      server.writeChanges([{ type: 'attachment', record: buildAttachment(id, itemId) }]);
      return { status: 200, body: '{}' };
    });
}
