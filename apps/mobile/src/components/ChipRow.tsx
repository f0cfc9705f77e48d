import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Wraps its chips onto further lines when they do not fit. */
export function ChipRow({
  isCentered = false,
  children,
}: {
  isCentered?: boolean;
  children: ReactNode;
}): ReactNode {
  return <View style={[styles.row, isCentered && styles.centered]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  centered: { justifyContent: 'center' },
});
