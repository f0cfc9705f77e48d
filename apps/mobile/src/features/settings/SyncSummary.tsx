import { getLocalDate, getLocalTime } from '@iou/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useFormatter } from '../../i18n/language';
import { useAccount } from '../../state/contexts';
import { useIsOnline } from '../../state/useIsOnline';
import { useToday } from '../../state/useLocalState';
import { useSyncStatus } from './useSyncStatus';
import { useUnsyncedChangeCount } from './useUnsyncedChangeCount';

export function SyncSummary(): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatTime } = useFormatter();
  const { sync } = useAccount();
  const { label, icon, tint } = useSyncStatus();
  const lastSyncedAt = useStore(sync.state, (state) => state.lastSyncedAt);
  const pendingCount = useUnsyncedChangeCount();
  const isOnline = useIsOnline();
  const today = useToday();

  function describeProgress(): string {
    if (pendingCount > 0) {
      return t({
        message: plural(pendingCount, {
          one: '# change is saved on this phone and will sync by itself.',
          other: '# changes are saved on this phone and will sync by themselves.',
        }),
      });
    }
    if (lastSyncedAt === null) return t`No changes are waiting on this phone.`;
    const date = formatDate(getLocalDate(lastSyncedAt), today);
    const time = formatTime(getLocalTime(lastSyncedAt));
    return t`Last synced ${date} at ${time}.`;
  }
  return (
    <Card>
      <EmptyState icon={icon} tint={tint} title={t(label)} message={describeProgress()}>
        {isOnline && <Button label={t`Sync now`} variant="muted" onPress={sync.syncNow} />}
      </EmptyState>
    </Card>
  );
}
