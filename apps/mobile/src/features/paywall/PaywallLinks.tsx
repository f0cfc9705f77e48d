import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { useOpenLegalPage } from '../../components/useOpenLegalPage';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

function TextButton({ label, ...props }: TouchableProps & { label: string }): ReactNode {
  return (
    <Touchable style={styles.button} {...props}>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface PaywallLinksProps {
  isRestoreDisabled: boolean;
  onRestore: () => unknown;
}

export function PaywallLinks({ isRestoreDisabled, onRestore }: PaywallLinksProps): ReactNode {
  const { t } = useLingui();
  const openLegalPage = useOpenLegalPage();
  return (
    <View style={styles.links}>
      <TextButton label={t`Restore`} disabled={isRestoreDisabled} onPress={onRestore} />
      <TextButton role="link" label={t`Terms`} onPress={() => openLegalPage('terms')} />
      <TextButton role="link" label={t`Privacy`} onPress={() => openLegalPage('privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
  },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
