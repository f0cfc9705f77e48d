import type { CalendarDate } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useFormatter } from '../i18n/language';
import { useServices } from '../services/useServices';
import { SPACING } from '../theme/metrics';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface DateRowProps {
  label: string;
  value: CalendarDate | null;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  icon?: LucideIcon;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  error?: string;
}

export function DateRow({
  label,
  value,
  today,
  onChange,
  onClear,
  icon = Calendar,
  error,
  ...limits
}: DateRowProps): ReactNode {
  const { t } = useLingui();
  const { formatRelativeDate } = useFormatter();
  const { DatePicker } = useServices().dateTimePickers;
  const [isOpen, setIsOpen] = useState(false);
  const canClear = onClear !== undefined && value !== null;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }
  function selectDate(date: CalendarDate): void {
    setIsOpen(false);
    onChange(date);
  }
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Row
            icon={icon}
            label={label}
            value={value === null ? '' : formatRelativeDate(value, today)}
            trailing={canClear ? null : undefined}
            onPress={openPicker}
          />
        </View>
        {canClear && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              label={t`Remove date`}
              color="textSecondary"
              size={28}
              onPress={onClear}
            />
          </View>
        )}
      </View>
      <FieldError message={error} align="end" style={styles.error} />
      {isOpen && (
        <DatePicker
          title={label}
          value={value ?? today}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
          {...limits}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  clearButton: { marginEnd: -SPACING.md },
  error: { marginTop: -SPACING.sm, marginBottom: SPACING.md },
});
