import { AppRegistry } from 'react-native';
import { createNativeServices } from './createNativeServices';

// These libraries need a native module that jest-expo does not provide. The others load as they are.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn() },
}));
jest.mock('burnt', () => ({}));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  getPermissionsAsync: async () => ({ status: 'granted' }),
  registerTaskAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline: jest.fn() }) }));
// Only Metro provides the `require.context` of this component.
jest.mock('../AppRoot', () => ({ AppRoot: () => null }));

jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

const VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://api.test/',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios',
};

beforeEach(() => Object.assign(process.env, VARIABLES));

test('removes the trailing slash of the server address', () => {
  expect(createNativeServices().network.apiUrl).toBe('https://api.test');
});

test.each(Object.keys(VARIABLES))('names the missing variable %s', (name) => {
  process.env[name] = '';

  expect(createNativeServices).toThrow(`${name} is not set`);
});

test('the entry point registers the root component without an error', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const logError = jest.spyOn(console, 'error');

  jest.requireActual('../../index');
  await new Promise(setImmediate);

  expect(registerComponent).toHaveBeenCalledWith('main', expect.any(Function));
  expect(logError).not.toHaveBeenCalled();
});
