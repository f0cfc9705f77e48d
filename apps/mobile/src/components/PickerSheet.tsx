import { useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../i18n/language';
import { useServices } from '../services/useServices';
import { RADII, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { CloseHeader } from './Header';

interface PickerSheetProps {
  title: string;
  onDismiss: () => void;
  /** Fills the screen and leaves scrolling to `children`, for a long list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A sheet that returns a value to the screen that mounts it. It is open while mounted. */
export function PickerSheet({
  title,
  onDismiss,
  isFullHeight = false,
  children,
}: PickerSheetProps): ReactNode {
  const colors = useColors();
  const { layoutDirection } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const contentStyle = [styles.content, { paddingBottom: bottom + SPACING.lg }];

  // A modal would otherwise cover the screen that a link or a notification opens.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onDismiss), [navigation, onDismiss]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <layoutDirection.DirectionView direction={useLanguage().direction} isFullSize>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.fill, { backgroundColor: colors.scrim }]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onDismiss}
            style={[!isFullHeight && styles.fill, { minHeight: top + SPACING.xxl }]}
          />
          <View
            style={[
              styles.panel,
              isFullHeight && styles.fill,
              { backgroundColor: colors.background },
            ]}
          >
            <CloseHeader title={title} onClose={onDismiss} />
            {isFullHeight ? (
              <View style={[contentStyle, styles.fill]}>{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
                {children}
              </ScrollView>
            )}
          </View>
        </KeyboardAvoidingView>
      </layoutDirection.DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    paddingTop: SPACING.sm,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
