import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';
import type { LauncherShortcuts } from '../services/launcherShortcuts';

const ADD_SHORTCUT_ID = 'add';

export function createExpoLauncherShortcuts(): LauncherShortcuts {
  let hasPendingPress = QuickActions.initial?.id === ADD_SHORTCUT_ID;
  let listener: (() => void) | null = null;

  function deliverPendingPress(): void {
    if (!hasPendingPress || !listener) return;
    hasPendingPress = false;
    listener();
  }

  QuickActions.addListener(({ id }) => {
    hasPendingPress = id === ADD_SHORTCUT_ID;
    deliverPendingPress();
  });

  return {
    setAddShortcut(title) {
      // `shortcut_add` is declared in app.config.ts.
      const icon = Platform.OS === 'ios' ? 'symbol:plus' : 'shortcut_add';
      return QuickActions.setItems([{ id: ADD_SHORTCUT_ID, title, icon }]);
    },
    subscribe(onAddPress) {
      listener = onAddPress;
      deliverPendingPress();
      return () => {
        listener = null;
      };
    },
  };
}
