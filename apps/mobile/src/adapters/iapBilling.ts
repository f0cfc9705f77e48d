import { findProduct, STORE_PRODUCT_IDS } from '@iou/core';
import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  fetchProducts,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
  type ProductOrSubscription,
  type SubscriptionOffer,
} from 'expo-iap';
import type { Billing, StoreOffer } from '../services/billing';
import { runCheckout, toTransaction } from './iapCheckout';

/** Does nothing when the connection is open. */
async function connectStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

async function fetchStoreProducts(skus: string[]): Promise<ProductOrSubscription[]> {
  await connectStore();
  return (await fetchProducts({ skus, type: 'all' })) ?? [];
}

/** A Google Play base plan has one pricing phase; a trial or an introductory offer has more. */
function findBasePlan(storeProduct: ProductOrSubscription): SubscriptionOffer | undefined {
  if (storeProduct.platform !== 'android' || storeProduct.type !== 'subs') return undefined;
  return storeProduct.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function toOffer(storeProduct: ProductOrSubscription): StoreOffer | null {
  const product = findProduct(storeProduct.id);
  const { displayPrice, price = null } = findBasePlan(storeProduct) ?? storeProduct;
  return product && displayPrice ? { product, displayPrice, price } : null;
}

export function createIapBilling(): Billing {
  return {
    async getOffers() {
      const storeProducts = await fetchStoreProducts(Object.values(STORE_PRODUCT_IDS));
      return storeProducts.flatMap((storeProduct) => toOffer(storeProduct) ?? []);
    },
    async startCheckout(product, userId) {
      const [storeProduct] = await fetchStoreProducts([STORE_PRODUCT_IDS[product]]);
      const basePlan = storeProduct && findBasePlan(storeProduct);
      return runCheckout(product, userId, basePlan?.offerTokenAndroid);
    },
    async getTransactions() {
      await connectStore();
      const purchases = await getAvailablePurchases();
      return purchases.flatMap((purchase) => toTransaction(purchase) ?? []);
    },
    async restorePurchases() {
      await connectStore();
      await restorePurchases();
    },
    addTransactionListener(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        const transaction = toTransaction(purchase);
        if (transaction) listener(transaction);
      });
      return () => subscription.remove();
    },
    async openSubscriptionSettings(product) {
      await connectStore();
      await deepLinkToSubscriptions({
        skuAndroid: STORE_PRODUCT_IDS[product],
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}
