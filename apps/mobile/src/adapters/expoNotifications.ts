import {
  getDateParts,
  getLocalTimestamp,
  NOTIFICATION_CHANNEL_IDS,
  notificationDataSchema,
  type DigestTrigger,
  type NotificationChannelId,
} from '@iou/core';
import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { NotificationPermission, Notifications } from '../services/notifications';

const { AndroidImportance, BackgroundNotificationTaskResult, SchedulableTriggerInputTypes } =
  ExpoNotifications;

const DIGEST_CHANNEL_ID: NotificationChannelId = 'digests';
const PUSH_TASK_NAME = 'handlePush';

/** Android 13 reports `denied` before the first request, so `canAskAgain` decides. */
function toPermission(
  response: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === ExpoNotifications.PermissionStatus.GRANTED) return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

function toExpoTrigger(trigger: DigestTrigger): ExpoNotifications.NotificationTriggerInput {
  if (trigger === 'immediate') {
    return Platform.OS === 'android' ? { channelId: DIGEST_CHANNEL_ID } : null;
  }
  const { date, time } = trigger;
  if (Platform.OS === 'android') {
    const timestamp = getLocalTimestamp(date, time);
    return {
      type: SchedulableTriggerInputTypes.DATE,
      date: timestamp,
      channelId: DIGEST_CHANNEL_ID,
    };
  }
  // A calendar trigger without a time zone follows the device as it travels. Android has none.
  const [hour, minute] = time.split(':').map(Number);
  return { type: SchedulableTriggerInputTypes.CALENDAR, ...getDateParts(date), hour, minute };
}

const subscribeToTaps: Notifications['subscribeToTaps'] = (listener) => {
  function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
    ExpoNotifications.clearLastNotificationResponse();
    listener(v.parse(v.fallback(notificationDataSchema, {}), notification.request.content.data));
  }
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
};

export function createExpoNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification({ request }) {
      const isVisible = Boolean(request.content.title);
      return Promise.resolve({
        shouldShowBanner: isVisible,
        shouldShowList: isVisible,
        shouldPlaySound: isVisible,
        shouldSetBadge: false,
      });
    },
  });

  const permission = createStore<NotificationPermission | null>(() => null);
  return {
    permission,
    async refreshPermission() {
      permission.setState(toPermission(await ExpoNotifications.getPermissionsAsync()));
    },
    async requestPermission() {
      permission.setState(toPermission(await ExpoNotifications.requestPermissionsAsync()));
    },
    async setChannelNames(names) {
      if (Platform.OS !== 'android') return;
      for (const id of NOTIFICATION_CHANNEL_IDS) {
        const channel = { name: names[id], importance: AndroidImportance.HIGH };
        await ExpoNotifications.setNotificationChannelAsync(id, channel);
      }
    },
    async getPendingIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async scheduleDigest({ id, trigger, ...content }) {
      // An immediate notification does not replace a pending one on Android.
      if (trigger === 'immediate') await ExpoNotifications.cancelScheduledNotificationAsync(id);
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { ...content, sound: true },
        trigger: toExpoTrigger(trigger),
      });
    },
    cancelDigest: ExpoNotifications.cancelScheduledNotificationAsync,
    async clearAll() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
    getPushToken: async () => (await ExpoNotifications.getExpoPushTokenAsync()).data,
    subscribeToTaps,
    async registerPushTask(task) {
      defineTask(PUSH_TASK_NAME, async () => {
        await task();
        return BackgroundNotificationTaskResult.NewData;
      });
      await ExpoNotifications.registerTaskAsync(PUSH_TASK_NAME);
    },
  };
}
