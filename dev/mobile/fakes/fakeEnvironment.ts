import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncServices } from '../../../apps/mobile/src/services/syncServices';

/** Something that a phone would have done outside the app. */
export interface Effect {
  /** For example `share`, `clipboard`, `url` or `toast`. */
  type: string;
  text: string;
}

/** What every fake is built from, in the preview and in tests. */
export interface FakeEnvironment extends SyncServices {
  effects: StoreApi<Effect[]>;
  recordEffect: (type: string, text: string) => void;
}

export function createFakeEnvironment(services: SyncServices): FakeEnvironment {
  const effects = createStore<Effect[]>(() => []);
  return {
    ...services,
    effects,
    recordEffect: (type, text) => effects.setState((list) => [...list, { type, text }], true),
  };
}
