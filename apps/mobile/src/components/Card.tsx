import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';

export function Card({
  background = 'surface',
  style,
  ...props
}: ViewProps & { background?: ColorName }): ReactNode {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors[background] }, style]} {...props} />;
}

const styles = StyleSheet.create({ card: { borderRadius: RADII.card, padding: SPACING.lg } });
