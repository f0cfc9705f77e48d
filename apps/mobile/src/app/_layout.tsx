import type { ReactNode } from 'react';
import { RootNavigator } from '../features/navigation/RootNavigator';
import { SharedContentOpener } from '../features/shareImport/SharedContentOpener';
import { DeferredLinkOpener } from '../features/shortcuts/DeferredLinkOpener';

export { RecoveryScreen as ErrorBoundary } from '../features/errors/RecoveryScreen';

export default function RootLayout(): ReactNode {
  return (
    <>
      <RootNavigator />
      <DeferredLinkOpener />
      <SharedContentOpener />
    </>
  );
}
