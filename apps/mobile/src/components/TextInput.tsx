import type { ReactNode, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useLanguage } from '../i18n/language';
import type { ColorName } from '../theme/colors';
import { getMaxFontScale, getTextStyle, type TextVariant } from '../theme/typography';
import { useAppColorScheme, useColors } from '../theme/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  'aria-label': string;
  variant?: TextVariant;
  color?: ColorName;
  fontSize?: number;
  align?: 'start' | 'center' | 'end';
  ref?: Ref<NativeTextInput>;
}

/** Unlike `Text`, a native text input takes a physical `textAlign`. */
const TEXT_ALIGNS = {
  ltr: { start: 'left', center: 'center', end: 'right' },
  rtl: { start: 'right', center: 'center', end: 'left' },
} as const;

/** Android paints `selectionColor` as given behind the text, and iOS makes it translucent. */
const SELECTION_ALPHA = Platform.OS === 'android' ? '55' : '';

export function TextInput({
  variant = 'body',
  color = 'text',
  fontSize,
  align = 'start',
  style,
  ...props
}: TextInputProps): ReactNode {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const { locale, direction } = useLanguage();
  // On iOS a line height shifts the text of a single-line input off its baseline.
  const { lineHeight, ...textStyle } = getTextStyle(locale, variant, { fontSize });
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primary + SELECTION_ALPHA}
      selectionHandleColor={colors.primary}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.input,
        textStyle,
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        { color: colors[color], textAlign: TEXT_ALIGNS[direction][align] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 0, minWidth: 0 } });
