import { getBalance, getReminderState, isOpen, type Balance, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DisplayAmount } from '../../components/DisplayAmount';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatter, useLanguage } from '../../i18n/language';
import {
  describeNextStep,
  describeWaitingTime,
  getWaitingTimeColor,
} from '../../items/itemDescriptions';
import { ItemIdentity } from '../../items/ItemIdentity';
import { LinkResponsePrompt } from '../../paybackLinks/LinkResponsePrompt';
import { useReminderContext } from '../../state/contexts';
import { SPACING } from '../../theme/metrics';

function PaymentProgress({
  balance,
  children,
}: {
  balance: Balance;
  children: ReactNode;
}): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const { currency, paidMinorUnits, totalMinorUnits, overpaidMinorUnits } = balance;
  const paid = formatMoney({ amountMinorUnits: paidMinorUnits, currency });
  const total = formatMoney({ amountMinorUnits: totalMinorUnits, currency });
  const amount = formatMoney({ amountMinorUnits: overpaidMinorUnits, currency });
  const progressText = t`${paid} of ${total} paid`;
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={paidMinorUnits / totalMinorUnits} label={progressText} />
      <View style={styles.captions}>
        <Text variant="caption" color="textSecondary" isAmount>
          {progressText}
        </Text>
        {children}
      </View>
      {overpaidMinorUnits > 0 && (
        <Text variant="label" color="warning">{t`Overpaid by ${amount}`}</Text>
      )}
    </View>
  );
}

export function SummaryCard({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const reminderContext = useReminderContext();
  const { today } = reminderContext;
  const balance = getBalance(item);
  const isOwedByUser = item.direction === 'payable' && isOpen(item);
  const nextStep = (
    <Text variant="caption" color="textSecondary">
      {describeNextStep(item, getReminderState(item, reminderContext), today, language)}
    </Text>
  );
  return (
    <Card style={styles.card}>
      <ItemIdentity item={item} />
      <View>
        {isOwedByUser && <Text variant="caption" color="payable">{t`You owe`}</Text>}
        {balance && (
          <DisplayAmount color={isOwedByUser ? 'payable' : 'text'}>
            {language.formatter.formatMoney({
              amountMinorUnits: isOpen(item)
                ? balance.remainingMinorUnits
                : balance.totalMinorUnits,
              currency: balance.currency,
            })}
          </DisplayAmount>
        )}
        <Text variant={balance ? 'heading' : 'title'} color={getWaitingTimeColor(item, today)}>
          {describeWaitingTime(item, today, language)}
        </Text>
        {!balance && nextStep}
      </View>
      {balance && <PaymentProgress balance={balance}>{nextStep}</PaymentProgress>}
      <LinkResponsePrompt item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: 18 },
  progress: { gap: SPACING.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
