import type { Billing } from '../services/billing';

export function createIapBilling(): Billing {
  return {};
}
