import { toast } from 'burnt';
import { Alert } from 'react-native';
import { burntToaster, nativeDialogs } from './nativeFeedback';

jest.mock('burnt', () => ({ toast: jest.fn() }));

const alert = jest.spyOn(Alert, 'alert');
const REQUEST = { title: 'Delete?', confirmLabel: 'Delete', cancelLabel: 'Cancel' };

test('shows an error with the error preset', () => {
  burntToaster.showError('Not saved');

  expect(toast).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Not saved', preset: 'error' }),
  );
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
