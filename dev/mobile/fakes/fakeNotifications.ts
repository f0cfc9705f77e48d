import type { Notifications } from '../../../apps/mobile/src/services/notifications';
import type { FakeEnvironment } from './fakeEnvironment';

export function createFakeNotifications(_environment: FakeEnvironment): Notifications {
  return {};
}
