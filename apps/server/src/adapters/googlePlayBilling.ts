import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { findProduct, STORE_PRODUCT_IDS, type PurchaseState } from '@iou/core';
import type { Billing, StorePurchase } from '../services/billing';

const REQUEST_TIMEOUT_MS = 10_000;
const UNACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_PENDING';

/** The token is malformed, unknown, or expired for more than 60 days. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** The response to an invalid token is returned, not thrown. It has no line item. */
const LOOKUP_OPTIONS = {
  validateStatus: (status: number) => status === 200 || INVALID_TOKEN_STATUSES.includes(status),
};

/** Every other state is inactive. A canceled subscription lasts until its expiry time. */
const PURCHASE_STATES: Partial<Record<string, PurchaseState>> = {
  PURCHASED: 'active',
  PENDING: 'pending',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

type Purchases = androidpublisher_v3.Resource$Purchases;

interface PurchaseKey {
  packageName: string;
  token: string;
}

function toPurchaseState(storeState: string | null | undefined): PurchaseState {
  return PURCHASE_STATES[storeState ?? ''] ?? 'inactive';
}

async function fetchLifetimePurchase(
  purchases: Purchases,
  key: PurchaseKey,
): Promise<StorePurchase | null> {
  const { data } = await purchases.productsv2.getproductpurchasev2(key, LOOKUP_OPTIONS);
  const productId = STORE_PRODUCT_IDS.lifetime;
  if (!data.productLineItem?.some((lineItem) => lineItem.productId === productId)) return null;

  async function acknowledgePurchase(): Promise<void> {
    await purchases.products.acknowledge({ ...key, productId });
  }
  return {
    id: key.token,
    product: 'lifetime',
    state: toPurchaseState(data.purchaseStateContext?.purchaseState),
    expiresAt: null,
    isAutoRenewing: false,
    buyerId: data.obfuscatedExternalAccountId ?? null,
    acknowledge: data.acknowledgementState === UNACKNOWLEDGED ? acknowledgePurchase : undefined,
  };
}

async function fetchSubscription(
  purchases: Purchases,
  key: PurchaseKey,
): Promise<StorePurchase | null> {
  const { data } = await purchases.subscriptionsv2.get(key, LOOKUP_OPTIONS);
  const [lineItem] = data.lineItems ?? [];
  const product = findProduct(lineItem?.productId);
  if (!lineItem || !product) return null;

  const subscriptionId = STORE_PRODUCT_IDS[product];
  async function acknowledgePurchase(): Promise<void> {
    await purchases.subscriptions.acknowledge({ ...key, subscriptionId });
  }
  return {
    id: key.token,
    product,
    state: toPurchaseState(data.subscriptionState),
    // An unpaid subscription has no expiry time, and `null` would mean that it never expires.
    expiresAt: lineItem.expiryTime ? Date.parse(lineItem.expiryTime) : 0,
    isAutoRenewing: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    buyerId: data.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    acknowledge: data.acknowledgementState === UNACKNOWLEDGED ? acknowledgePurchase : undefined,
  };
}

export function createGooglePlayBilling(
  packageName: string,
  options: Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'>,
): Billing {
  const { purchases } = androidpublisher({
    ...options,
    version: 'v3',
    timeout: REQUEST_TIMEOUT_MS,
    retry: false,
  });

  return {
    verifyReceipt({ product, token }) {
      const fetchPurchase = product === 'lifetime' ? fetchLifetimePurchase : fetchSubscription;
      return fetchPurchase(purchases, { packageName, token });
    },
  };
}
