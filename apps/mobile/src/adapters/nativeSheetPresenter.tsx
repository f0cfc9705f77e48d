import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { SheetFrameProps, SheetPresenter, SheetSize } from '../services/nativeViews';
import { RADII, SPACING } from '../theme/metrics';

const SCREEN_OPTIONS: Record<SheetSize, NativeStackNavigationOptions> = {
  full: { presentation: 'modal', animation: 'slide_from_bottom' },
  fitted: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetCornerRadius: RADII.sheet,
    sheetGrabberVisible: true,
  },
};

/** A full sheet is a page sheet on iOS, without a top inset, and covers the screen on Android. */
function SheetFrame({ size, children }: SheetFrameProps): ReactNode {
  if (size === 'fitted') return <View style={styles.frame}>{children}</View>;
  return (
    <SafeAreaView edges={['top']} style={[styles.frame, styles.full]}>
      {children}
    </SafeAreaView>
  );
}

export const nativeSheetPresenter: SheetPresenter = {
  getScreenOptions: (size) => SCREEN_OPTIONS[size],
  SheetFrame,
};

const styles = StyleSheet.create({ frame: { paddingTop: SPACING.sm }, full: { flex: 1 } });
