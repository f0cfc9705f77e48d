import { isCalendarDate } from '@iou/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../apps/mobile/src/components/Button';
import { PickerSheet } from '../../../apps/mobile/src/components/PickerSheet';
import type {
  DatePickerProps,
  DateTimePickers,
} from '../../../apps/mobile/src/services/nativeViews';

const INPUT_STYLE = { padding: 16, border: 0, borderRadius: 16, font: '20px system-ui' };

function InputPicker({
  type,
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps & { type: 'date' | 'time' }): ReactNode {
  const [text, setText] = useState(value);
  const isInRange = text >= (minimumDate ?? text) && text <= (maximumDate ?? text);
  const isValid = type === 'date' ? isCalendarDate(text) && isInRange : text !== '';
  return (
    <PickerSheet title={title} onDismiss={onDismiss}>
      <input
        type={type}
        aria-label={`Pick a ${type}`}
        value={text}
        min={minimumDate}
        max={maximumDate}
        style={INPUT_STYLE}
        onChange={(event) => setText(event.target.value)}
      />
      <Button label="Done" isDisabled={!isValid} onPress={() => onSelect(text)} />
    </PickerSheet>
  );
}

export const fakeDateTimePickers: DateTimePickers = {
  DatePicker: (props) => <InputPicker type="date" {...props} />,
  TimePicker: (props) => <InputPicker type="time" {...props} />,
};
