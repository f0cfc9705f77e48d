import type { ImageSharer } from '../../../apps/mobile/src/services/imageSharer';
import type { FakeEnvironment } from './fakeEnvironment';

export function createFakeImageSharer(_environment: FakeEnvironment): ImageSharer {
  return {};
}
