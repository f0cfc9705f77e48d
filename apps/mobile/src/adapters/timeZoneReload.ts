import { reloadAppAsync } from 'expo';
import { router } from 'expo-router';
import type { Services } from '../services/services';

/**
 * Hermes caches the UTC offset, and React Native never resets that cache, so `Date` keeps the
 * previous time zone until the JavaScript runtime restarts. The restart waits for a return to the
 * foreground on Home, because any other screen may hold unsaved text.
 */
export function reloadOnTimeZoneChange({
  foreground,
  localization,
  reportError,
}: Pick<Services, 'foreground' | 'localization' | 'reportError'>): void {
  const launchTimeZone = localization.getDeviceSettings().timeZone;
  foreground.subscribe((isForeground) => {
    const hasChanged = localization.getDeviceSettings().timeZone !== launchTimeZone;
    if (isForeground && hasChanged && !router.canGoBack()) {
      reloadAppAsync('The time zone changed').catch(reportError);
    }
  });
}
