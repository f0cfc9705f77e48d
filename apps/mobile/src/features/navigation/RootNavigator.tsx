import {
  DarkTheme,
  DefaultTheme,
  LocaleProvider,
  Stack,
  ThemeProvider,
  type Theme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useLanguage } from '../../i18n/language';
import { useSession } from '../../state/contexts';
import { COLORS, type ColorScheme } from '../../theme/colors';
import { useAppColorScheme } from '../../theme/useTheme';

function buildNavigationTheme(baseTheme: Theme, colorScheme: ColorScheme): Theme {
  const { background, primary, text, border } = COLORS[colorScheme];
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card: background, primary, text, border },
  };
}

const NAVIGATION_THEMES = {
  light: buildNavigationTheme(DefaultTheme, 'light'),
  dark: buildNavigationTheme(DarkTheme, 'dark'),
};

export function RootNavigator(): ReactNode {
  const colorScheme = useAppColorScheme();
  const { direction } = useLanguage();
  const isSignedIn = useStore(useSession().state, ({ status }) => status === 'signedIn');
  return (
    <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
      <LocaleProvider direction={direction}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
      </LocaleProvider>
    </ThemeProvider>
  );
}
