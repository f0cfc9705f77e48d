import type { Configuration } from '../configuration';
import type { Billing } from '../services/billing';

export const billingVariables = {};

export function createStoreBilling(
  _configuration: Configuration<typeof billingVariables>,
): Billing {
  return {};
}
