import { setItemAsync } from 'expo-secure-store';
import { asyncStorage } from './asyncStorage';
import { expoSecureStorage } from './expoSecureStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 7,
  setItemAsync: jest.fn(),
}));

test('reads a written value, and null for a removed one', async () => {
  await asyncStorage.writeValues([
    ['kept', '1'],
    ['removed', '2'],
  ]);
  await asyncStorage.removeValues(['removed']);

  expect(await asyncStorage.readValues(['kept', 'removed'])).toEqual([
    ['kept', '1'],
    ['removed', null],
  ]);
});

test('stores a secret so that a background task can read it on this device only', async () => {
  await expoSecureStorage.writeValue('key', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'secret', { keychainAccessible: 7 });
});
