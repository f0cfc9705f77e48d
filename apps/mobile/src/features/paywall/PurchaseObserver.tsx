import { useEffect } from 'react';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../state/contexts';
import { startPurchaseDelivery } from './purchaseDelivery';

/** Has no view. It is mounted while a user is signed in. */
export function PurchaseObserver(): null {
  const services = useServices();
  const account = useAccount();
  useEffect(() => startPurchaseDelivery(services, account), [services, account]);
  return null;
}
