import type { NotificationChannelId } from '@iou/core';
import {
  Expo,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import * as v from 'valibot';
import { requiredTextSchema, type Configuration } from '../configuration';
import type { PushFailure, PushMessage, PushSender, PushTicket } from '../services/pushSender';

const CHANNEL_ID: NotificationChannelId = 'linkResponses';

export const pushSenderVariables = {
  /** Required when the Expo project has enhanced push security enabled. */
  EXPO_ACCESS_TOKEN: v.optional(requiredTextSchema),
};

function toExpoMessage({ to, alert, data }: PushMessage): ExpoPushMessage {
  // APNs requires the normal priority for a background notification.
  if (!alert) return { to, data, priority: 'normal', _contentAvailable: true };
  return { to, data, ...alert, priority: 'high', sound: 'default', channelId: CHANNEL_ID };
}

/** Omits Expo's `message`, which contains the push token. */
function toFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  if (details?.error === 'DeviceNotRegistered') return { status: 'invalidToken' };
  return { status: 'failed', errorCode: details?.error ?? 'Unknown' };
}

function toTicket(ticket: ExpoPushTicket): PushTicket {
  return ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : toFailure(ticket);
}

export function createExpoPushSender(
  configuration: Configuration<typeof pushSenderVariables>,
): PushSender {
  const expo = new Expo({ accessToken: configuration.EXPO_ACCESS_TOKEN });
  return {
    async sendMessages(messages) {
      const tickets: ExpoPushTicket[] = [];
      for (const chunk of expo.chunkPushNotifications(messages.map(toExpoMessage))) {
        tickets.push(...(await expo.sendPushNotificationsAsync(chunk)));
      }
      return tickets.map(toTicket);
    },
    async getDeliveryFailures(receiptIds) {
      const failures = new Map<string, PushFailure>();
      for (const chunk of expo.chunkPushNotificationReceiptIds([...receiptIds])) {
        const receipts = await expo.getPushNotificationReceiptsAsync(chunk);
        for (const [receiptId, receipt] of Object.entries(receipts)) {
          if (receipt.status === 'error') failures.set(receiptId, toFailure(receipt));
        }
      }
      return failures;
    },
  };
}
