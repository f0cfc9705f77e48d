import type { Product } from '@iou/core';
import { useEffect, useState } from 'react';
import type { StoreOffer } from '../../services/billing';
import { useServices } from '../../services/useServices';
import { useIsOnline } from '../../state/useIsOnline';

const DISPLAY_ORDER: Product[] = ['yearly', 'monthly', 'lifetime'];

interface Offers {
  /** `null` while loading, and empty when the store is unavailable. */
  offers: StoreOffer[] | null;
  reloadOffers: () => void;
}

function sortOffers(offers: StoreOffer[]): StoreOffer[] {
  return DISPLAY_ORDER.flatMap((product) => offers.filter((offer) => offer.product === product));
}

/** Loads again when the connection returns. */
export function useOffers(): Offers {
  const { billing, reportError } = useServices();
  const isOnline = useIsOnline();
  const [offers, setOffers] = useState<StoreOffer[] | null>(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    if (!isOnline) return;
    let isCurrent = true;
    setOffers(null);
    void billing
      .getOffers()
      .catch((error: unknown) => {
        reportError(error);
        return [];
      })
      .then((loadedOffers) => {
        if (isCurrent) setOffers(sortOffers(loadedOffers));
      });
    return () => {
      isCurrent = false;
    };
  }, [billing, reportError, isOnline, reloadCount]);

  return { offers, reloadOffers: () => setReloadCount((count) => count + 1) };
}
