import { getLocalTimestamp } from '@iou/core';
import { USER_ID } from '@iou/core/test';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoNotifications } from './expoNotifications';

jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [
    'not yet asked on iOS',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'undetermined',
  ],
  [
    'not yet asked on Android 13',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['switched off on Android 13', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads a permission that is %s', async (_name, response, expectedPermission) => {
  expo.getPermissionsAsync.mockResolvedValue(response);
  const notifications = createExpoNotifications();

  await notifications.refreshPermission();

  expect(notifications.permission.getState()).toBe(expectedPermission);
});

test('schedules a digest with the trigger type of the platform', async () => {
  const trigger = { date: '2027-06-11', time: '08:30' };

  await createExpoNotifications().scheduleDigest({
    id: 'id',
    title: '',
    body: '',
    data: {},
    trigger,
  });

  expect(expo.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual(
    Platform.select({
      ios: { type: 'calendar', year: 2027, month: 6, day: 11, hour: 8, minute: 30 },
      android: {
        type: 'date',
        date: getLocalTimestamp('2027-06-11', '08:30'),
        channelId: 'digests',
      },
    }),
  );
});

test.each([
  [{ itemId: USER_ID }, { itemId: USER_ID }],
  [{ itemId: 'not-an-id' }, {}],
  [undefined, {}],
])('reports the launching tap with the data %j', (data, expectedData) => {
  expo.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  createExpoNotifications().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[expectedData]]);
});
