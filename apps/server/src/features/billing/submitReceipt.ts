import type { PurchaseResponse, Receipt } from '@iou/core';
import { HttpError } from '../../http/httpError';
import type { StorePurchase } from '../../services/billing';
import type { Services } from '../../services/services';
import { savePurchase } from './savePurchase';

async function verifyReceipt(
  { billing, logger }: Services,
  receipt: Receipt,
): Promise<StorePurchase | null> {
  try {
    return await billing.verifyReceipt(receipt);
  } catch (error) {
    logger.error({ store: receipt.store, reason: String(error) }, 'receipt verification failed');
    throw new HttpError(503, 'store_unavailable', `The store "${receipt.store}" did not respond`);
  }
}

export async function submitReceipt(
  services: Services,
  userId: string,
  receipt: Receipt,
): Promise<PurchaseResponse> {
  const purchase = await verifyReceipt(services, receipt);
  if (!purchase) {
    throw new HttpError(422, 'invalid_receipt', 'The token is not a purchase of this app');
  }
  const ownerId = await savePurchase(services, userId, receipt, purchase);
  if (ownerId !== userId) {
    throw new HttpError(409, 'purchase_of_other_account', 'Another account owns the purchase');
  }
  return { state: purchase.state };
}
