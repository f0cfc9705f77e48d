import type { WorkspaceSummary } from '@iou/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../i18n/language';
import { useAccount } from '../../state/contexts';
import type { WorkspaceOption } from '../../state/useWorkspaces';
import { SPACING } from '../../theme/metrics';

interface WorkspaceCardProps {
  option: WorkspaceOption;
  /** `undefined` when the workspace has no open item. */
  summary: WorkspaceSummary | undefined;
}

export function WorkspaceCard({ option, summary }: WorkspaceCardProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const isPersonal = option.value === useAccount().userId;
  const { openItemCount = 0, receivableTotals = [] } = summary ?? {};
  return (
    <Touchable onPress={() => router.navigate(`/workspaces/${option.value}/actions`)}>
      <Card style={styles.card}>
        <Row
          label={option.label}
          description={t({
            message: plural(openItemCount, {
              0: 'Nothing open',
              one: '# open item',
              other: '# open items',
            }),
          })}
          leading={
            <IconBadge
              icon={isPersonal ? User : Briefcase}
              tint={isPersonal ? 'neutral' : 'primary'}
              size={44}
            />
          }
          trailing={<Icon icon={Ellipsis} color="textSecondary" />}
        />
        {receivableTotals.length > 0 && (
          <View style={styles.totals}>
            <Text variant="caption" color="textSecondary">{t`Owed to you`}</Text>
            <View style={styles.amounts}>
              {receivableTotals.map((total, index) => (
                <Text
                  key={total.currency}
                  variant={index === 0 ? 'heading' : 'label'}
                  color={index === 0 ? 'text' : 'textSecondary'}
                  isAmount
                  style={styles.amount}
                >
                  {formatMoney(total)}
                </Text>
              ))}
            </View>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  totals: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
  },
  amount: { flexShrink: 1 },
});
