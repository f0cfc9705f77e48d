import { randomUUID } from 'node:crypto';
import { createDeviceSignal } from '../src/services/createDeviceSignal';
import type { Clock } from '../src/services/device';
import type { Network } from '../src/services/network';
import { createMemorySecureStorage, createMemoryStorage } from './fakes/memoryStorage';

/** An in-memory device without React, for Jest, Vitest and the benchmarks. */
export function createSyncServices(network: Network, clock: Clock = { getTime: Date.now }) {
  const reportedErrors: unknown[] = [];
  return {
    clock,
    network,
    idGenerator: { createId: () => randomUUID() },
    storage: createMemoryStorage(),
    secureStorage: createMemorySecureStorage(),
    connectivity: createDeviceSignal(true),
    foreground: createDeviceSignal(true),
    reportedErrors,
    reportError: (error: unknown) => void reportedErrors.push(error),
  };
}
