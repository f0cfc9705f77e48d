import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import type { Tint } from '../theme/colors';
import { Chip } from './Chip';
import { OptionPicker, type OptionPickerProps } from './OptionPicker';
import { Row } from './Row';

/** A row that shows the selected option and opens the picker. */
export function SelectRow<Value>({
  icon,
  ...pickerProps
}: OptionPickerProps<Value> & { icon?: LucideIcon }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = pickerProps;
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  return (
    <>
      <Row icon={icon} label={title} value={selectedLabel} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionPicker {...pickerProps} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

/** A chip that shows the selected option and opens the picker. */
export function SelectChip<Value>({
  tint,
  ...pickerProps
}: OptionPickerProps<Value> & { tint?: Tint }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = pickerProps;
  const { label = title, icon } = options.find((option) => option.value === value) ?? {};
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        icon={icon}
        tint={tint}
        opensPicker
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionPicker {...pickerProps} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
