import type { ImageSharer } from '../../../apps/mobile/src/services/imageSharer';
import type { FakeEnvironment } from './fakeEnvironment';

export function createFakeImageSharer({ recordEffect }: FakeEnvironment): ImageSharer {
  return {
    shareView(_viewRef, title) {
      recordEffect('image', title);
      return Promise.resolve();
    },
  };
}
