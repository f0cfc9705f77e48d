import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** For screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'primary' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', borderRadius: RADII.pill },
});
