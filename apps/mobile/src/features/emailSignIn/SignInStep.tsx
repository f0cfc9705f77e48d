import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody, type ScrollBodyProps } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

interface SignInStepProps extends ScrollBodyProps {
  title: string;
  message: string;
}

export function SignInStep({ title, message, footer, children }: SignInStepProps): ReactNode {
  return (
    <Screen>
      <BackHeader />
      <ScrollBody footer={footer}>
        <View style={styles.introduction}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
