import type { Product } from '@iou/core';
import { useState } from 'react';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../state/contexts';
import { buyProduct, restorePurchases, type CheckoutOutcome } from './checkout';

interface Checkout {
  isBusy: boolean;
  /** The outcome of the latest purchase or restoration. */
  outcome: CheckoutOutcome | null;
  buy: (product: Product) => Promise<void>;
  restore: () => Promise<void>;
}

export function useCheckout(): Checkout {
  const services = useServices();
  const account = useAccount();
  const [isBusy, setIsBusy] = useState(false);
  const [outcome, setOutcome] = useState<CheckoutOutcome | null>(null);

  async function runOperation(operation: () => Promise<CheckoutOutcome>): Promise<void> {
    setIsBusy(true);
    setOutcome(null);
    try {
      setOutcome(await operation());
    } catch (error) {
      services.reportError(error);
      setOutcome({ status: 'store_unavailable' });
    }
    setIsBusy(false);
  }

  return {
    isBusy,
    outcome,
    buy: (product) => runOperation(() => buyProduct(services, account, product)),
    restore: () => runOperation(() => restorePurchases(services, account)),
  };
}
