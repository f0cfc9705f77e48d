import { AGE_RANGES, type AgeRange, type CurrencyCode, type OutstandingByAge } from '@iou/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatter } from '../../i18n/language';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';

const AGE_RANGE_STYLES: Record<AgeRange, { label: MessageDescriptor; color: ColorName }> = {
  underWeek: { label: msg`Under a week`, color: 'primary' },
  underMonth: { label: msg`1 to 4 weeks`, color: 'warning' },
  underQuarter: { label: msg`1 to 3 months`, color: 'danger' },
  older: { label: msg`Over 3 months`, color: 'danger' },
};

interface OutstandingCardProps {
  outstanding: OutstandingByAge;
  currency: CurrencyCode;
}

export function OutstandingCard({ outstanding, currency }: OutstandingCardProps): ReactNode {
  const { t, i18n } = useLingui();
  const { formatMoney } = useFormatter();
  const totalMinorUnits = AGE_RANGES.reduce((sum, range) => sum + outstanding[range], 0);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="caption" color="textSecondary">
          {t`Still owed to you, by age`}
        </Text>
        <Text variant="heading" isAmount>
          {formatMoney({ amountMinorUnits: totalMinorUnits, currency })}
        </Text>
      </View>
      {AGE_RANGES.map((range) => {
        const amountMinorUnits = outstanding[range];
        const label = i18n._(AGE_RANGE_STYLES[range].label);
        return (
          <View key={range} style={styles.range}>
            <View accessible style={styles.rangeText}>
              <Text variant="secondary" color="textSecondary">
                {label}
              </Text>
              <Text
                variant="label"
                color={amountMinorUnits === 0 ? 'textSecondary' : 'text'}
                isAmount
              >
                {formatMoney({ amountMinorUnits, currency })}
              </Text>
            </View>
            <ProgressBar
              fraction={amountMinorUnits / totalMinorUnits}
              label={label}
              color={AGE_RANGE_STYLES[range].color}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  header: { gap: SPACING.xs },
  range: { gap: SPACING.sm },
  rangeText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
