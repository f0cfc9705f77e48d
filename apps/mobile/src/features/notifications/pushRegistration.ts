import type { Unsubscribe } from '../../services/device';
import type { Services } from '../../services/services';
import type { Account } from '../../session/session';

/** Sends the push token once per launch, and retries a failure on reconnection and foreground. */
export function startPushRegistration(services: Services, { api }: Account): Unsubscribe {
  const { connectivity, foreground, notifications, reportError } = services;
  let isRegistered = false;

  async function registerToken(): Promise<void> {
    const pushToken = await notifications.getPushToken();
    const result = await api.request('PUT', '/push-token', { body: { pushToken } });
    isRegistered = result.isOk;
  }

  function registerIfNeeded(): void {
    const isPossible = connectivity.getValue() && notifications.permission.getState() === 'granted';
    if (isPossible && !isRegistered) registerToken().catch(reportError);
  }

  const subscriptions = [connectivity, foreground, notifications.permission].map((source) =>
    source.subscribe(registerIfNeeded),
  );
  registerIfNeeded();
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
