import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '../theme/metrics';

/** The buttons under a list, clear of the home bar. */
export function ListFooter({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
