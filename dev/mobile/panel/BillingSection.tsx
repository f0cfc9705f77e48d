import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { STORE_BEHAVIORS } from '../fakes/fakeBilling';
import type { PanelProps } from './panelProps';

export function BillingSection({ services: { billing } }: PanelProps): ReactNode {
  const { behavior, deferredReceipt } = useStore(billing.state);
  return (
    <section>
      <h2>Store</h2>
      {STORE_BEHAVIORS.map((option) => (
        <label key={option}>
          <input
            type="radio"
            name="store-behavior"
            checked={option === behavior}
            onChange={() => billing.state.setState({ behavior: option })}
          />
          {option}
        </label>
      ))}
      <button disabled={!deferredReceipt} onClick={billing.approveDeferredPurchase}>
        Approve deferred purchase
      </button>
    </section>
  );
}
