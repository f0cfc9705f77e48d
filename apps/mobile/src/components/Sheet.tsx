import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../i18n/language';
import { useServices } from '../services/useServices';
import { SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { goBack } from './goBack';
import { CloseHeader, type HeaderProps } from './Header';

/** The sheet's own padding, and the strip of the previous screen that stays visible. */
const MENU_TOP_MARGIN = 62;

interface SheetProps extends HeaderProps {
  children: ReactNode;
}

/** The root of a route in `(sheets)`: a header, then a `ScrollBody` or a list. */
export function Sheet({ children, ...headerProps }: SheetProps): ReactNode {
  const { sheetPresenter, layoutDirection } = useServices();
  return (
    <sheetPresenter.SheetFrame size="full">
      <layoutDirection.DirectionView direction={useLanguage().direction} isFullSize>
        <CloseHeader {...headerProps} onClose={goBack} />
        {children}
      </layoutDirection.DirectionView>
    </sheetPresenter.SheetFrame>
  );
}

/** The root of a route in `(menus)`: a few choices without a text input, as tall as they need. */
export function MenuSheet({ children, ...headerProps }: SheetProps): ReactNode {
  const { sheetPresenter, layoutDirection } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <sheetPresenter.SheetFrame size="fitted">
      <layoutDirection.DirectionView direction={useLanguage().direction}>
        {/* Kept as a native view, because a form sheet stretches a scroll view that is its direct child. */}
        <View collapsable={false} style={{ maxHeight: height - top - MENU_TOP_MARGIN }}>
          <CloseHeader {...headerProps} onClose={goBack} />
          <ScrollView
            nestedScrollEnabled
            alwaysBounceVertical={false}
            style={styles.menu}
            contentContainerStyle={[styles.menuContent, { paddingBottom: bottom + SPACING.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </layoutDirection.DirectionView>
    </sheetPresenter.SheetFrame>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 0 },
  menuContent: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
