import type { Timestamp } from '@iou/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../services/device';
import type { SyncServices } from '../services/syncServices';
import type { LocalStore } from '../store/localStore';
import type { ApiClient } from './apiClient';
import { getRetryDelayMs } from './backoff';
import { openEventStream } from './eventStream';
import { createSyncCycle, SyncRequestError } from './syncCycle';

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
  /** Nothing is written to the store after the returned promise resolves. */
  stop: () => Promise<void>;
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
  let lastSave: Promise<unknown> = Promise.resolve();
  let activeCycle = Promise.resolve(true);
  let queuedCycle: Promise<boolean> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closeStream: Unsubscribe | undefined;
  let subscriptions: Unsubscribe[] = [];

  const runSyncCycle = createSyncCycle(services, api, store.state, async (result) => {
    if (isStopped) return;
    const save = store.saveSyncResult(result);
    lastSave = Promise.allSettled([save]);
    await save;
  });

  async function runCycle(): Promise<boolean> {
    queuedCycle = null;
    if (isStopped) return false;
    clearTimeout(retryTimer);
    state.setState({ isSyncing: true });
    try {
      await runSyncCycle();
      state.setState({ isSyncing: false, failureCount: 0, lastSyncedAt: clock.getTime() });
      return true;
    } catch (error) {
      if (!(error instanceof SyncRequestError)) reportError(error);
      const failureCount = state.getState().failureCount + 1;
      state.setState({ isSyncing: false, failureCount });
      if (subscriptions.length > 0)
        retryTimer = setTimeout(requestSync, getRetryDelayMs(failureCount));
      return false;
    }
  }

  /** All calls during a cycle share the one cycle that follows it. */
  function syncNow(): Promise<boolean> {
    if (!queuedCycle) activeCycle = queuedCycle = activeCycle.then(runCycle);
    return queuedCycle;
  }

  function requestSync(): void {
    void syncNow();
  }

  /** Waits for the active cycle, whose own push causes a message that needs no further pull. */
  async function pullUpTo(version: number): Promise<void> {
    await activeCycle;
    if (version !== store.state.getState().snapshot.cursor?.version) await syncNow();
  }

  function reconnect(): void {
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
        connectivity.subscribe(reconnect),
        foreground.subscribe(reconnect),
        store.state.subscribe(({ outbox }, previous) => {
          if (outbox.length > previous.outbox.length) requestSync();
        }),
      ];
      reconnect();
    },
    async stop() {
      isStopped = true;
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      closeStream?.();
      clearTimeout(retryTimer);
      await lastSave;
    },
  };
}
