import { useLingui } from '@lingui/react/macro';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { Banner } from '../components/Banner';
import { useLocalState } from '../state/useLocalState';
import { useNotificationPermission } from './useNotificationPermission';

/** Asks for the permission once there is an item, and explains a denied one. */
export function NotificationBanner(): ReactNode {
  const { t } = useLingui();
  const { permission, changePermission } = useNotificationPermission();
  const hasItems = useLocalState((state) => state.dataset.items.size > 0);

  if (permission === 'denied') {
    return (
      <Banner
        icon={BellOff}
        message={t`Reminders are off. Allow notifications to get them.`}
        action={{ label: t`Open Settings`, onPress: changePermission }}
      />
    );
  }
  if (permission === 'undetermined' && hasItems) {
    return (
      <Banner
        icon={BellRing}
        tint="primary"
        message={t`Get one reminder a day, only when it’s time to follow up.`}
        action={{ label: t`Turn on`, onPress: changePermission }}
      />
    );
  }
  return null;
}
