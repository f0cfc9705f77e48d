import type { Product } from '@iou/core';
import type { Services } from '../../services/services';
import type { Account } from '../../session/session';
import { deliverTransaction, type DeliveryResult } from './purchaseDelivery';

export type CheckoutOutcome =
  | { status: DeliveryResult | 'cancelled' | 'nothing_to_restore' | 'store_unavailable' }
  | { status: 'refused'; message: string };

/** With several purchases, the first of these that occurred describes the restoration. */
const RESULT_PRECEDENCE: DeliveryResult[] = [
  'active',
  'unconfirmed',
  'pending',
  'other_account',
  'invalid',
];

async function deliverOwnedPurchases(
  services: Services,
  account: Account,
): Promise<CheckoutOutcome> {
  const transactions = await services.billing.getTransactions();
  const results = await Promise.all(
    transactions.map((transaction) => deliverTransaction(services, account, transaction)),
  );
  const status = RESULT_PRECEDENCE.find((result) => results.includes(result));
  return { status: status ?? 'nothing_to_restore' };
}

/** Rejects when the store is unavailable. */
export async function buyProduct(
  services: Services,
  account: Account,
  product: Product,
): Promise<CheckoutOutcome> {
  const result = await services.billing.startCheckout(product, account.userId);
  switch (result.status) {
    case 'completed':
      return { status: await deliverTransaction(services, account, result.transaction) };
    case 'already_owned':
      return deliverOwnedPurchases(services, account);
    case 'refused':
      return result;
    default:
      return { status: result.status };
  }
}

/** Rejects when the store is unavailable. */
export async function restorePurchases(
  services: Services,
  account: Account,
): Promise<CheckoutOutcome> {
  await services.billing.restorePurchases();
  return deliverOwnedPurchases(services, account);
}
