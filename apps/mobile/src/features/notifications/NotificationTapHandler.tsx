import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../services/useServices';

/** Opens the item that a tapped notification names, or else the due items. */
export function NotificationTapHandler(): ReactNode {
  const { notifications } = useServices();
  useEffect(
    () =>
      notifications.subscribeToTaps(({ itemId }) => {
        if (itemId) router.navigate(`/items/${itemId}`);
        else if (router.canDismiss()) router.dismissTo('/?filter=due');
        else router.navigate('/?filter=due');
      }),
    [notifications],
  );
  return null;
}
