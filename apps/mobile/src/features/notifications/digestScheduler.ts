import type { Services } from '../../services/services';
import type { Account } from '../../session/session';
import { createDigestRebuild } from './digestRebuild';

/** Keeps the rebuild out of the frames that follow a tap, and merges bursts of changes. */
export const REBUILD_DELAY_MS = 500;

export interface DigestScheduler {
  /** Never rejects. */
  rebuildNow: () => Promise<void>;
  /** Nothing is scheduled after the returned promise resolves. */
  stop: () => Promise<void>;
}

/** Rebuilds the digests after every change of the data, the permission or the foreground state. */
export function startDigestScheduler(services: Services, account: Account): DigestScheduler {
  const { foreground, notifications, reportError } = services;
  const stopController = new AbortController();
  const rebuildDigests = createDigestRebuild(services, account, stopController.signal);
  let lastRebuild = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function rebuildNow(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (!stopController.signal.aborted)
      lastRebuild = lastRebuild.then(rebuildDigests).catch(reportError);
    return lastRebuild;
  }

  /** Timers stop in the background, so a rebuild there starts at once. */
  function requestRebuild(): void {
    if (foreground.getValue()) timer ??= setTimeout(() => void rebuildNow(), REBUILD_DELAY_MS);
    else void rebuildNow();
  }

  const subscriptions = [
    account.store.state.subscribe(({ dataset }, previous) => {
      if (dataset !== previous.dataset) requestRebuild();
    }),
    notifications.permission.subscribe(requestRebuild),
    foreground.subscribe(requestRebuild),
  ];
  requestRebuild();

  return {
    rebuildNow,
    stop() {
      stopController.abort();
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
      return lastRebuild;
    },
  };
}
