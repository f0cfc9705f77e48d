import { getFirstDate, type CalendarMonth, type Money } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../i18n/language';
import { useServices } from '../../services/useServices';
import { SPACING } from '../../theme/metrics';
import { Bar } from './Bar';

const CHART_HEIGHT = 124;

interface MonthChartProps {
  /** Oldest first. The row follows the layout direction, so time runs in the reading direction. */
  totals: readonly { month: CalendarMonth; money: Money }[];
  selectedMonth: CalendarMonth;
  onSelect: (month: CalendarMonth) => void;
}

export function MonthChart({ totals, selectedMonth, onSelect }: MonthChartProps): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const { haptics } = useServices();
  const maxMinorUnits = Math.max(1, ...totals.map(({ money }) => money.amountMinorUnits));

  function selectMonth(month: CalendarMonth): void {
    haptics.playEffect('selection');
    onSelect(month);
  }

  return (
    <View role="radiogroup" aria-label={t`Recovered per month`} style={styles.chart}>
      {totals.map(({ month, money }) => {
        const isSelected = month === selectedMonth;
        const monthName = formatter.formatDateAs(getFirstDate(month), 'monthWithYear');
        const amount = formatter.formatMoney(money);
        return (
          <Touchable
            key={month}
            role="radio"
            aria-label={t`${monthName}: ${amount}`}
            aria-checked={isSelected}
            onPress={() => selectMonth(month)}
            style={styles.column}
          >
            <View style={styles.bar}>
              <Bar
                fraction={money.amountMinorUnits / maxMinorUnits}
                maxHeight={CHART_HEIGHT}
                isHighlighted={isSelected}
              />
            </View>
            <Text
              variant="caption"
              align="center"
              weight={isSelected ? 700 : 500}
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {formatter.formatDateAs(getFirstDate(month), 'shortMonth')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The gaps belong to the columns, which keeps each one 44 points wide on a 320-point screen.
  chart: { flexDirection: 'row', marginTop: SPACING.lg, marginHorizontal: -SPACING.xs },
  column: { flex: 1, gap: SPACING.xs },
  bar: { paddingHorizontal: SPACING.xs },
});
