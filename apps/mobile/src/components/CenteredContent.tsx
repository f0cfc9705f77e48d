import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/metrics';

/** Fills the free space of a screen, and centers its children in it. */
export function CenteredContent(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View style={styles.container} {...props} />;
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
});
