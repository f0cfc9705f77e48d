import type { Notifications } from '../services/notifications';

export function createExpoNotifications(): Notifications {
  return {};
}
