import type { Direction, Money } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisplayAmount } from '../../components/DisplayAmount';
import { Text, type TextProps } from '../../components/Text';
import { useFormatter } from '../../i18n/language';
import { SPACING } from '../../theme/metrics';

function OtherCurrencies({
  totals,
  align,
}: {
  totals: Money[];
  align?: TextProps['align'];
}): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const amounts = formatter.joinParts(totals.map(formatter.formatMoney));
  if (totals.length === 0) return null;
  return (
    <Text
      variant="secondary"
      color="textSecondary"
      align={align}
      isAmount
    >{t`and ${amounts}`}</Text>
  );
}

/** What is owed in each direction, per currency. The user's debts lead only when nothing is owed to them. */
export function Totals({ totals }: { totals: Record<Direction, Money[]> }): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const isOwed = totals.receivable.length > 0;
  const [mainTotal, ...otherTotals] = isOwed ? totals.receivable : totals.payable;
  const [mainDebt, ...otherDebts] = isOwed ? totals.payable : [];
  if (!mainTotal) return null;
  return (
    <View style={styles.totals}>
      <View style={styles.main}>
        <Text variant="caption" color="textSecondary">
          {isOwed ? t`Owed to you` : t`You owe`}
        </Text>
        <DisplayAmount color={isOwed ? 'text' : 'payable'}>{formatMoney(mainTotal)}</DisplayAmount>
        <OtherCurrencies totals={otherTotals} />
      </View>
      {mainDebt && (
        <View style={styles.debts}>
          <Text variant="caption" color="textSecondary" align="end">{t`You owe`}</Text>
          <Text variant="heading" color="payable" align="end" isAmount>
            {formatMoney(mainDebt)}
          </Text>
          <OtherCurrencies totals={otherDebts} align="end" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: 2,
  },
  main: { flexGrow: 1, flexBasis: 180 },
  debts: { maxWidth: '100%' },
});
