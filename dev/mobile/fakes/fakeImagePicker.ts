import type { ImagePicker } from '../../../apps/mobile/src/services/imagePicker';
import type { FakeEnvironment } from './fakeEnvironment';
import { SAMPLE_PHOTO_URI } from './samplePhoto';

export function createFakeImagePicker(_environment: FakeEnvironment): ImagePicker {
  return { pickImage: () => Promise.resolve({ status: 'picked', uri: SAMPLE_PHOTO_URI }) };
}
