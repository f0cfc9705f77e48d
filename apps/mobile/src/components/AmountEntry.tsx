import { getCurrencySymbol, parseAmount, type CurrencyCode } from '@iou/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../i18n/language';
import { SPACING } from '../theme/metrics';
import { getFittingFontSize } from './DisplayAmount';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput } from './TextInput';

const CARET_WIDTH = 6;

interface AmountEntryProps {
  /** For screen readers. */
  label: string;
  text: string;
  currency: CurrencyCode;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** The large amount input of a payment sheet, with its error or its formatted reading below. */
export function AmountEntry({
  label,
  text,
  currency,
  error,
  onChangeText,
}: AmountEntryProps): ReactNode {
  const { direction, languageTag, formatter } = useLanguage();
  const [availableWidth, setAvailableWidth] = useState(0);
  const symbol = getCurrencySymbol(currency, languageTag);
  const placeholder = formatter.formatNumber(0);
  const fontSize =
    availableWidth > 0 ? getFittingFontSize(`${symbol} ${text}`, availableWidth) : undefined;
  const amountMinorUnits = parseAmount(text, { currency, locale: languageTag });
  const color = error ? 'danger' : 'text';
  const textProps = { variant: 'display', fontSize, color, allowFontScaling: false } as const;
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      <View style={[styles.row, direction === 'rtl' && styles.reversedRow]}>
        <Text {...textProps} style={/\p{L}/u.test(symbol) && styles.letterSymbol}>
          {symbol}
        </Text>
        <View>
          {/* The invisible copy gives the input the width of its text. */}
          <Text {...textProps} aria-hidden style={styles.sizer}>
            {text || placeholder}
          </Text>
          <TextInput
            {...textProps}
            aria-label={label}
            value={text}
            placeholder={placeholder}
            inputMode="decimal"
            maxLength={24}
            autoFocus
            onChangeText={onChangeText}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </View>
      <FieldError message={error} variant="label" align="center" />
      {!error && (
        <Text variant="label" color="textSecondary" align="center" isAmount>
          {amountMinorUnits === null ? ' ' : formatter.formatMoney({ amountMinorUnits, currency })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingTop: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  letterSymbol: { marginHorizontal: 6 },
  // Urdu and Arabic write the currency symbol to the left of the digits.
  reversedRow: { flexDirection: 'row-reverse' },
  sizer: { opacity: 0, paddingEnd: CARET_WIDTH },
});
