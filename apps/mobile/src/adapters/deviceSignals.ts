import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createDeviceSignal } from '../services/createDeviceSignal';
import type { DeviceSignal } from '../services/device';

/** Counts an unknown state as connected, because a request is the real test. */
export function createConnectivitySignal(): DeviceSignal {
  const signal = createDeviceSignal(true);
  NetInfo.addEventListener(({ isConnected }) => signal.setValue(isConnected !== false));
  return signal;
}

/** Counts iOS's `inactive` as foreground, because system sheets and the app switcher cause it. */
export function createForegroundSignal(): DeviceSignal {
  const signal = createDeviceSignal(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => signal.setValue(state !== 'background'));
  return signal;
}
