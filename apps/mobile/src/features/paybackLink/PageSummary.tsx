import { getFirstName, getRemainingMoney, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DisplayAmount } from '../../components/DisplayAmount';
import { Text } from '../../components/Text';
import { useFormatter } from '../../i18n/language';
import { useProfile } from '../../state/useLocalState';
import { SPACING } from '../../theme/metrics';

/** What the Payback Page reveals about the item and its owner. */
export function PageSummary({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const { formatMoney, isolateText } = useFormatter();
  const firstName = getFirstName(useProfile().displayName);
  const ownerName = isolateText(firstName);
  const remainingMoney = getRemainingMoney(item);
  return (
    <Card style={styles.card}>
      <Text color="textSecondary" align="center">
        {firstName === '' ? t`A reminder about` : t`${ownerName} is waiting on`}
      </Text>
      <Text variant="heading" align="center">
        {item.title}
      </Text>
      {remainingMoney && (
        <DisplayAmount align="center">{formatMoney(remainingMoney)}</DisplayAmount>
      )}
      <Text variant="caption" color="textSecondary" align="center" style={styles.explanation}>
        {t`This is what they see. They can mark it done, ask for more time or reply, without the app.`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.xl },
  explanation: { marginTop: SPACING.sm },
});
