import { emailSignInRequestSchema, idSchema, signInCodeRequestSchema } from '@iou/core';
import { Router } from 'express';
import * as v from 'valibot';
import { signIn } from '../../accounts/signIn';
import type { Feature } from '../../http/feature';
import { getClientAddress } from '../../http/getClientAddress';
import { parseInput, readJsonBody } from '../../http/parseInput';
import { createRateLimit } from '../../http/rateLimit';
import type { Services } from '../../services/services';
import {
  deleteExpiredCodes,
  MAIL_CODE_TASK,
  mailCode,
  redeemCode,
  requestCode,
} from './signInCodes';

const DELETE_EXPIRED_TASK = 'deleteExpiredSignInCodes';

/** A mobile carrier puts many users behind one IP address, so the client limits are higher. */
const RATE_LIMITS = {
  clientCodes: { name: 'client-codes', maxRequestCount: 60, windowSeconds: 3600 },
  clientAttempts: { name: 'client-attempts', maxRequestCount: 300, windowSeconds: 3600 },
  addressBurst: { name: 'address-burst', maxRequestCount: 5, windowSeconds: 900 },
  addressDaily: { name: 'address-daily', maxRequestCount: 15, windowSeconds: 86_400 },
};

const mailJobSchema = v.object({ requestId: idSchema });

export function createEmailSignInFeature(services: Services): Feature {
  const router = Router();
  const limitClientCodes = createRateLimit(services.database, RATE_LIMITS.clientCodes);
  const limitClientAttempts = createRateLimit(services.database, RATE_LIMITS.clientAttempts);
  const limitAddressBurst = createRateLimit(services.database, RATE_LIMITS.addressBurst);
  const limitAddressDaily = createRateLimit(services.database, RATE_LIMITS.addressDaily);

  router.post('/auth/email/code', readJsonBody, async (request, response) => {
    await limitClientCodes(getClientAddress(request));
    const input = parseInput(signInCodeRequestSchema, request.body);
    await limitAddressBurst(input.email);
    await limitAddressDaily(input.email);
    await requestCode(services, input);
    response.status(204).end();
  });

  router.post('/auth/email', readJsonBody, async (request, response) => {
    await limitClientAttempts(getClientAddress(request));
    const { email, code, profileDefaults } = parseInput(emailSignInRequestSchema, request.body);
    await redeemCode(services, email, code);
    const identity = { provider: 'email', subject: email, email, displayName: '' } as const;
    response.json(await signIn(services, identity, profileDefaults));
  });

  return {
    router,
    tasks: {
      [MAIL_CODE_TASK]: (payload) => mailCode(services, v.parse(mailJobSchema, payload).requestId),
      [DELETE_EXPIRED_TASK]: () => deleteExpiredCodes(services),
    },
    cronItems: [{ task: DELETE_EXPIRED_TASK, match: '17 * * * *' }],
  };
}
