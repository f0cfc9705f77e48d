import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { GroupedListRow } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useAccount } from '../../state/contexts';
import { useLocalState } from '../../state/useLocalState';
import { useSyncRefreshControl } from '../../state/useSyncRefreshControl';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { RejectionRow } from './RejectionRow';
import { SyncSummary } from './SyncSummary';

function UnreadableEntriesNotice(): ReactNode {
  const { t } = useLingui();
  const unreadableCount = useLocalState((state) => state.unreadableEntryCount);
  if (unreadableCount === 0) return null;
  return (
    <Banner
      icon={TriangleAlert}
      tint="danger"
      message={t({
        message: plural(unreadableCount, {
          one: '# change on this phone can’t be read. Check your latest entries.',
          other: '# changes on this phone can’t be read. Check your latest entries.',
        }),
      })}
    />
  );
}

export function SyncScreen(): ReactNode {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const { store } = useAccount();
  const rejections = useLocalState((state) => state.rejections);

  function dismissAll(): Promise<unknown> {
    return Promise.all(rejections.map(({ id }) => store.dismissRejection(id)));
  }
  const header = (
    <View style={styles.header}>
      <SyncSummary />
      <UnreadableEntriesNotice />
      {rejections.length > 0 && <SectionTitle>{t`Changes that weren’t saved`}</SectionTitle>}
    </View>
  );
  return (
    <Screen>
      <BackHeader title={t`Sync`} />
      <FlashList
        data={rejections}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: bottom + SPACING.xl,
        }}
        refreshControl={useSyncRefreshControl()}
        ListHeaderComponent={header}
        ListFooterComponent={
          rejections.length > 1 ? (
            <Button label={t`Dismiss all`} variant="plain" onPress={dismissAll} />
          ) : null
        }
        renderItem={({ item: rejection, index }) => (
          <GroupedListRow isFirst={index === 0} isLast={index === rejections.length - 1}>
            <RejectionRow rejection={rejection} />
          </GroupedListRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
