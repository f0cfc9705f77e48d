import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { SystemUi } from '../services/nativeViews';

/** Keeps the splash screen up until `hideSplashScreen`, so call it before the first render. */
export function createExpoSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync();
  return {
    applyAppearance(preference, backgroundColor) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
      void setBackgroundColorAsync(backgroundColor);
    },
    hideSplashScreen: SplashScreen.hide,
  };
}
