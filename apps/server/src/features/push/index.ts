import { pushTokenRequestSchema } from '@iou/core';
import { Router } from 'express';
import { getSession, requireSession } from '../../accounts/requireSession';
import type { Feature } from '../../http/feature';
import { parseInput, readJsonBody } from '../../http/parseInput';
import type { Services } from '../../services/services';
import { checkPushReceipts } from './pushDelivery';
import { savePushToken } from './pushTokens';
import { sendLinkResponsePush } from './sendLinkResponsePush';

export function createPushFeature(services: Services): Feature {
  const router = Router();

  router.put('/push-token', requireSession(services), readJsonBody, async (request, response) => {
    const { pushToken } = parseInput(pushTokenRequestSchema, request.body);
    await savePushToken(services.database, getSession(response), pushToken);
    response.status(204).end();
  });

  return {
    router,
    tasks: {
      sendLinkResponsePush: (payload) => sendLinkResponsePush(services, payload),
      checkPushReceipts: (payload) => checkPushReceipts(services, payload),
    },
  };
}
