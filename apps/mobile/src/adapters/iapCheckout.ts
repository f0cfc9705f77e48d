import { findProduct, STORE_PRODUCT_IDS, type Product } from '@iou/core';
import {
  ErrorCode,
  finishTransaction,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type ExpoPurchaseError,
  type Purchase,
  type RequestPurchaseProps,
} from 'expo-iap';
import type { CheckoutResult, StoreTransaction } from '../services/billing';

export function toTransaction(purchase: Purchase): StoreTransaction | null {
  const product = findProduct(purchase.productId);
  if (!product || !purchase.purchaseToken) return null;
  const store = purchase.store === 'apple' ? 'appStore' : 'googlePlay';
  return {
    receipt: { store, product, token: purchase.purchaseToken },
    async confirmDelivery() {
      // The server acknowledges a Google Play purchase.
      if (store === 'appStore') await finishTransaction({ purchase, isConsumable: false });
    },
  };
}

function toFailure({ code, message }: ExpoPurchaseError): CheckoutResult {
  switch (code) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      return { status: 'already_owned' };
    default:
      return { status: 'refused', message };
  }
}

function buildRequest(
  product: Product,
  userId: string,
  offerToken?: string | null,
): RequestPurchaseProps {
  const sku = STORE_PRODUCT_IDS[product];
  const apple = { sku, appAccountToken: userId };
  const google = { skus: [sku], obfuscatedAccountId: userId };
  if (product === 'lifetime') return { type: 'in-app', request: { apple, google } };
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return { type: 'subs', request: { apple, google: { ...google, subscriptionOffers } } };
}

/** `offerToken` selects the Google Play plan of a subscription. */
export async function runCheckout(
  product: Product,
  userId: string,
  offerToken?: string | null,
): Promise<CheckoutResult> {
  const subscriptions: { remove: () => void }[] = [];
  // expo-iap reports the outcome through its listeners, not through the request's result.
  const result = await new Promise<CheckoutResult>((resolve) => {
    const handlePurchase = (purchase: Purchase): void => {
      const transaction = toTransaction(purchase);
      if (transaction?.receipt.product === product) resolve({ status: 'completed', transaction });
    };
    const handleError = (error: ExpoPurchaseError): void => resolve(toFailure(error));
    subscriptions.push(
      // Buying an owned product on iOS repeats its transaction, which is dropped by default.
      purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false }),
      purchaseErrorListener(handleError),
    );
    requestPurchase(buildRequest(product, userId, offerToken)).catch(handleError);
  });
  for (const subscription of subscriptions) subscription.remove();
  return result;
}
