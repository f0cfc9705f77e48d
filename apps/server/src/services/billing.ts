import type { Product, PurchaseState, Receipt, Timestamp } from '@iou/core';

/** The current state of a purchase, as its store reports it. */
export interface StorePurchase {
  /** Unique within the store, and constant across renewals. */
  id: string;
  product: Product;
  state: PurchaseState;
  /** The end of the paid period or of its grace period. `null` for a lifetime purchase. */
  expiresAt: Timestamp | null;
  isAutoRenewing: boolean;
  /** The user id that the app gave the store at checkout. */
  buyerId: string | null;
  /** Present when the store refunds the purchase unless its delivery is confirmed. */
  acknowledge?: () => Promise<void>;
}

export interface Billing {
  /** Returns `null` when `receipt` is not a purchase of this app. Throws when the store fails. */
  verifyReceipt: (receipt: Receipt) => Promise<StorePurchase | null>;
}
