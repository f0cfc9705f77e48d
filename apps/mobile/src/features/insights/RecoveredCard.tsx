import {
  getFirstDate,
  getRecoveredMinorUnits,
  shiftMonth,
  type CalendarMonth,
  type CurrencyCode,
  type Insights,
  type Money,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DisplayAmount } from '../../components/DisplayAmount';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useFormatter } from '../../i18n/language';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { MonthChart } from './MonthChart';
import { useMonthName } from './useMonthName';
import type { MonthSelection } from './useMonthSelection';

interface RecoveredCardProps {
  insights: Insights;
  currency: CurrencyCode;
  selection: MonthSelection;
}

function PreviousMonthComparison({ insights, currency, selection }: RecoveredCardProps): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const previousMonth = shiftMonth(selection.selectedMonth, -1);
  const differenceMinorUnits =
    getRecoveredMinorUnits(insights, selection.selectedMonth, currency) -
    getRecoveredMinorUnits(insights, previousMonth, currency);

  const monthName = formatter.formatDateAs(getFirstDate(previousMonth), 'month');
  const amount = formatter.formatMoney({
    amountMinorUnits: Math.abs(differenceMinorUnits),
    currency,
  });
  let text = t`Same as ${monthName}`;
  if (differenceMinorUnits > 0) text = t`${amount} more than ${monthName}`;
  if (differenceMinorUnits < 0) text = t`${amount} less than ${monthName}`;
  return (
    <Text variant="label" color={differenceMinorUnits > 0 ? 'primary' : 'textSecondary'}>
      {text}
    </Text>
  );
}

function PageButtons({ showEarlierMonths, showLaterMonths }: MonthSelection): ReactNode {
  const { t } = useLingui();
  const appearance = { size: 32, background: 'surfaceMuted' } as const;
  return (
    <View style={styles.pageButtons}>
      {showEarlierMonths && (
        <IconButton
          icon={ChevronLeft}
          label={t`Earlier months`}
          onPress={showEarlierMonths}
          {...appearance}
        />
      )}
      {showLaterMonths && (
        <IconButton
          icon={ChevronRight}
          label={t`Later months`}
          onPress={showLaterMonths}
          {...appearance}
        />
      )}
    </View>
  );
}

export function RecoveredCard(props: RecoveredCardProps): ReactNode {
  const { insights, currency, selection } = props;
  const { t } = useLingui();
  const formatter = useFormatter();
  const monthName = useMonthName(selection.selectedMonth);
  const getMoney = (month: CalendarMonth): Money => ({
    amountMinorUnits: getRecoveredMinorUnits(insights, month, currency),
    currency,
  });
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="caption" color="textSecondary" style={styles.title}>
          {t`Recovered in ${monthName}`}
        </Text>
        <PageButtons {...selection} />
      </View>
      <DisplayAmount>{formatter.formatMoney(getMoney(selection.selectedMonth))}</DisplayAmount>
      <PreviousMonthComparison {...props} />
      <MonthChart
        totals={selection.months.map((month) => ({ month, money: getMoney(month) }))}
        selectedMonth={selection.selectedMonth}
        onSelect={selection.selectMonth}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1 },
  pageButtons: { flexDirection: 'row', marginEnd: -SPACING.sm },
});
