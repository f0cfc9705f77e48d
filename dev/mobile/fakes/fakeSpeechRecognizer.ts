import type { SpeechRecognizer } from '../../../apps/mobile/src/services/speechRecognizer';
import type { FakeEnvironment } from './fakeEnvironment';

export function createFakeSpeechRecognizer(_environment: FakeEnvironment): SpeechRecognizer {
  return {};
}
