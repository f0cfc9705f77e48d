import { getLocalDate } from '@iou/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PanelProps } from './panelProps';

export function DeviceSection({ services, session, controls }: PanelProps): ReactNode {
  const { isOffline, dayOffset, fontScale } = useStore(controls);
  const { account } = useStore(session.state);
  const { outcome } = useStore(services.shareSheet.state);

  async function revokeSession(): Promise<void> {
    await account?.api.request('DELETE', '/auth/session');
    await account?.sync.syncNow();
  }
  return (
    <section>
      <h2>Device</h2>
      <label>
        <input
          type="checkbox"
          checked={isOffline}
          onChange={() => controls.setState({ isOffline: !isOffline })}
        />
        Offline{' '}
      </label>
      <label>
        <input
          type="checkbox"
          checked={fontScale > 1}
          onChange={({ target }) => controls.setState({ fontScale: target.checked ? 2 : 1 })}
        />
        Text at 200%
      </label>
      <label>
        <input
          type="checkbox"
          checked={outcome === 'dismissed'}
          onChange={({ target }) =>
            services.shareSheet.state.setState({ outcome: target.checked ? 'dismissed' : 'shared' })
          }
        />
        Dismiss share sheets
      </label>
      <h2>Date: {getLocalDate(services.clock.getTime())}</h2>
      <button onClick={() => controls.setState({ dayOffset: dayOffset + 1 })}>+1 day</button>
      <button onClick={() => controls.setState({ dayOffset: dayOffset + 7 })}>+7 days</button>
      <button onClick={() => controls.setState({ dayOffset: 0 })}>Reset date</button>
      <h2>Tier</h2>
      {['free', 'pro'].map((tier) => (
        <button
          key={tier}
          disabled={!account}
          onClick={() => account?.api.request('PUT', '/dev/tier', { body: { tier } })}
        >
          Make {tier}
        </button>
      ))}
      <h2>Session</h2>
      <button disabled={!account} onClick={revokeSession}>
        Expire session
      </button>
    </section>
  );
}
