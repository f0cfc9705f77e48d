import { idSchema, MAX_ATTACHMENT_BYTE_COUNT } from '@iou/core';
import express, { Router } from 'express';
import * as v from 'valibot';
import { getSession, requireSession } from '../../accounts/requireSession';
import type { Feature } from '../../http/feature';
import { parseInput } from '../../http/parseInput';
import { createRateLimit } from '../../http/rateLimit';
import type { Services } from '../../services/services';
import { deleteAttachmentFile } from './fileCleanup';
import { readAttachment } from './readAttachment';
import { uploadAttachment } from './uploadAttachment';

const ATTACHMENT_PATH = '/attachments/:attachmentId';
const UPLOAD_RATE_LIMIT = { name: 'attachment-upload', maxRequestCount: 300, windowSeconds: 600 };

const pathSchema = v.object({ attachmentId: idSchema });
const uploadQuerySchema = v.object({ itemId: idSchema });
const contentSchema = v.instance(Buffer, 'Expected the bytes of an image');
const readImageBody = express.raw({ type: () => true, limit: MAX_ATTACHMENT_BYTE_COUNT });

export function createAttachmentsFeature(services: Services): Feature {
  const router = Router();
  const limitUploads = createRateLimit(services.database, UPLOAD_RATE_LIMIT);

  router.put(
    ATTACHMENT_PATH,
    requireSession(services),
    readImageBody,
    async (request, response) => {
      const { userId } = getSession(response);
      await limitUploads(userId);
      const { attachmentId } = parseInput(pathSchema, request.params);
      const { itemId } = parseInput(uploadQuerySchema, request.query);
      const content = parseInput(contentSchema, request.body);
      response.json(await uploadAttachment(services, { userId, attachmentId }, itemId, content));
    },
  );

  router.get(ATTACHMENT_PATH, requireSession(services), async (request, response) => {
    const { userId } = getSession(response);
    const { attachmentId } = parseInput(pathSchema, request.params);
    const { mimeType, content } = await readAttachment(services, { userId, attachmentId });
    response.type(mimeType).send(content);
  });

  return {
    router,
    tasks: { deleteAttachmentFile: (payload) => deleteAttachmentFile(services, payload) },
  };
}
