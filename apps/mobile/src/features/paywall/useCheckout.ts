import type { Product } from '@iou/core';
import { useState } from 'react';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../state/contexts';
import { buyProduct, restorePurchases, type CheckoutOutcome } from './checkout';

interface Checkout {
  isBusy: boolean;
  /** The outcome of the latest purchase or restoration. */
  outcome: CheckoutOutcome | null;
  startPurchase: (product: Product) => Promise<void>;
  startRestoration: () => Promise<void>;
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
    startPurchase: (product) => runOperation(() => buyProduct(services, account, product)),
    startRestoration: () => runOperation(() => restorePurchases(services, account)),
  };
}
