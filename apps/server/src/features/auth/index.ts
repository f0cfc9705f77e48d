import { appleSignInRequestSchema, googleSignInRequestSchema } from '@iou/core';
import { Router } from 'express';
import { getSession, requireSession } from '../../accounts/requireSession';
import { signIn } from '../../accounts/signIn';
import type { Feature } from '../../http/feature';
import { getClientAddress } from '../../http/getClientAddress';
import { parseInput, readJsonBody } from '../../http/parseInput';
import { createRateLimit } from '../../http/rateLimit';
import type { Services } from '../../services/services';
import { verifyAppleIdentity, verifyGoogleIdentity } from './identityTokens';
import { revokeSession } from './revokeSession';

const SIGN_IN_RATE_LIMIT = { name: 'sign-in', maxRequestCount: 300, windowSeconds: 60 };

export function createAuthFeature(services: Services): Feature {
  const router = Router();
  const limitSignIns = createRateLimit(services.database, SIGN_IN_RATE_LIMIT);

  router.post('/auth/apple', readJsonBody, async (request, response) => {
    await limitSignIns(getClientAddress(request));
    const input = parseInput(appleSignInRequestSchema, request.body);
    const identity = await verifyAppleIdentity(services, input);
    response.json(await signIn(services, identity, input.profileDefaults));
  });

  router.post('/auth/google', readJsonBody, async (request, response) => {
    await limitSignIns(getClientAddress(request));
    const input = parseInput(googleSignInRequestSchema, request.body);
    const identity = await verifyGoogleIdentity(services, input);
    response.json(await signIn(services, identity, input.profileDefaults));
  });

  router.delete('/auth/session', requireSession(services), async (_request, response) => {
    await revokeSession(services, getSession(response));
    response.status(204).end();
  });

  return { router };
}
