import type { DigestTrigger, NotificationChannelId, NotificationData } from '@iou/core';
import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from './device';

/** The system prompt can still be shown while `undetermined`; `denied` needs the system settings. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface DigestNotification {
  id: string;
  title: string;
  body: string;
  data: NotificationData;
  trigger: DigestTrigger;
}

export interface Notifications {
  /** `null` until it has been read. */
  permission: StoreApi<NotificationPermission | null>;
  /** Reads `permission` again, because the user can change it in the system settings. */
  refreshPermission: () => Promise<void>;
  requestPermission: () => Promise<void>;
  /** Creates or renames the Android channels. */
  setChannelNames: (names: Record<NotificationChannelId, string>) => Promise<void>;
  /** The ids of the scheduled notifications that have not fired yet. */
  getPendingIds: () => Promise<string[]>;
  /** Replaces a pending notification with the same id. */
  scheduleDigest: (notification: DigestNotification) => Promise<void>;
  cancelDigest: (id: string) => Promise<void>;
  /** Removes all pending and delivered notifications. */
  clearAll: () => Promise<void>;
  /** Needs a network connection. */
  getPushToken: () => Promise<string>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => Unsubscribe;
  /** Runs `task` when a push arrives, with or without a screen. Call it as the bundle loads. */
  registerPushTask: (task: () => Promise<void>) => Promise<void>;
}
