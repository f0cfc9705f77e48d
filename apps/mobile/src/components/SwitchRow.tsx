import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { COLORS } from '../theme/colors';
import { useHasLargeText } from '../theme/useHasLargeText';
import { useColors } from '../theme/useTheme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'description' | 'icon' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, leading, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  return (
    <Row
      {...rowProps}
      leading={hasLargeText ? undefined : leading}
      trailing={
        <Switch
          // Unlike `View`, the native `Switch` ignores `aria-label`.
          accessibilityLabel={rowProps.label}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.border }}
          thumbColor={COLORS.light.surface}
        />
      }
    />
  );
}
