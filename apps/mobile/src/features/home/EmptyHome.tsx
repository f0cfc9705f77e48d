import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Text } from '../../components/Text';
import { useAccount } from '../../state/contexts';
import { useLocalState } from '../../state/useLocalState';
import { SPACING } from '../../theme/metrics';

function FirstPullState(): ReactNode {
  const { t } = useLingui();
  const { sync } = useAccount();
  const isSyncing = useStore(sync.state, (state) => state.isSyncing);
  if (isSyncing) return <LoadingState message={t`Getting your items…`} />;
  return (
    <EmptyState
      icon={CloudOff}
      tint="neutral"
      title={t`Your items aren’t here yet`}
      message={t`Connect to download them. You can add new ones meanwhile.`}
    >
      <Button label={t`Try again`} variant="surface" onPress={sync.syncNow} />
    </EmptyState>
  );
}

export function EmptyHome(): ReactNode {
  const { t } = useLingui();
  const hasPulled = useLocalState(({ snapshot }) => snapshot.cursor !== null);
  if (!hasPulled) return <FirstPullState />;

  const examples = [
    t`Sam owes me 50 Friday`,
    t`Lent my drill to Priya`,
    t`Refund from the airline, €120`,
  ];
  return (
    <EmptyState icon={Hourglass} title={t`Nothing pending — add what you’re waiting on`}>
      <Button
        label={t`Add`}
        icon={Plus}
        onPress={() => router.navigate('/quick-add')}
        style={styles.button}
      />
      <View style={styles.examples}>
        <Text variant="caption" color="textSecondary" align="center">{t`Try one`}</Text>
        {examples.map((text) => (
          <Chip
            key={text}
            label={text}
            onPress={() => router.navigate({ pathname: '/quick-add', params: { text } })}
          />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 160 },
  examples: { maxWidth: '100%', alignItems: 'center', gap: 2, marginTop: SPACING.lg },
});
