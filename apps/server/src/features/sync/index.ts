import { pullQuerySchema, pushRequestSchema } from '@iou/core';
import express, { Router } from 'express';
import { getSession, requireSession } from '../../accounts/requireSession';
import type { Feature } from '../../http/feature';
import { parseInput } from '../../http/parseInput';
import type { Services } from '../../services/services';
import { createEventStreams } from './eventStreams';
import { pullChanges } from './pullChanges';
import { pushMutations } from './pushMutations';

/** Holds a full batch of items in which every text field has its maximum length. */
const readPushBody = express.json({ limit: '10mb' });

export function createSyncFeature(services: Services): Feature {
  const router = Router();
  const eventStreams = createEventStreams(services);

  router.post('/sync/push', requireSession(services), readPushBody, async (request, response) => {
    const input = parseInput(pushRequestSchema, request.body);
    response.json(await pushMutations(services, getSession(response).userId, input));
  });

  router.get('/sync/pull', requireSession(services), async (request, response) => {
    const query = parseInput(pullQuerySchema, request.query);
    response.type('json').send(await pullChanges(services, getSession(response).userId, query));
  });

  router.get('/sync/events', requireSession(services), async (_request, response) => {
    await eventStreams.open(getSession(response), response);
  });

  return { router, close: eventStreams.close };
}
