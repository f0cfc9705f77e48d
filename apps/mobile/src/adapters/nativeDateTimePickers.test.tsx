import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl, renderApp } from '../../test/renderApp';
import { nativeDateTimePickers } from './nativeDateTimePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function selectInNativePicker(date: Date) {
  if (Platform.OS === 'android') {
    act(() => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, date));
    return;
  }
  fireEvent(screen.UNSAFE_getByType('NativeDateTimePicker'), 'valueChange', {}, date);
  await pressControl('Done');
}

test('returns the local date that the native picker selects', async () => {
  await renderApp('/quick-add', {
    prepareApp: (app) => (app.services.dateTimePickers = nativeDateTimePickers),
  });
  await pressControl('Promised');

  await selectInNativePicker(new Date(2027, 1, 5, 23, 30));

  expect(screen.getByText('Fri, Feb 5')).toBeVisible();
});
