import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { InlineInput, type InlineInputProps } from './InlineInput';
import { ROW_MIN_HEIGHT } from './Row';
import { Text } from './Text';
import { TextInput } from './TextInput';

export interface FieldRowProps extends Omit<InlineInputProps, 'aria-label'> {
  label: string;
  icon?: LucideIcon;
  error?: string;
  /** Shown under the input while there is no error. */
  hint?: string;
  trailing?: ReactNode;
}

/** A labelled text input in a `RowGroup`: beside its label, or under it when multiline. */
export function FieldRow({
  label,
  icon,
  error,
  hint,
  trailing,
  ...inputProps
}: FieldRowProps): ReactNode {
  const { multiline } = inputProps;
  const align = multiline ? 'start' : 'end';
  return (
    <View>
      <View style={styles.row}>
        {icon && <Icon icon={icon} color="textSecondary" size={18} />}
        <Text
          aria-hidden
          color={error ? 'danger' : 'textSecondary'}
          style={!multiline && styles.label}
        >
          {label}
        </Text>
        {!multiline && <InlineInput aria-label={label} {...inputProps} />}
        {trailing}
      </View>
      {multiline && <TextInput aria-label={label} style={styles.multilineInput} {...inputProps} />}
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
  row: { minHeight: ROW_MIN_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { maxWidth: '45%' },
  multilineInput: { minHeight: ROW_MIN_HEIGHT, marginTop: -SPACING.sm, marginBottom: SPACING.md },
  message: { marginTop: -SPACING.sm, marginBottom: SPACING.md },
});
