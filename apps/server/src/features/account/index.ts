import { Router } from 'express';
import { getSession, requireSession } from '../../accounts/requireSession';
import type { Feature } from '../../http/feature';
import type { Services } from '../../services/services';
import { APPLE_REVOCATION_TASK, createAppleRevocationTask } from './appleRevocation';
import { deleteAccount } from './deleteAccount';

export function createAccountFeature(services: Services): Feature {
  const router = Router();

  router.delete('/account', requireSession(services), async (_request, response) => {
    await deleteAccount(services, getSession(response).userId);
    response.status(204).end();
  });

  return { router, tasks: { [APPLE_REVOCATION_TASK]: createAppleRevocationTask(services) } };
}
