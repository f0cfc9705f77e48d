import { useStore } from 'zustand';
import type { NotificationPermission } from '../services/notifications';
import { useServices } from '../services/useServices';

export function useNotificationPermission(): {
  /** `null` until it has been read. */
  permission: NotificationPermission | null;
  /** Shows the system prompt while that is possible, and the system settings otherwise. */
  changePermission: () => Promise<void>;
} {
  const { notifications, urlOpener } = useServices();
  const permission = useStore(notifications.permission);
  const changePermission =
    permission === 'undetermined' ? notifications.requestPermission : urlOpener.openAppSettings;
  return { permission, changePermission };
}
