import type { ContactPicker } from '../../../apps/mobile/src/services/contactPicker';
import type { FakeEnvironment } from './fakeEnvironment';

export function createFakeContactPicker(_environment: FakeEnvironment): ContactPicker {
  return {};
}
