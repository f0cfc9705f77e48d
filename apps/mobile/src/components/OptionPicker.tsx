import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useServices } from '../services/useServices';
import { Icon } from './Icon';
import { PickerSheet } from './PickerSheet';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

interface OptionRowProps<Value> {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

export function OptionRow<Value>({
  option,
  isSelected,
  onSelect,
}: OptionRowProps<Value>): ReactNode {
  const { haptics } = useServices();
  const { value, ...rowProps } = option;
  return (
    <Row
      {...rowProps}
      isSelected={isSelected}
      trailing={isSelected ? <Icon icon={Check} color="primary" /> : null}
      onPress={() => {
        haptics.playEffect('selection');
        onSelect(value);
      }}
    />
  );
}

export interface OptionPickerProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Calls `onDismiss` after a selection too. `children` follow the options. */
export function OptionPicker<Value>({
  title,
  options,
  value,
  onChange,
  onDismiss,
  children,
}: OptionPickerProps<Value> & { onDismiss: () => void; children?: ReactNode }): ReactNode {
  function selectValue(selectedValue: Value): void {
    onDismiss();
    onChange(selectedValue);
  }
  return (
    <PickerSheet title={title} onDismiss={onDismiss}>
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onSelect={selectValue}
          />
        ))}
      </RowGroup>
      {children}
    </PickerSheet>
  );
}
