import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="caption" weight={700} color="textSecondary" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
