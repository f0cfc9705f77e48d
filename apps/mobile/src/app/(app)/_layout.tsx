import type { ReactNode } from 'react';
import { SignedInNavigator } from '../../features/navigation/SignedInNavigator';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactNode {
  return <SignedInNavigator />;
}
