import type { Product, Receipt } from '@iou/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  Billing,
  CheckoutResult,
  StoreOffer,
  StoreTransaction,
} from '../../../apps/mobile/src/services/billing';
import type { FakeEnvironment } from './fakeEnvironment';

export const STORE_BEHAVIORS = ['grant', 'refuse', 'cancel', 'defer', 'unavailable'] as const;

const OFFERS: StoreOffer[] = [
  { product: 'monthly', displayPrice: '$2.99', price: 2.99 },
  { product: 'yearly', displayPrice: '$19.99', price: 19.99 },
  { product: 'lifetime', displayPrice: '$49.99', price: 49.99 },
];

interface StoreState {
  behavior: (typeof STORE_BEHAVIORS)[number];
  ownedReceipts: Receipt[];
  /** A checkout that awaits `approveDeferredPurchase`. */
  deferredReceipt: Receipt | null;
}

export interface FakeBilling extends Billing {
  state: StoreApi<StoreState>;
  approveDeferredPurchase: () => void;
}

export function createFakeBilling({ idGenerator, recordEffect }: FakeEnvironment): FakeBilling {
  const state = createStore<StoreState>(() => ({
    behavior: 'grant',
    ownedReceipts: [],
    deferredReceipt: null,
  }));
  const listeners = new Set<(transaction: StoreTransaction) => void>();

  function toTransaction(receipt: Receipt): StoreTransaction {
    return {
      receipt,
      confirmDelivery: () => callStore(() => recordEffect('finished purchase', receipt.product)),
    };
  }

  function grantPurchase(receipt: Receipt): StoreTransaction {
    state.setState(({ ownedReceipts }) => ({ ownedReceipts: [...ownedReceipts, receipt] }));
    const transaction = toTransaction(receipt);
    for (const listener of listeners) listener(transaction);
    return transaction;
  }

  function runCheckout(product: Product, userId: string): CheckoutResult {
    // The development server's fake `Billing` accepts tokens of this form.
    const token = `granted.${userId}.${idGenerator.createId()}`;
    const receipt: Receipt = { store: 'appStore', product, token };
    switch (state.getState().behavior) {
      case 'refuse':
        return { status: 'refused', message: 'Your payment method was declined.' };
      case 'cancel':
        return { status: 'cancelled' };
      case 'defer':
        state.setState({ deferredReceipt: receipt });
        return { status: 'pending' };
      default:
        return { status: 'completed', transaction: grantPurchase(receipt) };
    }
  }

  function callStore<Result>(operation: () => Result): Promise<Result> {
    return state.getState().behavior === 'unavailable'
      ? Promise.reject(new Error('The fake store is unavailable'))
      : Promise.resolve(operation());
  }

  return {
    state,
    getOffers: () => Promise.resolve(state.getState().behavior === 'unavailable' ? [] : OFFERS),
    startCheckout: (product, userId) => callStore(() => runCheckout(product, userId)),
    getTransactions: () => callStore(() => state.getState().ownedReceipts.map(toTransaction)),
    restorePurchases: () => callStore(() => recordEffect('store', 'restore')),
    openSubscriptionSettings: (product) =>
      callStore(() => recordEffect('store', `manage ${product}`)),
    addTransactionListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    approveDeferredPurchase() {
      const { deferredReceipt } = state.getState();
      if (!deferredReceipt) return;
      state.setState({ deferredReceipt: null });
      grantPurchase(deferredReceipt);
    },
  };
}
