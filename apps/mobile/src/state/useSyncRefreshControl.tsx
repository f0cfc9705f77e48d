import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../theme/useTheme';
import { useAccount } from './contexts';

/** Pull to refresh, for a list's or a `ScrollBody`'s `refreshControl`. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { sync } = useAccount();
  const { primary, surface } = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await sync.syncNow();
    setIsRefreshing(false);
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={surface}
    />
  );
}
