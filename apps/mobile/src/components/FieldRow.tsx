import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useHasLargeText } from '../theme/useHasLargeText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { InlineInput, type InlineInputProps } from './InlineInput';
import { ROW_MIN_HEIGHT } from './Row';
import { Text } from './Text';
import { TextInput } from './TextInput';

/** In points. `RESERVED_WIDTH` is taken by the margins, the label and a trailing control. */
const DIGIT_WIDTH = 9;
const RESERVED_WIDTH = 220;

export interface FieldRowProps extends Omit<InlineInputProps, 'aria-label'> {
  label: string;
  icon?: LucideIcon;
  error?: string;
  /** Shown under the input while there is no error. */
  hint?: string;
  trailing?: ReactNode;
}

/** A labelled text input in a `RowGroup`: beside its label, or under it when it needs the width. */
export function FieldRow({
  label,
  icon,
  error,
  hint,
  trailing,
  ...inputProps
}: FieldRowProps): ReactNode {
  const { multiline, formattedValue = '' } = inputProps;
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  // A formatted amount has no space at which it could wrap.
  const isTooWide = formattedValue.length * DIGIT_WIDTH * fontScale > width - RESERVED_WIDTH;
  const isStacked = hasLargeText || isTooWide || multiline;
  const align = isStacked ? 'start' : 'end';
  return (
    <View>
      <View style={!isStacked && styles.row}>
        <View style={[styles.row, styles.label, !isStacked && styles.labelBesideInput]}>
          {icon && !hasLargeText && <Icon icon={icon} color="textSecondary" size={18} />}
          <Text aria-hidden color={error ? 'danger' : 'textSecondary'} style={styles.labelText}>
            {label}
          </Text>
        </View>
        <View style={[styles.row, isStacked ? styles.stackedInput : styles.fill]}>
          {multiline ? (
            <TextInput aria-label={label} style={styles.multilineInput} {...inputProps} />
          ) : (
            <InlineInput aria-label={label} align={align} {...inputProps} />
          )}
          {trailing}
        </View>
      </View>
      <FieldError message={error} align={align} style={styles.message} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textSecondary" align={align} style={styles.message}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  label: { minHeight: ROW_MIN_HEIGHT },
  labelBesideInput: { maxWidth: '55%' },
  labelText: { flexShrink: 1 },
  stackedInput: { marginTop: -SPACING.sm },
  multilineInput: { flex: 1, minHeight: ROW_MIN_HEIGHT, marginBottom: SPACING.md },
  message: { marginTop: -SPACING.sm, marginBottom: SPACING.md },
});
