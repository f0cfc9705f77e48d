import type { Insights } from '@iou/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatter } from '../../i18n/language';
import { SPACING } from '../../theme/metrics';

function StatisticCard({ label, value }: { label: string; value: string | null }): ReactNode {
  const { t } = useLingui();
  return (
    <Card accessible style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading" color={value === null ? 'textSecondary' : 'text'}>
        {value ?? t`None yet`}
      </Text>
    </Card>
  );
}

export function StatisticCards({ insights }: { insights: Insights }): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  const { averageResolutionDayCount: dayCount, promiseOutcomes } = insights;
  const promiseCount = promiseOutcomes.keptCount + promiseOutcomes.missedCount;
  const kept = formatNumber(promiseOutcomes.keptCount);
  const total = formatNumber(promiseCount);
  return (
    <View style={styles.row}>
      <StatisticCard
        label={t`Average to resolve`}
        value={
          dayCount === null
            ? null
            : t({ message: plural(dayCount, { one: '# day', other: '# days' }) })
        }
      />
      <StatisticCard
        label={t`Promises kept`}
        value={promiseCount === 0 ? null : t`${kept} of ${total}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  card: { flex: 1, justifyContent: 'space-between', gap: SPACING.xs },
});
