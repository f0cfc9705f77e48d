import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function SignInNavigator(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
