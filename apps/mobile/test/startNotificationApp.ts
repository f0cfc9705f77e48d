import { getLocalTimestamp } from '@iou/core';
import { TODAY } from '@iou/core/test';
import { REBUILD_DELAY_MS } from '../src/features/notifications/digestScheduler';
import { startNotifications } from '../src/features/notifications/startNotifications';
import type { NotificationPermission } from '../src/services/notifications';
import type { BuildMutations } from '../src/store/localStore';
import { createTestApp, type TestAppOptions } from './createTestApp';

export const waitForRebuild = () => jest.advanceTimersByTimeAsync(REBUILD_DELAY_MS);

/** The app without screens, at 07:00 on `TODAY`, an hour before the digest time. */
export async function startNotificationApp(
  options: TestAppOptions & { permission?: NotificationPermission } = {},
) {
  jest.useFakeTimers();
  const app = await createTestApp({ now: getLocalTimestamp(TODAY, '07:00'), ...options });
  const { notifications } = app.services;
  notifications.permission.setState(options.permission ?? 'granted');
  startNotifications(app.services, app.session);
  await waitForRebuild();

  async function commitAction(buildMutations: BuildMutations) {
    await app.getAccount().store.commitAction(buildMutations);
    await waitForRebuild();
  }

  return {
    ...app,
    notifications,
    commitAction,
    getPending: () => notifications.state.getState().pending,
    getDelivered: () => notifications.state.getState().delivered,
    /** Moves the clock without running the app, as if it were closed. */
    setTime(date: string, time: string) {
      app.clock.now = getLocalTimestamp(date, time);
      notifications.deliverDueNotifications();
    },
    setDigestTime: (digestTime: string) =>
      commitAction(({ now }) => [
        { type: 'updateProfile', fields: { digestTime }, updatedAt: now },
      ]),
  };
}
