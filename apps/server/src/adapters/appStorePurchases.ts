import {
  APIError,
  APIException,
  AutoRenewStatus,
  Status,
  type AppStoreServerAPIClient,
  type JWSTransactionDecodedPayload,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import { findProduct } from '@iou/core';
import type { StorePurchase } from '../services/billing';

const UNKNOWN_PURCHASE_ERRORS: unknown[] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

/** Access to one App Store environment. */
export interface Connection {
  verifier: SignedDataVerifier;
  client: AppStoreServerAPIClient;
}

function toPurchase(id: string, transaction: JWSTransactionDecodedPayload): StorePurchase | null {
  const product = findProduct(transaction.productId);
  if (!product) return null;
  return {
    id,
    product,
    state: transaction.revocationDate === undefined ? 'active' : 'inactive',
    expiresAt: transaction.expiresDate ?? null,
    isAutoRenewing: false,
    buyerId: transaction.appAccountToken?.toLowerCase() ?? null,
  };
}

async function fetchLifetimePurchase(
  { client, verifier }: Connection,
  id: string,
): Promise<StorePurchase | null> {
  const { signedTransactionInfo = '' } = await client.getTransactionInfo(id);
  return toPurchase(id, await verifier.verifyAndDecodeTransaction(signedTransactionInfo));
}

async function fetchSubscription(
  { client, verifier }: Connection,
  id: string,
): Promise<StorePurchase | null> {
  const { data: groups = [] } = await client.getAllSubscriptionStatuses(id);
  const latest = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((entry) => entry.originalTransactionId === id);
  if (!latest) return null;

  const { status, signedTransactionInfo = '', signedRenewalInfo = '' } = latest;
  const purchase = toPurchase(id, await verifier.verifyAndDecodeTransaction(signedTransactionInfo));
  if (!purchase) return null;
  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  if (status === Status.BILLING_GRACE_PERIOD) {
    return { ...purchase, expiresAt: renewal.gracePeriodExpiresDate ?? purchase.expiresAt };
  }
  if (status !== Status.ACTIVE) return { ...purchase, state: 'inactive' };
  return { ...purchase, isAutoRenewing: renewal.autoRenewStatus === AutoRenewStatus.ON };
}

/** Reads the current state, because a signed transaction stays valid after expiry or refund. */
export async function fetchPurchase(
  connection: Connection,
  { originalTransactionId, expiresDate }: JWSTransactionDecodedPayload,
): Promise<StorePurchase | null> {
  if (!originalTransactionId) return null;
  const fetchState = expiresDate === undefined ? fetchLifetimePurchase : fetchSubscription;
  try {
    return await fetchState(connection, originalTransactionId);
  } catch (error) {
    if (!(error instanceof APIException)) throw error;
    if (UNKNOWN_PURCHASE_ERRORS.includes(error.apiError)) return null;
    // An APIException has an empty message.
    throw new Error(`The App Store returned status ${error.httpStatusCode}`, { cause: error });
  }
}
