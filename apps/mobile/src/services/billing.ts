import type { Product, Receipt } from '@iou/core';
import type { Unsubscribe } from './device';

export interface StoreOffer {
  product: Product;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
  /** In major units. Used only to compare offers. */
  price: number | null;
}

export interface StoreTransaction {
  receipt: Receipt;
  /** Tells the store that the purchase is delivered. Until then the store reports it again. */
  confirmDelivery: () => Promise<void>;
}

export type CheckoutResult =
  | { status: 'completed'; transaction: StoreTransaction }
  | { status: 'pending' | 'cancelled' | 'already_owned' }
  /** `message` is the store's own text. */
  | { status: 'refused'; message: string };

/** The device's app store. A method rejects when the store is unavailable. */
export interface Billing {
  getOffers: () => Promise<StoreOffer[]>;
  /** The store records `userId` with the purchase. */
  startCheckout: (product: Product, userId: string) => Promise<CheckoutResult>;
  /** The purchases that the store account owns. Never prompts the user. */
  getTransactions: () => Promise<StoreTransaction[]>;
  /** Refreshes the result of `getTransactions`, and may ask for the store account's password. */
  restorePurchases: () => Promise<void>;
  /** Reports every new transaction: checkouts, renewals and late payments. */
  addTransactionListener: (listener: (transaction: StoreTransaction) => void) => Unsubscribe;
  openSubscriptionSettings: (product: Product) => Promise<void>;
}
