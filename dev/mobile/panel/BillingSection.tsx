import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { STORE_BEHAVIORS } from '../fakes/fakeBilling';
import type { PanelProps } from './panelProps';

export function BillingSection({ services: { billing, imagePicker } }: PanelProps): ReactNode {
  const { behavior, deferredReceipt } = useStore(billing.state);
  const { outcome } = useStore(imagePicker.state);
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
      <h2>Photos</h2>
      <label>
        <input
          type="checkbox"
          checked={outcome === 'permission_denied'}
          onChange={({ target }) =>
            imagePicker.state.setState({ outcome: target.checked ? 'permission_denied' : 'picked' })
          }
        />
        Deny camera and library
      </label>
    </section>
  );
}
