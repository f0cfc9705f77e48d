import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { goBack } from '../../../apps/mobile/src/components/goBack';
import type {
  SheetFrameProps,
  SheetPresenter,
} from '../../../apps/mobile/src/services/nativeViews';
import { RADII } from '../../../apps/mobile/src/theme/metrics';
import { useColors } from '../../../apps/mobile/src/theme/useTheme';

/** Draws what iOS draws around a sheet. */
function SheetFrame({ size, children }: SheetFrameProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.fill, { backgroundColor: colors.scrim }]}>
      <Pressable
        tabIndex={-1}
        onPress={goBack}
        style={[styles.backdrop, size === 'fitted' && styles.fill]}
      />
      <View
        style={[
          styles.sheet,
          size === 'full' && styles.fill,
          { backgroundColor: colors.background },
        ]}
      >
        <View style={[styles.grabber, { backgroundColor: colors.border }]} />
        {children}
      </View>
    </View>
  );
}

export const browserSheetPresenter: SheetPresenter = {
  getScreenOptions: () => ({ presentation: 'transparentModal' }),
  SheetFrame,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { minHeight: 32 },
  sheet: { borderTopStartRadius: RADII.sheet, borderTopEndRadius: RADII.sheet },
  grabber: { width: 38, height: 5, marginTop: 8, alignSelf: 'center', borderRadius: RADII.pill },
});
