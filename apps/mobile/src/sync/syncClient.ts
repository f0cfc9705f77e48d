import type { Timestamp } from '@iou/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../services/device';
import type { SyncServices } from '../services/syncServices';
import type { LocalStore } from '../store/localStore';
import type { ApiClient } from './apiClient';
import { getRetryDelayMs } from './backoff';
import { openEventStream } from './eventStream';
import { createSyncCycle } from './syncCycle';
import { SyncRequestError } from './syncProgress';

export interface SyncState {
  isSyncing: boolean;
  /** The number of consecutive failed cycles. */
  failureCount: number;
  lastSyncedAt: Timestamp | null;
}

export interface SyncClient {
  state: StoreApi<SyncState>;
  /** Resolves to true when every earlier commit is pushed and the server's changes are pulled. */
  syncNow: () => Promise<boolean>;
  /** Syncs after each commit, stream message, reconnection and foreground, and retries forever. */
  start: () => void;
  /** Final. A cycle that is active can still save its result, unless the store is closed. */
  stop: () => void;
}

export function createSyncClient(
  services: SyncServices,
  store: LocalStore,
  api: ApiClient,
): SyncClient {
  const { clock, connectivity, foreground, network, reportError } = services;
  const state = createStore<SyncState>(() => ({
    isSyncing: false,
    failureCount: 0,
    lastSyncedAt: null,
  }));
  let isStopped = false;
  /** True from a response with `Retry-After` until its retry. Only `syncNow` overrides it. */
  let isThrottled = false;
  let activeCycle = Promise.resolve(true);
  let queuedCycle: Promise<boolean> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closeStream: Unsubscribe | undefined;
  let subscriptions: Unsubscribe[] = [];

  const runSyncCycle = createSyncCycle(services, api, store);

  function scheduleRetry(failureCount: number, retryAfterMs: number | undefined): void {
    if (subscriptions.length === 0) return;
    isThrottled = retryAfterMs !== undefined;
    retryTimer = setTimeout(() => void syncNow(), getRetryDelayMs(failureCount, retryAfterMs));
  }

  async function runCycle(): Promise<boolean> {
    queuedCycle = null;
    if (isStopped) return false;
    clearTimeout(retryTimer);
    isThrottled = false;
    state.setState({ isSyncing: true });
    try {
      await runSyncCycle();
      state.setState({ isSyncing: false, failureCount: 0, lastSyncedAt: clock.getTime() });
      return true;
    } catch (error) {
      const failure = error instanceof SyncRequestError ? error.failure : null;
      if (!failure) reportError(error);
      const failureCount = state.getState().failureCount + 1;
      state.setState({ isSyncing: false, failureCount });
      scheduleRetry(failureCount, failure?.retryAfterMs);
      return false;
    }
  }

  /** All calls during a cycle share the one cycle that follows it. */
  function syncNow(): Promise<boolean> {
    if (!queuedCycle) activeCycle = queuedCycle = activeCycle.then(runCycle);
    return queuedCycle;
  }

  function requestSync(): void {
    if (!isThrottled) void syncNow();
  }

  /** Waits for the active cycle, whose own push causes a message that needs no further pull. */
  async function pullUpTo(version: number): Promise<void> {
    await activeCycle;
    if (version !== store.state.getState().snapshot.cursor?.version) requestSync();
  }

  function restartEventStream(): void {
    closeStream?.();
    if (!connectivity.getValue() || !foreground.getValue()) return;
    requestSync();
    closeStream = openEventStream(network, api, {
      onConnect: requestSync,
      // The pull is refused too, which ends the session.
      onUnauthorized: requestSync,
      onMessage: ({ version }) => void pullUpTo(version),
    });
  }

  return {
    state,
    syncNow,
    start() {
      subscriptions = [
        connectivity.subscribe(restartEventStream),
        foreground.subscribe(restartEventStream),
        store.state.subscribe(({ outbox }, previous) => {
          if (outbox.length > previous.outbox.length) requestSync();
        }),
      ];
      restartEventStream();
    },
    stop() {
      isStopped = true;
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      closeStream?.();
      clearTimeout(retryTimer);
    },
  };
}
