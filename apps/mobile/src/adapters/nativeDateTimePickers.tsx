import { getLocalDate, getLocalTime, getLocalTimestamp, type CalendarDate } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { PickerSheet } from '../components/PickerSheet';
import { useLanguage } from '../i18n/language';
import type { DatePickerProps, DateTimePickers, TimePickerProps } from '../services/nativeViews';
import { useAppColorScheme, useColors } from '../theme/useTheme';

/** A date without a daylight-saving change, on which every time of day exists. */
const TIME_PICKER_DATE = '2001-01-15';

interface NativePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}

function IosPicker({
  title,
  value,
  onSelect,
  onDismiss,
  ...pickerProps
}: NativePickerProps): ReactNode {
  const { t } = useLingui();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <PickerSheet title={title} onDismiss={onDismiss}>
      <DateTimePicker
        {...pickerProps}
        value={selectedDate}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        locale={useLanguage().languageTag}
        accentColor={useColors().primary}
        themeVariant={useAppColorScheme()}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.iosPicker}
      />
      <Button label={t`Done`} onPress={() => onSelect(selectedDate)} />
    </PickerSheet>
  );
}

/** Opens the dialog once: the declarative component reopens it, and resets it, on each render. */
function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: NativePickerProps): ReactNode {
  const selectDate = useEffectEvent(onSelect);
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss,
      onValueChange: (_event, date) => selectDate(date),
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

const NativePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

function toLocalNoon(date: CalendarDate): Date {
  return new Date(getLocalTimestamp(date, '12:00'));
}

function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  ...props
}: DatePickerProps): ReactNode {
  return (
    <NativePicker
      {...props}
      mode="date"
      value={toLocalNoon(value)}
      minimumDate={minimumDate === undefined ? undefined : toLocalNoon(minimumDate)}
      maximumDate={maximumDate === undefined ? undefined : toLocalNoon(maximumDate)}
      onSelect={(date) => onSelect(getLocalDate(date.getTime()))}
    />
  );
}

function TimePicker({ value, onSelect, ...props }: TimePickerProps): ReactNode {
  return (
    <NativePicker
      {...props}
      mode="time"
      value={new Date(getLocalTimestamp(TIME_PICKER_DATE, value))}
      onSelect={(date) => onSelect(getLocalTime(date.getTime()))}
    />
  );
}

export const nativeDateTimePickers: DateTimePickers = { DatePicker, TimePicker };

const styles = StyleSheet.create({ iosPicker: { alignSelf: 'center' } });
