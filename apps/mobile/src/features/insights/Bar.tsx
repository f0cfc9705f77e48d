import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useColors } from '../../theme/useTheme';

/** Keeps a month without payments visible. */
const MIN_BAR_HEIGHT = 4;

interface BarProps {
  /** From 0 to 1. */
  fraction: number;
  maxHeight: number;
  isHighlighted: boolean;
}

export function Bar({ fraction, maxHeight, isHighlighted }: BarProps): ReactNode {
  const colors = useColors();
  const height = MIN_BAR_HEIGHT + fraction * (maxHeight - MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height) }), [height]);
  const backgroundColor = isHighlighted ? colors.primary : colors.primaryMuted;
  return (
    <View style={[styles.track, { height: maxHeight }]}>
      <Animated.View style={[styles.bar, { backgroundColor }, heightStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { justifyContent: 'flex-end' },
  bar: { borderRadius: 10 },
});
