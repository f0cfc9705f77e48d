import { getOutstanding, type Direction, type Person } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DisplayAmount } from '../../components/DisplayAmount';
import { Text } from '../../components/Text';
import { useFormatter, useLanguage } from '../../i18n/language';
import { useProfile, useToday } from '../../state/useLocalState';
import { SPACING } from '../../theme/metrics';
import { describeActivity, describeSettlementTime } from './personDescriptions';
import { buildPersonParams } from './useRoutePerson';

interface BalanceCardProps {
  person: Person;
  direction: Direction;
}

/** Renders nothing when no money is owed in `direction`. */
function BalanceCard({ person, direction }: BalanceCardProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const { amounts } = getOutstanding(person, direction, useProfile().defaultCurrency);
  const [firstAmount, ...otherAmounts] = amounts.map(formatMoney);
  if (firstAmount === undefined) return null;

  const isPayable = direction === 'payable';
  const params = { ...buildPersonParams(person.name), direction };
  return (
    <Card style={styles.balance}>
      <Text variant="caption" color="textSecondary">
        {isPayable ? t`You owe` : t`Owes you`}
      </Text>
      <DisplayAmount color={isPayable ? 'payable' : 'text'}>{firstAmount}</DisplayAmount>
      {otherAmounts.map((amount) => (
        <Text key={amount} variant="strong" color="textSecondary" isAmount>
          {t`and ${amount}`}
        </Text>
      ))}
      <View style={styles.action}>
        <ChipRow>
          <Chip
            label={isPayable ? t`Add repayment` : t`Add payment`}
            icon={Banknote}
            tint={isPayable ? 'payable' : 'primary'}
            onPress={() => router.navigate({ pathname: '/person-payment', params })}
          />
        </ChipRow>
      </View>
    </Card>
  );
}

export function PersonSummary({ person }: { person: Person }): ReactNode {
  const language = useLanguage();
  const today = useToday();
  const caption =
    describeSettlementTime(person, language) ?? describeActivity(person, today, language);
  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Avatar name={person.name} size={56} />
        <View style={styles.name}>
          <Text role="heading" variant="heading">
            {person.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {caption}
          </Text>
        </View>
      </View>
      <BalanceCard person={person} direction="receivable" />
      <BalanceCard person={person} direction="payable" />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  name: { flex: 1 },
  balance: { paddingBottom: SPACING.md },
  action: { paddingTop: SPACING.sm },
});
