import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TINTS, type ColorName } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePendingPress } from './usePendingPress';

type ButtonVariant = 'primary' | 'surface' | 'muted' | 'danger' | 'plain';

const VARIANT_COLORS: Record<
  ButtonVariant | 'disabled',
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  surface: { foreground: 'text', background: 'surface' },
  muted: TINTS.neutral,
  danger: TINTS.danger,
  plain: { foreground: 'primary' },
  disabled: { foreground: 'textSecondary', background: 'surfaceMuted' },
};

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores presses. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { isPending, handlePress } = usePendingPress(onPress);
  const isBusy = isLoading || isPending;
  const { foreground, background } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} />}
      <Text variant="strong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1 },
});
