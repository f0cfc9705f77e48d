import type { DocumentPicker } from '../../../apps/mobile/src/services/documentPicker';
import type { FakeEnvironment } from './fakeEnvironment';

export function createFakeDocumentPicker(_environment: FakeEnvironment): DocumentPicker {
  return {};
}
