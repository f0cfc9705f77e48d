import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { ROW_MIN_HEIGHT } from './Row';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface InlineInputProps extends TextInputProps {
  /** Shown instead of `value` while the input is not focused. */
  formattedValue?: string;
}

/**
 * A single-line input at the end of a row. While it is not focused, a text that can wrap shows its
 * value, because the input itself would clip a long one.
 */
export function InlineInput({
  formattedValue,
  onFocus,
  onBlur,
  ...props
}: InlineInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const visibleText = isFocused ? undefined : (formattedValue ?? props.value);
  return (
    <View style={styles.container}>
      {Boolean(visibleText) && (
        <Text aria-hidden weight={700} align="end">
          {visibleText}
        </Text>
      )}
      <TextInput
        {...props}
        variant={props.value ? 'strong' : 'body'}
        fontSize={16}
        align="end"
        style={[StyleSheet.absoluteFill, Boolean(visibleText) && styles.hiddenText]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    minHeight: ROW_MIN_HEIGHT,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  // Android treats a colour value of 0, which is `transparent`, as unset.
  hiddenText: { color: '#FFFFFF00' },
});
