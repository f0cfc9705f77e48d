import { DAY_MS } from '@iou/core';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { StoreApi } from 'zustand/vanilla';
import { asyncStorage } from '../../../apps/mobile/src/adapters/asyncStorage';
import { createDeviceSignal } from '../../../apps/mobile/src/services/createDeviceSignal';
import type { SecureStorage } from '../../../apps/mobile/src/services/storage';
import type { SyncServices } from '../../../apps/mobile/src/services/syncServices';

/** Survives a reload, which stands for a restart of the app. */
export type DeviceControls = StoreApi<{ isOffline: boolean; dayOffset: number; fontScale: number }>;

const browserSecureStorage: SecureStorage = {
  readValue: (key) => Promise.resolve(localStorage.getItem(key)),
  writeValue: (key, value) => asyncStorage.writeValues([[key, value]]),
  removeValue: (key) => asyncStorage.removeValues([key]),
};

export function createSimulatedDevice(apiUrl: string): {
  controls: DeviceControls;
  services: SyncServices;
} {
  const controls: DeviceControls = createStore(
    persist(() => ({ isOffline: false, dayOffset: 0, fontScale: 1 }), {
      name: 'development/device',
    }),
  );
  const connectivity = createDeviceSignal(true);
  const foreground = createDeviceSignal(true);

  const updateConnectivity = (): void =>
    connectivity.setValue(navigator.onLine && !controls.getState().isOffline);
  updateConnectivity();
  window.addEventListener('online', updateConnectivity);
  window.addEventListener('offline', updateConnectivity);
  controls.subscribe(({ dayOffset }, previous) => {
    updateConnectivity();
    if (dayOffset === previous.dayOffset) return;
    // Days pass while the app is in the background.
    foreground.setValue(false);
    foreground.setValue(true);
  });

  const services: SyncServices = {
    clock: { getTime: () => Date.now() + controls.getState().dayOffset * DAY_MS },
    idGenerator: { createId: () => crypto.randomUUID() },
    storage: asyncStorage,
    secureStorage: browserSecureStorage,
    network: {
      apiUrl,
      fetch: (url, request) =>
        connectivity.getValue()
          ? fetch(url, request)
          : Promise.reject(new TypeError('The simulated device is offline')),
    },
    connectivity,
    foreground,
    reportError: console.error,
  };
  return { controls, services };
}
