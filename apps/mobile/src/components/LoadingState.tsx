import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { Text } from './Text';

export function LoadingState({ message }: { message: string }): ReactNode {
  return (
    <View aria-live="polite" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={useColors().primary} />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
