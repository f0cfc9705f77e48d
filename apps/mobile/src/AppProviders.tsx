import type { Locale } from '@iou/core';
import { I18nProvider } from '@lingui/react';
import { useFonts } from 'expo-font';
import { useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { createLanguage, LanguageProvider } from './i18n/language';
import type { Services } from './services/services';
import { ServicesProvider, useServices } from './services/useServices';
import { getDeviceRegion, getProfileDefaults } from './session/profileDefaults';
import type { Session } from './session/session';
import { SessionProvider, useSession } from './state/contexts';
import { PreferencesProvider, usePreferences } from './state/preferences';
import { COLORS } from './theme/colors';
import { FONT_FILES } from './theme/fonts';
import { ColorSchemeProvider } from './theme/useTheme';

export interface AppDependencies {
  services: Services;
  session: Session;
  /** Rendered above the app, with its theme and language. */
  overlay?: ReactNode;
}

const subscribeToNothing = () => () => undefined;

/** The profile's language, or the device's while nobody is signed in. */
function useLocale(): Locale {
  const { localization } = useServices();
  const localState = useStore(useSession().state, ({ account }) => account?.store.state);
  const profileLocale = useSyncExternalStore(
    localState?.subscribe ?? subscribeToNothing,
    () => localState?.getState().dataset.profile?.locale,
  );
  return profileLocale ?? getProfileDefaults(localization).locale;
}

function CurrentLanguage({ children }: { children: ReactNode }): ReactNode {
  const { localization, layoutDirection } = useServices();
  const locale = useLocale();
  const language = useMemo(
    () => createLanguage(locale, getDeviceRegion(localization)),
    [locale, localization],
  );
  return (
    <LanguageProvider value={language}>
      <I18nProvider i18n={language.i18n}>
        <layoutDirection.DirectionView direction={language.direction} isFullSize>
          {children}
        </layoutDirection.DirectionView>
      </I18nProvider>
    </LanguageProvider>
  );
}

function CurrentColorScheme({ children }: { children: ReactNode }): ReactNode {
  const { systemUi } = useServices();
  const { appearance } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  useEffect(() => {
    systemUi.applyAppearance(appearance, COLORS[colorScheme].background);
  }, [systemUi, appearance, colorScheme]);
  return <ColorSchemeProvider value={colorScheme}>{children}</ColorSchemeProvider>;
}

/** Renders nothing, under the splash screen, until the fonts and the stored account are loaded. */
export function AppProviders({
  services,
  session,
  overlay,
  children,
}: AppDependencies & { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isSessionLoading = useStore(session.state, ({ status }) => status === 'loading');
  const isReady = (areFontsLoaded || fontError !== null) && !isSessionLoading;

  useEffect(() => void session.restoreAccount(), [session]);
  useEffect(() => {
    if (isReady) services.systemUi.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <ServicesProvider value={services}>
      <SessionProvider value={session}>
        <PreferencesProvider>
          <GestureHandlerRootView style={styles.root}>
            <KeyboardProvider>
              <CurrentColorScheme>
                <CurrentLanguage>
                  {children}
                  {overlay}
                </CurrentLanguage>
              </CurrentColorScheme>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </PreferencesProvider>
      </SessionProvider>
    </ServicesProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
