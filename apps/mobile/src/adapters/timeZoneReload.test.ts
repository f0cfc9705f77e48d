import { reloadAppAsync } from 'expo';
import { router } from 'expo-router';
import { createDeviceSignal } from '../services/createDeviceSignal';
import { reloadOnTimeZoneChange } from './timeZoneReload';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn().mockResolvedValue(undefined) }));
jest.mock('expo-router', () => ({ router: { canGoBack: jest.fn() } }));

function returnToForeground({ timeZone, canGoBack = false }) {
  const settings = { timeZone: 'Europe/London' };
  const foreground = createDeviceSignal(false);
  const localization = { getDeviceSettings: () => settings };
  reloadOnTimeZoneChange({ foreground, localization, reportError: jest.fn() });

  settings.timeZone = timeZone;
  jest.mocked(router.canGoBack).mockReturnValue(canGoBack);
  foreground.setValue(true);
}

beforeEach(() => jest.clearAllMocks());

test('reloads on a return to the foreground in another time zone', () => {
  returnToForeground({ timeZone: 'Asia/Karachi' });

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('does not reload in the same time zone', () => {
  returnToForeground({ timeZone: 'Europe/London' });

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('does not reload while a screen that may hold unsaved text is open', () => {
  returnToForeground({ timeZone: 'Asia/Karachi', canGoBack: true });

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
