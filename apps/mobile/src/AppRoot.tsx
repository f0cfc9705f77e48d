import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppProviders, type AppDependencies } from './AppProviders';

const routeContext = require.context('./app');

export function AppRoot(dependencies: AppDependencies): ReactNode {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
