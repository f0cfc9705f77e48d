import { createStore } from 'zustand/vanilla';
import type { DeviceSignal } from './device';

export interface WritableDeviceSignal extends DeviceSignal {
  /** Notifies the subscribers only when the value changes. */
  setValue: (value: boolean) => void;
}

export function createDeviceSignal(initialValue: boolean): WritableDeviceSignal {
  const store = createStore(() => initialValue);
  return { getValue: store.getState, setValue: store.setState, subscribe: store.subscribe };
}
