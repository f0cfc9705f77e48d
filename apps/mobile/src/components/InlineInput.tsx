import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { ROW_MIN_HEIGHT } from './Row';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

/** Android treats a colour value of 0, which is `transparent`, as unset. */
const INVISIBLE_COLOR = '#FFFFFF00';

export interface InlineInputProps extends TextInputProps {
  /** Shown instead of `value` while the input is not focused. */
  formattedValue?: string;
}

/**
 * A single-line input in a row. While it is not focused, a text that can wrap shows its value or
 * placeholder, because the input itself would clip a long one.
 */
export function InlineInput({
  formattedValue,
  onFocus,
  onBlur,
  ...props
}: InlineInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const valueText = formattedValue ?? props.value;
  return (
    <View style={styles.container}>
      {!isFocused && (
        <Text
          aria-hidden
          weight={valueText ? 700 : 400}
          color={valueText ? 'text' : 'textSecondary'}
          align={props.align}
        >
          {valueText || props.placeholder}
        </Text>
      )}
      <TextInput
        {...props}
        variant={props.value ? 'strong' : 'body'}
        fontSize={16}
        {...(!isFocused && { placeholderTextColor: INVISIBLE_COLOR })}
        style={[StyleSheet.absoluteFill, !isFocused && styles.hiddenText]}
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
  hiddenText: { color: INVISIBLE_COLOR },
});
