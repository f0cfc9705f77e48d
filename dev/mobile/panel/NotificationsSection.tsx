import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DigestNotification } from '../../../apps/mobile/src/services/notifications';
import type { PanelProps } from './panelProps';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;
const DELIVERY_INTERVAL_MS = 1000;

function DigestText({ trigger, title, body }: DigestNotification): ReactNode {
  const time = trigger === 'immediate' ? 'at once' : `${trigger.date} ${trigger.time}`;
  return (
    <div style={{ whiteSpace: 'pre-line' }}>
      <b>{time}</b> {`${title}\n${body}`}
    </div>
  );
}

export function NotificationsSection({ services: { notifications } }: PanelProps): ReactNode {
  const permission = useStore(notifications.permission);
  const { pending, delivered } = useStore(notifications.state);
  const sortedPending = [...pending].sort((first, second) => first.id.localeCompare(second.id));

  useEffect(() => {
    const timer = setInterval(notifications.deliverDueNotifications, DELIVERY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [notifications]);

  return (
    <section>
      <h2>Notifications</h2>
      {PERMISSIONS.map((value) => (
        <label key={value}>
          <input
            type="radio"
            checked={permission === value}
            onChange={() => notifications.permission.setState(value)}
          />
          Permission {value}
        </label>
      ))}
      <ul>
        {delivered.map((digest, index) => (
          <li key={index}>
            <DigestText {...digest} />
            <button onClick={() => notifications.tapNotification(digest.data)}>Tap</button>
          </li>
        ))}
      </ul>
      <details>
        <summary>{pending.length} scheduled</summary>
        <ul>
          {sortedPending.map((digest) => (
            <li key={digest.id}>
              <DigestText {...digest} />
            </li>
          ))}
        </ul>
      </details>
    </section>
  );
}
