import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { useAccount } from '../../state/contexts';
import { useIsOnline } from '../../state/useIsOnline';
import { useLocalState } from '../../state/useLocalState';

/** Appears only when syncing needs the user's attention. */
export function SyncNotice(): ReactNode {
  const { t } = useLingui();
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const isFailing = useStore(sync.state, ({ failureCount }) => failureCount > 0);
  const changeCount = useLocalState(({ outbox }) => outbox.length);
  const problemCount = useLocalState(
    (state) => state.rejections.length + state.unreadableEntryCount,
  );

  if (problemCount > 0) {
    const message = t({
      message: plural(problemCount, {
        one: '# change couldn’t be synced',
        other: '# changes couldn’t be synced',
      }),
    });
    return (
      <Banner
        icon={CircleAlert}
        tint="danger"
        message={message}
        action={{ label: t`Review`, onPress: () => router.navigate('/settings/sync') }}
      />
    );
  }
  if (!isOnline) {
    const message =
      changeCount > 0
        ? t({
            message: plural(changeCount, {
              one: 'Offline · # change will sync later',
              other: 'Offline · # changes will sync later',
            }),
          })
        : t`Offline · changes will sync later`;
    return <Banner icon={CloudOff} tint="neutral" message={message} />;
  }
  if (!isFailing || changeCount === 0) return null;
  const message = t({
    message: plural(changeCount, {
      one: '# change not synced yet',
      other: '# changes not synced yet',
    }),
  });
  return (
    <Banner
      icon={CloudOff}
      tint="neutral"
      message={message}
      action={{ label: t`Try again`, onPress: sync.syncNow }}
    />
  );
}
