import { msg } from '@lingui/core/macro';
import type { MessageDescriptor } from '@lingui/core';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useStore } from 'zustand';
import { useAccount } from '../../state/contexts';
import { useIsOnline } from '../../state/useIsOnline';
import type { Tint } from '../../theme/colors';
import { useUnsyncedChangeCount } from './useUnsyncedChangeCount';

interface SyncStatus {
  label: MessageDescriptor;
  icon: LucideIcon;
  tint: Tint;
}

const STATUSES = {
  offline: { label: msg`Offline`, icon: CloudOff, tint: 'neutral' },
  failing: { label: msg`Can’t connect`, icon: CloudAlert, tint: 'warning' },
  syncing: { label: msg`Syncing…`, icon: RefreshCw, tint: 'neutral' },
  synced: { label: msg`Up to date`, icon: CloudCheck, tint: 'primary' },
} satisfies Record<string, SyncStatus>;

export function useSyncStatus(): SyncStatus {
  const isOnline = useIsOnline();
  const { isSyncing, failureCount } = useStore(useAccount().sync.state);
  const hasPendingChanges = useUnsyncedChangeCount() > 0;
  if (!isOnline) return STATUSES.offline;
  if (failureCount > 0) return STATUSES.failing;
  return isSyncing || hasPendingChanges ? STATUSES.syncing : STATUSES.synced;
}
