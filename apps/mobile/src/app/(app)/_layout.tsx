import type { ReactNode } from 'react';
import { SignedInNavigator } from '../../features/navigation/SignedInNavigator';
import { NotificationTapHandler } from '../../features/notifications/NotificationTapHandler';
import { PurchaseObserver } from '../../features/paywall/PurchaseObserver';
import { AddShortcut } from '../../features/shortcuts/AddShortcut';
import { TimeZoneUpdater } from '../../features/timeZone/TimeZoneUpdater';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactNode {
  return (
    <SignedInNavigator>
      <AddShortcut />
      <NotificationTapHandler />
      <PurchaseObserver />
      <TimeZoneUpdater />
    </SignedInNavigator>
  );
}
