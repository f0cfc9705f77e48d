import type { ImagePicker } from '../../../apps/mobile/src/services/imagePicker';
import type { FakeEnvironment } from './fakeEnvironment';

export function createFakeImagePicker(_environment: FakeEnvironment): ImagePicker {
  return {};
}
