import { buildQuickAddPath } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../services/useServices';

/** Offers Add in the app icon's menu. Mounted while signed in, so an earlier press waits. */
export function AddShortcut(): null {
  const { t } = useLingui();
  const { launcherShortcuts, reportError } = useServices();
  const title = t`Add`;

  useEffect(() => {
    launcherShortcuts.setAddShortcut(title).catch(reportError);
  }, [launcherShortcuts, reportError, title]);
  useEffect(
    () => launcherShortcuts.subscribe(() => router.navigate(buildQuickAddPath())),
    [launcherShortcuts],
  );
  return null;
}
