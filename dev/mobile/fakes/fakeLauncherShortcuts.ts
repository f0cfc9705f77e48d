import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LauncherShortcuts } from '../../../apps/mobile/src/services/launcherShortcuts';

interface ShortcutState {
  title: string | null;
  /** Set it to press the shortcut. */
  hasPendingPress: boolean;
}

interface FakeLauncherShortcuts extends LauncherShortcuts {
  state: StoreApi<ShortcutState>;
}

export function createFakeLauncherShortcuts(): FakeLauncherShortcuts {
  const state = createStore<ShortcutState>(() => ({ title: null, hasPendingPress: false }));
  return {
    state,
    setAddShortcut(title) {
      state.setState({ title });
      return Promise.resolve();
    },
    subscribe(onAddPress) {
      function deliverPendingPress(): void {
        if (!state.getState().hasPendingPress) return;
        state.setState({ hasPendingPress: false });
        onAddPress();
      }
      deliverPendingPress();
      return state.subscribe(deliverPendingPress);
    },
  };
}
