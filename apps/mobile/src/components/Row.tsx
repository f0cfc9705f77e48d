import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useHasLargeText } from '../theme/useHasLargeText';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePendingPress } from './usePendingPress';

export interface RowProps {
  label: string;
  description?: string;
  /** Shown at the end, or under a large label. With a value, the label is secondary. */
  value?: string;
  icon?: LucideIcon;
  /** Replaces `icon`, for an avatar or a badge. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` only removes it. */
  trailing?: ReactNode;
  color?: ColorName;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  onPress?: () => unknown;
}

export const ROW_MIN_HEIGHT = 52;

/** One line of a `RowGroup`. */
export function Row({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  color,
  isSelected,
  onPress,
}: RowProps): ReactNode {
  const { handlePress } = usePendingPress(onPress);
  const hasLargeText = useHasLargeText();
  const hasValue = value !== undefined;
  const isValueBesideLabel = hasValue && !hasLargeText;
  const content = (
    <>
      {leading ??
        (icon && !hasLargeText && <Icon icon={icon} color={color ?? 'textSecondary'} size={18} />)}
      <View style={isValueBesideLabel ? styles.labelBesideValue : styles.fill}>
        <Text weight={hasValue ? 400 : 600} color={color ?? (hasValue ? 'textSecondary' : 'text')}>
          {label}
        </Text>
        {hasLargeText && Boolean(value) && <Text weight={700}>{value}</Text>}
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {isValueBesideLabel && (
        <Text weight={700} align="end" style={styles.fill}>
          {value}
        </Text>
      )}
      {trailing}
      {trailing === undefined && onPress && (
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
  labelBesideValue: { maxWidth: '55%' },
});
