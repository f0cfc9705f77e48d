import { toast } from 'burnt';
import { AccessibilityInfo, Alert, NativeModules, Platform, ToastAndroid } from 'react-native';
import { nativeDialogs, nativeToaster } from './nativeFeedback';

jest.mock('burnt', () => ({ toast: jest.fn() }));

NativeModules.ToastAndroid = { getConstants: () => ({ LONG: 1 }) };

const alert = jest.spyOn(Alert, 'alert');
const REQUEST = { title: 'Delete?', confirmLabel: 'Delete', cancelLabel: 'Cancel' };

afterEach(() => jest.clearAllMocks());

test('shows a confirmation as a toast', () => {
  nativeToaster.showSuccess('Saved');

  expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: 'Saved', preset: 'done' }));
});

test('announces a confirmation where the screen reader ignores toasts', () => {
  nativeToaster.showSuccess('Saved');

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
    Platform.select({ ios: [['Saved']], android: [] }),
  );
});

test('shows an error in a view that wraps its text', () => {
  const message = 'Not saved. Check your connection and try again.';
  const showAndroidToast = jest.spyOn(ToastAndroid, 'show').mockImplementation();

  nativeToaster.showError(message);

  expect(Platform.select({ ios: alert, android: showAndroidToast }).mock.lastCall[0]).toBe(message);
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves the alert button %s to %s', async (label, expected) => {
  const confirmation = nativeDialogs.requestConfirmation(REQUEST);

  alert.mock.lastCall[2].find(({ text }) => text === label).onPress();

  expect(await confirmation).toBe(expected);
});

test('treats a dismissed alert as a refusal', async () => {
  const confirmation = nativeDialogs.requestConfirmation(REQUEST);

  alert.mock.lastCall[3].onDismiss();

  expect(await confirmation).toBe(false);
});
