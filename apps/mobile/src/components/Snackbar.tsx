import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

interface SnackbarProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function Snackbar({ message, actionLabel, onAction }: SnackbarProps): ReactNode {
  const colors = useColors();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.snackbar, { bottom, backgroundColor: colors.text }]}
    >
      <Text variant="secondary" weight={500} color="background" style={styles.message}>
        {message}
      </Text>
      <Touchable onPress={onAction} style={styles.action}>
        <Text variant="label" weight={800} color="primaryMuted">
          {actionLabel}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    borderRadius: RADII.button,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
