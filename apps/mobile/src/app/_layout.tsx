import type { ReactNode } from 'react';
import { RootNavigator } from '../features/navigation/RootNavigator';

export { RecoveryScreen as ErrorBoundary } from '../features/errors/RecoveryScreen';

export default function RootLayout(): ReactNode {
  return <RootNavigator />;
}
