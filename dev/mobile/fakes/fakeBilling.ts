import type { Billing } from '../../../apps/mobile/src/services/billing';
import type { FakeEnvironment } from './fakeEnvironment';

export function createFakeBilling(_environment: FakeEnvironment): Billing {
  return {};
}
