import type { Clock, DeviceSignal, IdGenerator } from './device';
import type { Network } from './network';
import type { KeyValueStorage, SecureStorage } from './storage';

/** What the store, the sync client and the session need. None of it involves React. */
export interface SyncServices {
  clock: Clock;
  idGenerator: IdGenerator;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: Network;
  /** True while the device has a network connection. */
  connectivity: DeviceSignal;
  /** True while the app is in the foreground. */
  foreground: DeviceSignal;
  /** Receives each unexpected error that no caller can handle. */
  reportError: (error: unknown) => void;
}
