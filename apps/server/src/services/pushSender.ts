import type { NotificationData } from '@iou/core';

export interface PushMessage {
  to: string;
  /** `null` for a silent message, which starts the app's background task and shows nothing. */
  alert: { title: string; body: string } | null;
  data: NotificationData;
}

export type PushFailure = { status: 'invalidToken' } | { status: 'failed'; errorCode: string };

/** Whether the push service accepted a message. */
export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure;

export interface PushSender {
  /** Returns one ticket per message, in order. Throws when the service is unavailable. */
  sendMessages: (messages: readonly PushMessage[]) => Promise<PushTicket[]>;
  /** The accepted messages that Apple or Google has refused so far, by receipt id. */
  getDeliveryFailures: (receiptIds: readonly string[]) => Promise<Map<string, PushFailure>>;
}
