import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/useServices';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import type { Option } from './OptionPicker';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const { haptics } = useServices();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.playEffect('selection');
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && { backgroundColor: colors.surface }]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADII.button,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.button - TRACK_PADDING,
  },
});
