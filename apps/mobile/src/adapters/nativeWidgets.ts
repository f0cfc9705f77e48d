import { Platform } from 'react-native';
import type { Widgets } from '../services/widgets';
import { createAndroidWidgets } from './androidWidgets';
import { asyncStorage } from './asyncStorage';
import { createIosWidgets } from './iosWidgets';
import { systemClock } from './systemClock';

export function createNativeWidgets(): Widgets {
  return Platform.OS === 'ios'
    ? createIosWidgets()
    : createAndroidWidgets(asyncStorage, systemClock);
}
