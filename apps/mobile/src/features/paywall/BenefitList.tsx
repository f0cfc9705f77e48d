import { useLingui } from '@lingui/react/macro';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

export function BenefitList(): ReactNode {
  const { t } = useLingui();
  const benefits = [
    { icon: InfinityIcon, label: t`Unlimited open loops` },
    { icon: Repeat, label: t`Reminders until it’s settled` },
    { icon: Sparkles, label: t`Follow-ups written for you` },
    { icon: ScanText, label: t`Screenshot import and attachments` },
    { icon: BriefcaseBusiness, label: t`Client workspaces with CSV export` },
    { icon: ChartColumn, label: t`Insights and a monthly recap` },
  ];
  return (
    <View style={styles.list}>
      {benefits.map(({ icon, label }) => (
        <View key={label} style={styles.benefit}>
          <Icon icon={icon} color="primary" />
          <Text weight={500} style={styles.text}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingBottom: SPACING.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
