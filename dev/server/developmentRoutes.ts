import { Router } from 'express';
import * as v from 'valibot';
import { getSession, requireSession } from '../../apps/server/src/accounts/requireSession';
import { parseInput, readJsonBody } from '../../apps/server/src/http/parseInput';
import type { DevelopmentServices } from './createDevelopmentServices';
import { seedDemoAccount } from './demo/seedDemoAccount';
import { setTier } from './setTier';

const identityRequestSchema = v.object({
  provider: v.picklist(['apple', 'google']),
  subject: v.string(),
  nonce: v.optional(v.string()),
  hasDemoData: v.boolean(),
});

const tierRequestSchema = v.object({ tier: v.picklist(['free', 'pro']) });

const IDENTITY_CLAIMS = { name: 'Aisha Khan', email: 'aisha@example.com' };

/** The server side of the preview's account chooser and development panel. */
export function createDevelopmentRouter(services: DevelopmentServices): Router {
  const router = Router();

  router.post('/dev/identity-token', readJsonBody, async (request, response) => {
    const { provider, subject, nonce, hasDemoData } = parseInput(
      identityRequestSchema,
      request.body,
    );
    const { name, email } = IDENTITY_CLAIMS;
    if (hasDemoData)
      await seedDemoAccount(services, { provider, subject, email, displayName: name });
    const identityToken = services.identityKeys.signToken(provider, {
      sub: subject,
      nonce,
      name,
      email,
    });
    response.json({ identityToken });
  });

  router.put('/dev/tier', requireSession(services), readJsonBody, async (request, response) => {
    const { tier } = parseInput(tierRequestSchema, request.body);
    await setTier(services, getSession(response).userId, tier);
    response.status(204).end();
  });

  return router;
}
