import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'aria-label'> {
  label: string;
  /** Shown at the end of the label's line. */
  labelNote?: string;
  error?: string;
  /** Shown under the input while there is no error. */
  hint?: string;
}

/** A full-width input under its label. */
export function TextField({
  label,
  labelNote,
  error,
  hint,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const borderColor = error ? colors.danger : colors.surface;
  return (
    <View style={styles.field}>
      <View style={[styles.text, styles.labelLine]}>
        <Text aria-hidden variant="label">
          {label}
        </Text>
        {labelNote !== undefined && (
          <Text variant="caption" color="textSecondary">
            {labelNote}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        fontSize={17}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          { backgroundColor: colors.surface, borderColor },
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={error} style={styles.text} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingTop: SPACING.xs },
  text: { paddingHorizontal: SPACING.xs },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  multilineInput: { minHeight: 96, paddingTop: SPACING.md, paddingBottom: SPACING.md },
  input: {
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1.5,
    borderRadius: RADII.button,
  },
});
