import { getLocalTimestamp, type NotificationData } from '@iou/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  DigestNotification,
  NotificationPermission,
  Notifications,
} from '../../../apps/mobile/src/services/notifications';
import type { FakeEnvironment } from './fakeEnvironment';

const PERMISSION_KEY = 'development/notification-permission';

interface FakeNotificationState {
  pending: DigestNotification[];
  delivered: DigestNotification[];
  channelNames: string[];
  /** What the user chooses in the system prompt. */
  promptAnswer: NotificationPermission;
}

export interface FakeNotifications extends Notifications {
  state: StoreApi<FakeNotificationState>;
  /** Fires the pending notifications whose time has come on the simulated clock. */
  deliverDueNotifications: () => void;
  /** A tap without a subscriber waits for one, like the tap that launches the app. */
  tapNotification: (data: NotificationData) => void;
  receivePush: () => Promise<void>;
}

/** The permission survives a reload of the preview, as it survives a restart of the app. */
function createStoredPermission({
  storage,
  reportError,
}: FakeEnvironment): Notifications['permission'] {
  const permission = createStore<NotificationPermission | null>(() => 'undetermined');
  storage.readValues([PERMISSION_KEY]).then(([entry]) => {
    if (entry?.[1]) permission.setState(entry[1] as NotificationPermission);
  }, reportError);
  permission.subscribe((value) => {
    storage.writeValues([[PERMISSION_KEY, value ?? '']]).catch(reportError);
  });
  return permission;
}

export function createFakeNotifications(environment: FakeEnvironment): FakeNotifications {
  const { clock, idGenerator } = environment;
  const permission = createStoredPermission(environment);
  const state = createStore<FakeNotificationState>(() => ({
    pending: [],
    delivered: [],
    channelNames: [],
    promptAnswer: 'granted',
  }));
  let tapListener: ((data: NotificationData) => void) | null = null;
  let launchTap: NotificationData | null = null;
  let pushTask = (): Promise<void> => Promise.resolve();

  function isDue({ trigger }: DigestNotification): boolean {
    return (
      trigger === 'immediate' || getLocalTimestamp(trigger.date, trigger.time) <= clock.getTime()
    );
  }

  function deliverDueNotifications(): void {
    const { pending, delivered } = state.getState();
    if (!pending.some(isDue)) return;
    state.setState({
      pending: pending.filter((notification) => !isDue(notification)),
      delivered: [...delivered, ...pending.filter(isDue)],
    });
  }

  function updateState(changes: Partial<FakeNotificationState>): Promise<void> {
    state.setState(changes);
    deliverDueNotifications();
    return Promise.resolve();
  }

  function getOtherPending(id: string): DigestNotification[] {
    return state.getState().pending.filter((notification) => notification.id !== id);
  }

  return {
    state,
    permission,
    deliverDueNotifications,
    refreshPermission: () => Promise.resolve(),
    requestPermission() {
      permission.setState(state.getState().promptAnswer);
      return Promise.resolve();
    },
    setChannelNames: (names) => updateState({ channelNames: Object.values(names) }),
    getPendingIds() {
      deliverDueNotifications();
      return Promise.resolve(state.getState().pending.map(({ id }) => id));
    },
    scheduleDigest: (digest) => updateState({ pending: [...getOtherPending(digest.id), digest] }),
    cancelDigest: (id) => updateState({ pending: getOtherPending(id) }),
    clearAll: () => updateState({ pending: [], delivered: [] }),
    getPushToken: () => Promise.resolve(`ExponentPushToken[${idGenerator.createId()}]`),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTap) listener(launchTap);
      launchTap = null;
      return () => {
        tapListener = null;
      };
    },
    tapNotification(data) {
      if (tapListener) tapListener(data);
      else launchTap = data;
    },
    registerPushTask(task) {
      pushTask = task;
      return Promise.resolve();
    },
    receivePush: () => pushTask(),
  };
}
