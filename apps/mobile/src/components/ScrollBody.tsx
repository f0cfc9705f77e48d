import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type RefreshControlProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';

export interface ScrollBodyProps {
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

/** Scrolls its children, with screen margins and gaps, and keeps the focused input visible. */
export function ScrollBody({ footer, refreshControl, children }: ScrollBodyProps): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xl}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, !footer && { paddingBottom: bottom + SPACING.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={{ paddingBottom: bottom, backgroundColor: colors.background }}
        >
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
