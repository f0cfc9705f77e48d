import { DAY_MS, type Product } from '@iou/core';
import type { Logger } from 'pino';
import type { Billing } from '../../../apps/server/src/services/billing';

const PERIOD_DAY_COUNTS: Record<Product, number | null> = {
  monthly: 30,
  yearly: 365,
  lifetime: null,
};

/** Grants the tokens of the app's fake store, `granted.<buyer id>.<purchase id>`, and no others. */
export function createFakeBilling(logger: Logger): Billing {
  return {
    verifyReceipt({ product, token }) {
      const [outcome, buyerId = null] = token.split('.');
      const isGranted = outcome === 'granted';
      logger.info({ product, isGranted }, 'fake receipt check');
      if (!isGranted) return Promise.resolve(null);

      const dayCount = PERIOD_DAY_COUNTS[product];
      return Promise.resolve({
        id: token,
        product,
        state: 'active',
        expiresAt: dayCount === null ? null : Date.now() + dayCount * DAY_MS,
        isAutoRenewing: dayCount !== null,
        buyerId,
      });
    },
  };
}
