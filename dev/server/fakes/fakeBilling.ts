import type { Logger } from 'pino';
import type { Billing } from '../../../apps/server/src/services/billing';

export function createFakeBilling(_logger: Logger): Billing {
  return {};
}
