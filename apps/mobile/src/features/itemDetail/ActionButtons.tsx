import type { Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link-2';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { hasRemainingBalance } from '../../items/useItemActions';
import { RADII, SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { useColors } from '../../theme/useTheme';

function ActionButton({
  icon,
  label,
  path,
}: {
  icon: LucideIcon;
  label: string;
  path: string;
}): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      onPress={() => router.navigate(path)}
      style={[styles.button, hasLargeText && styles.halfWidth]}
    >
      <View style={[styles.circle, { backgroundColor: useColors().surface }]}>
        <Icon icon={icon} />
      </View>
      <Text variant="caption" weight={600} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function ActionButtons({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const itemPath = `/items/${item.id}`;
  const isReceivable = item.direction === 'receivable';
  const hasBalance = hasRemainingBalance(item);
  return (
    <View style={styles.row}>
      {hasBalance && (
        <ActionButton icon={Plus} label={t`Add payment`} path={`${itemPath}/payment`} />
      )}
      {!(hasBalance && isReceivable) && (
        <ActionButton icon={CalendarClock} label={t`New promise`} path={`${itemPath}/promise`} />
      )}
      {isReceivable && (
        <ActionButton icon={Link} label={t`Payback link`} path={`${itemPath}/payback-link`} />
      )}
      <ActionButton icon={AlarmClock} label={t`Snooze`} path={`${itemPath}/snooze`} />
      <ActionButton icon={Check} label={t`Resolve`} path={`${itemPath}/resolve`} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    rowGap: SPACING.md,
    paddingVertical: 2,
  },
  button: { flexGrow: 1, flexBasis: '20%', alignItems: 'center', gap: 6 },
  halfWidth: { flexBasis: '40%' },
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
