import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../theme/useTheme';
import { CenteredContent } from './CenteredContent';
import { Text } from './Text';

export function LoadingState({ message }: { message: string }): ReactNode {
  return (
    <CenteredContent aria-live="polite">
      <ActivityIndicator aria-hidden size="large" color={useColors().primary} />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </CenteredContent>
  );
}
