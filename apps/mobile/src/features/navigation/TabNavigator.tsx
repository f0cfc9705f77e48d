import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar } from './TabBar';

export function TabNavigator(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    />
  );
}
