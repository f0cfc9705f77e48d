import type { NotificationData } from '@iou/core';
import { router, useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../services/useServices';
import { usePreferences } from '../../state/preferences';

const DUE_ITEMS_PATH = '/?filter=due';

/** Opens the item that a tapped notification names, or else the due items. */
export function NotificationTapHandler(): ReactNode {
  const { notifications } = useServices();
  const { updatePreferences } = usePreferences();
  // `router.canDismiss` is wrong on the screen that a deep link launched the app with.
  const isTabVisible = useSegments().some((segment) => segment === '(tabs)');

  useEffect(() => {
    function handleTap({ itemId }: NotificationData): void {
      if (itemId) {
        router.navigate(`/items/${itemId}`);
        return;
      }
      // A digest counts the items of every workspace.
      updatePreferences({ selectedWorkspaceId: null });
      if (isTabVisible) router.navigate(DUE_ITEMS_PATH);
      else router.dismissTo(DUE_ITEMS_PATH);
    }
    return notifications.subscribeToTaps(handleTap);
  }, [notifications, updatePreferences, isTabVisible]);
  return null;
}
