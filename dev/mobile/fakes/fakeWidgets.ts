import type { Widgets } from '../../../apps/mobile/src/services/widgets';
import type { FakeEnvironment } from './fakeEnvironment';

export function createFakeWidgets(_environment: FakeEnvironment): Widgets {
  return {};
}
