import type { SignInResponse } from '@iou/core';
import type { HttpRequest } from '../../../apps/mobile/src/services/network';
import { openLocalStore } from '../../../apps/mobile/src/store/localStore';
import { createApiClient } from '../../../apps/mobile/src/sync/apiClient';
import { createSyncClient } from '../../../apps/mobile/src/sync/syncClient';
import { createSyncServices } from '../../../apps/mobile/test/createSyncServices';
import type { NetworkFault } from './schedule';

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

export class InjectedStorageError extends Error {}

/** The real store and sync client, on a network, a clock and a storage that the schedule controls. */
export async function createSimulatedDevice(apiUrl: string, credentials: SignInResponse) {
  const faults = {
    isOnline: true,
    clockOffsetMs: 0,
    network: [] as (NetworkFault | null)[],
    /** The number of keys that are written before one write fails. */
    remainingWriteCount: Infinity,
  };
  const delayedRequests: (() => Promise<Response>)[] = [];
  const cycles: Promise<boolean>[] = [];

  async function fetchWithFaults(url: string, request: HttpRequest) {
    const fault = faults.isOnline ? faults.network.shift() : 'lostRequest';
    const sendRequest = () => fetch(url, request);
    if (!fault) return sendRequest();
    if (fault === 'duplicate') {
      const [duplicate, response] = await Promise.all([sendRequest(), sendRequest()]);
      await duplicate.text();
      return response;
    }
    if (fault === 'lostResponse') await (await sendRequest()).text();
    if (fault === 'delayed') delayedRequests.push(sendRequest);
    throw new TypeError('Network request failed');
  }

  const clock = { getTime: () => Date.now() + faults.clockOffsetMs };
  const services = createSyncServices({ apiUrl, fetch: fetchWithFaults }, clock);
  services.storage.beforeWrite = () => {
    faults.remainingWriteCount -= 1;
    if (faults.remainingWriteCount === -1) throw new InjectedStorageError();
  };

  async function launchApp() {
    const store = await openLocalStore(services, credentials.userId);
    const api = createApiClient(services.network, credentials);
    return { store, sync: createSyncClient(services, store, api) };
  }
  let app = await launchApp();

  return {
    faults,
    reportedErrors: services.reportedErrors,
    getStore: () => app.store,
    waitForCycles: () => Promise.all(cycles),
    syncNow() {
      const cycle = app.sync.syncNow();
      cycles.push(cycle);
      return cycle;
    },
    /** An active request still reaches the server, but its result is never stored. */
    async restart() {
      app.sync.stop();
      await app.store.close();
      app = await launchApp();
    },
    async deliverDelayedRequests() {
      for (const sendRequest of delayedRequests.splice(0)) await (await sendRequest()).text();
    },
  };
}
