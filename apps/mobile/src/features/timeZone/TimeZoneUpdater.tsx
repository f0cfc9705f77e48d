import { updateProfile } from '@iou/core';
import { useEffect } from 'react';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../state/contexts';

/**
 * Gives the server the zone of the device that was opened last, for "today" in nudges and on the
 * Payback Page. It does not react to the profile, or two devices would overwrite each other forever.
 */
export function TimeZoneUpdater(): null {
  const { foreground, localization, reportError } = useServices();
  const { store } = useAccount();

  useEffect(() => {
    function updateTimeZone(): void {
      if (!foreground.getValue()) return;
      const { timeZone } = localization.getDeviceSettings();
      store
        .commitAction((context, { profile }) =>
          profile && profile.timeZone !== timeZone
            ? updateProfile(profile, { timeZone }, context)
            : [],
        )
        .catch(reportError);
    }
    updateTimeZone();
    return foreground.subscribe(updateTimeZone);
  }, [foreground, localization, reportError, store]);
  return null;
}
