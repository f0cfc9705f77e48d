import type { ShareInbox } from '../../../apps/mobile/src/services/shareInbox';
import type { FakeEnvironment } from './fakeEnvironment';

export function createFakeShareInbox(_environment: FakeEnvironment): ShareInbox {
  return {};
}
