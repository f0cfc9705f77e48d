import type { TextRecognizer } from '../../../apps/mobile/src/services/textRecognizer';
import type { FakeEnvironment } from './fakeEnvironment';

export function createFakeTextRecognizer(_environment: FakeEnvironment): TextRecognizer {
  return {};
}
