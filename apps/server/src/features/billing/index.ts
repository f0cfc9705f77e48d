import { receiptSchema } from '@iou/core';
import { Router } from 'express';
import { getSession, requireSession } from '../../accounts/requireSession';
import type { Feature } from '../../http/feature';
import { parseInput, readJsonBody } from '../../http/parseInput';
import { createRateLimit } from '../../http/rateLimit';
import type { Services } from '../../services/services';
import { submitReceipt } from './submitReceipt';
import { verifyDuePurchases } from './verifyDuePurchases';

const RECEIPT_RATE_LIMIT = { name: 'receipt', maxRequestCount: 60, windowSeconds: 600 };

export function createBillingFeature(services: Services): Feature {
  const router = Router();
  const limitReceipts = createRateLimit(services.database, RECEIPT_RATE_LIMIT);

  router.post(
    '/billing/purchases',
    requireSession(services),
    readJsonBody,
    async (request, response) => {
      const { userId } = getSession(response);
      await limitReceipts(userId);
      response.json(await submitReceipt(services, userId, parseInput(receiptSchema, request.body)));
    },
  );

  return {
    router,
    tasks: {
      verifyDuePurchases: (_payload, { abortSignal }) => verifyDuePurchases(services, abortSignal),
    },
    cronItems: [
      {
        task: 'verifyDuePurchases',
        match: '*/15 * * * *',
        options: { backfillPeriod: 0, maxAttempts: 1 },
      },
    ],
  };
}
