import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();

  function renderTab(routeName: string, label: string, icon: LucideIcon): ReactNode {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'primary' : 'textSecondary';
    const selectTab = (): void => {
      const target = state.routes.find((route) => route.name === routeName)?.key;
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      if (!isSelected) navigation.navigate(routeName);
    };
    return (
      <Touchable role="tab" aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
        <Icon icon={icon} color={color} size={24} />
        <Text variant="tab" color={color} numberOfLines={1}>
          {label}
        </Text>
      </Touchable>
    );
  }

  const paddingBottom = Math.max(insets.bottom, SPACING.sm);
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View role="tablist" style={styles.tabList}>
        {renderTab('index', t`Home`, Hourglass)}
        {renderTab('people', t`People`, Users)}
      </View>
      <Touchable
        aria-label={t`Add item`}
        onPress={() => router.navigate('/quick-add')}
        style={[styles.addButton, { backgroundColor: colors.primary }]}
      >
        <Icon icon={Plus} color="onPrimary" size={26} />
      </Touchable>
      <View role="tablist" style={styles.tabList}>
        {renderTab('insights', t`Insights`, ChartColumn)}
        {renderTab('settings', t`Settings`, Settings)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  tabList: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  addButton: {
    width: 58,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
});
