import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { useFormatter } from '../../i18n/language';
import type { Tint } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';

interface ExampleCardProps {
  icon: LucideIcon;
  tint: Tint;
  caption: string;
  headline: string;
  style: ViewStyle;
}

function ExampleCard({ icon, tint, caption, headline, style }: ExampleCardProps): ReactNode {
  return (
    <Card style={[styles.card, { borderColor: useColors().border }, style]}>
      <IconBadge icon={icon} tint={tint} size={44} />
      <View style={styles.cardText}>
        <Text variant="caption" color="textSecondary" allowFontScaling={false} numberOfLines={1}>
          {caption}
        </Text>
        <Text variant="strong" allowFontScaling={false} numberOfLines={1}>
          {headline}
        </Text>
      </View>
    </Card>
  );
}

export function SignInIllustration(): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const describeWait = (dayCount: number): string =>
    t({ message: plural(dayCount, { one: 'Waiting # day', other: 'Waiting # days' }) });
  const loan = formatMoney({ amountMinorUnits: 60_00, currency: 'USD' });
  const refund = formatMoney({ amountMinorUnits: 249_99, currency: 'USD' });
  return (
    <View aria-hidden style={styles.illustration}>
      <ExampleCard
        icon={Banknote}
        tint="warning"
        caption={t`Sam · ${loan}`}
        headline={describeWait(23)}
        style={styles.first}
      />
      <ExampleCard
        icon={Package}
        tint="payable"
        caption={t`Priya · Camera`}
        headline={describeWait(9)}
        style={styles.second}
      />
      <ExampleCard
        icon={Check}
        tint="primary"
        caption={t`Flight refund · ${refund}`}
        headline={t`Paid back`}
        style={styles.third}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xl },
  card: {
    width: '84%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 14,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: '0 8px 24px #14201B1A',
  },
  cardText: { flex: 1 },
  first: { transform: [{ rotate: '-4deg' }] },
  second: { alignSelf: 'flex-end', marginTop: -SPACING.xs, transform: [{ rotate: '3deg' }] },
  third: { marginStart: SPACING.lg, marginTop: -SPACING.xs, transform: [{ rotate: '-2deg' }] },
});
