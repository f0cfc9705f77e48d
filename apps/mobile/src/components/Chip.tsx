import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TINTS, type ColorPair, type Tint } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePendingPress } from './usePendingPress';

const SURFACE_COLORS: ColorPair = { foreground: 'text', background: 'surface' };
const SELECTED_COLORS: ColorPair = { foreground: 'background', background: 'text' };

interface ChipProps {
  label: string;
  /** While a returned promise is pending, the chip shows progress and ignores presses. */
  onPress: () => unknown;
  /** For screen readers, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  /** Without it the chip has the surface colour, for use on the screen's background. */
  tint?: Tint;
  /** Makes the chip one option of a single choice. */
  isSelected?: boolean;
  opensPicker?: boolean;
}

/** A pill-shaped button, 36 points tall inside a 44-point touch target. */
export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  tint,
  isSelected,
  opensPicker = false,
}: ChipProps): ReactNode {
  const colors = useColors();
  const { isPending, handlePress } = usePendingPress(onPress);
  const unselectedColors = tint ? TINTS[tint] : SURFACE_COLORS;
  const { foreground, background } = isSelected ? SELECTED_COLORS : unselectedColors;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {isPending && <ActivityIndicator aria-hidden size={16} color={colors[foreground]} />}
        {!isPending && icon && <Icon icon={icon} color={foreground} size={16} />}
        <Text
          variant="label"
          color={foreground}
          align="center"
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
        {opensPicker && <Icon icon={ChevronDown} color={foreground} size={14} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  pill: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
  },
  label: { flexShrink: 1 },
});
