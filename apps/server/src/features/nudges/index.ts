import { nudgeRequestSchema, type NudgeResponse } from '@iou/core';
import { Router } from 'express';
import { requirePaidFeature } from '../../accounts/requirePaidFeature';
import { getSession, requireSession } from '../../accounts/requireSession';
import type { Feature } from '../../http/feature';
import { parseInput, readJsonBody } from '../../http/parseInput';
import { createRateLimit } from '../../http/rateLimit';
import type { Services } from '../../services/services';
import { writeNudge } from './writeNudge';

const NUDGE_RATE_LIMIT = { name: 'nudge', maxRequestCount: 60, windowSeconds: 3600 };

export function createNudgesFeature(services: Services): Feature {
  const router = Router();
  const limitNudges = createRateLimit(services.database, NUDGE_RATE_LIMIT);

  router.post('/ai/nudge', requireSession(services), readJsonBody, async (request, response) => {
    const { userId } = getSession(response);
    const input = parseInput(nudgeRequestSchema, request.body);
    await requirePaidFeature(services, userId, 'aiNudges');
    await limitNudges(userId);
    const body: NudgeResponse = { text: await writeNudge(services, userId, input) };
    response.json(body);
  });

  return { router };
}
