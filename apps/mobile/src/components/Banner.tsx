import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TINTS, type Tint } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { useHasLargeText } from '../theme/useHasLargeText';
import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePendingPress } from './usePendingPress';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tint?: Tint;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({ icon, message, tint = 'warning', action }: BannerProps): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { handlePress } = usePendingPress(action?.onPress);
  const { foreground, background } = TINTS[tint];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
      <View style={styles.content}>
        <Text
          variant="secondary"
          weight={500}
          color={foreground}
          style={[styles.message, hasLargeText && styles.fullWidth]}
        >
          {message}
        </Text>
        {action && (
          <Touchable onPress={handlePress} style={styles.action}>
            <Text variant="label" weight={700} color={foreground} align="end">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  // The action moves under the message when less than `flexBasis` is left beside it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  message: { flexGrow: 1, flexBasis: 130, paddingVertical: SPACING.sm },
  fullWidth: { flexBasis: '100%' },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
