import type { Unsubscribe } from '../../services/device';
import type { Services } from '../../services/services';
import type { Session, SessionState } from '../../session/session';
import { startDigestScheduler, type DigestScheduler } from './digestScheduler';
import { startPushRegistration } from './pushRegistration';

/**
 * Keeps the digests and the push token up to date for whoever is signed in. An entry point calls
 * it as the bundle loads, because a push can start the app without React.
 */
export function startNotifications(services: Services, session: Session): void {
  const { notifications, reportError } = services;
  let scheduler: DigestScheduler | null = null;
  let stopPushRegistration: Unsubscribe | null = null;

  /** An expired session keeps its digests, as it keeps its data: they lead back to the sign-in. */
  async function handleSessionChange({ status, account }: SessionState): Promise<void> {
    const previousSchedulerStop = scheduler?.stop();
    stopPushRegistration?.();
    scheduler = account && startDigestScheduler(services, account);
    stopPushRegistration = account && startPushRegistration(services, account);
    await previousSchedulerStop;
    if (status === 'signedOut') await notifications.clearAll();
  }

  async function pullAndRebuild(): Promise<void> {
    const account = await session.restoreAccount();
    await account?.sync.syncNow();
    await scheduler?.rebuildNow();
  }

  session.state.subscribe((state) => void handleSessionChange(state).catch(reportError));
  handleSessionChange(session.state.getState()).catch(reportError);
  notifications.refreshPermission().catch(reportError);
  notifications.registerPushTask(pullAndRebuild).catch(reportError);
}
