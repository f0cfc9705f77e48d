import NetInfo from '@react-native-community/netinfo';
import { getLocales } from 'expo-localization';
import { Appearance, AppState } from 'react-native';
import { createConnectivitySignal, createForegroundSignal } from './deviceSignals';
import { expoLocalization } from './expoLocalization';
import { createExpoSystemUi } from './expoSystemUi';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    { languageCode: 'pa', regionCode: 'PK', currencyCode: 'PKR' },
    { languageCode: 'ur', regionCode: 'PK', currencyCode: 'PKR' },
  ]),
  getCalendars: () => [{ timeZone: 'Asia/Karachi' }],
}));

test.each([
  [false, false],
  [null, true],
])('reads NetInfo isConnected %s as %s', (isConnected, expected) => {
  const connectivity = createConnectivitySignal();

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });

  expect(connectivity.getValue()).toBe(expected);
});

test.each([
  ['inactive', true],
  ['background', false],
])('reads the app state %s as foreground %s', (appState, expected) => {
  const foreground = createForegroundSignal();

  jest.mocked(AppState.addEventListener).mock.lastCall[1](appState);

  expect(foreground.getValue()).toBe(expected);
});

test('reports the preferred languages, region, currency and time zone', () => {
  expect(expoLocalization.getDeviceSettings()).toEqual({
    languageCodes: ['pa', 'ur'],
    region: 'PK',
    currency: 'PKR',
    timeZone: 'Asia/Karachi',
  });
});

test.each([
  [{ regionCode: '419', languageRegionCode: '419' }, '419'],
  [{ regionCode: 'GLOBAL', languageRegionCode: 'IN' }, 'IN'],
  [{ regionCode: null, languageRegionCode: null }, null],
])('reads the region of the locale %j as %s', (locale, expected) => {
  jest.mocked(getLocales).mockReturnValueOnce([locale]);

  expect(expoLocalization.getDeviceSettings().region).toBe(expected);
});

test('returns the colour scheme to the system', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createExpoSystemUi().applyAppearance('system', '#FFFFFF');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
