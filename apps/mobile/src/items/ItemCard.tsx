import { getAgendaEntry, getBalance, isOpen, type Balance, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useFormatter, useLanguage } from '../i18n/language';
import { LinkResponsePrompt } from '../paybackLinks/LinkResponsePrompt';
import { useReminderContext } from '../state/contexts';
import { SPACING } from '../theme/metrics';
import { useHasLargeText } from '../theme/useHasLargeText';
import { CardButtons } from './CardButtons';
import { describeNextStep, describeWaitingTime, getWaitingTimeColor } from './itemDescriptions';
import { ItemIdentity } from './ItemIdentity';

function CardAmount({ item, balance }: { item: Item; balance: Balance | null }): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const isPayable = item.direction === 'payable';
  if (!balance) return isPayable && <Text variant="caption" color="payable">{t`You owe`}</Text>;

  const { currency, totalMinorUnits, remainingMinorUnits, paidMinorUnits } = balance;
  const total = formatMoney({ amountMinorUnits: totalMinorUnits, currency });
  const remaining = formatMoney({ amountMinorUnits: remainingMinorUnits, currency });
  const partialCaption = isOpen(item) && paidMinorUnits > 0 ? t`of ${total}` : null;
  const caption = isPayable && isOpen(item) ? t`You owe` : partialCaption;
  return (
    <View style={styles.amount}>
      <Text variant="strong" color={isPayable ? 'payable' : 'text'} align="end" isAmount>
        {isOpen(item) ? remaining : total}
      </Text>
      {caption !== null && (
        <Text variant="caption" color="textSecondary" align="end" isAmount>
          {caption}
        </Text>
      )}
    </View>
  );
}

interface ItemCardProps {
  item: Item;
  /** Stops a press from opening the item. */
  isDisabled?: boolean;
}

export const ItemCard = memo(function ItemCard({ item, isDisabled }: ItemCardProps): ReactNode {
  const language = useLanguage();
  const reminderContext = useReminderContext();
  const hasLargeText = useHasLargeText();
  const { today } = reminderContext;
  const { reminderState } = getAgendaEntry(item, reminderContext);
  const openDetail = (): void => router.navigate(`/items/${item.id}`);
  return (
    <Card style={styles.card}>
      <Touchable
        disabled={isDisabled}
        onPress={openDetail}
        style={[styles.wrappingRow, styles.summary]}
      >
        <View style={[styles.identity, hasLargeText && styles.fullWidth]}>
          <ItemIdentity item={item} maxLineCount={hasLargeText ? 2 : 1} />
        </View>
        <CardAmount item={item} balance={getBalance(item)} />
      </Touchable>
      <View style={[styles.wrappingRow, styles.status]}>
        <Touchable disabled={isDisabled} onPress={openDetail} style={styles.waitingTime}>
          <Text variant="heading" color={getWaitingTimeColor(item, today)}>
            {describeWaitingTime(item, today, language)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeNextStep(item, reminderState, today, language)}
          </Text>
        </Touchable>
        <CardButtons item={item} isDue={reminderState.isDue} />
      </View>
      <LinkResponsePrompt item={item} style={styles.prompt} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: 14 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  summary: { padding: SPACING.lg, paddingTop: 14, paddingBottom: 10 },
  identity: { flexGrow: 1, flexBasis: 150 },
  fullWidth: { flexBasis: '100%' },
  prompt: { marginTop: SPACING.md, marginHorizontal: SPACING.md },
  amount: { maxWidth: '100%' },
  status: { paddingStart: SPACING.lg, paddingEnd: SPACING.md },
  waitingTime: { flexGrow: 1, flexBasis: 100 },
});
