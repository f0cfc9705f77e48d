import type { LauncherShortcuts } from '../../../apps/mobile/src/services/launcherShortcuts';
import type { FakeEnvironment } from './fakeEnvironment';

export function createFakeLauncherShortcuts(_environment: FakeEnvironment): LauncherShortcuts {
  return {};
}
