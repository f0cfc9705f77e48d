import type { ImageSharer } from '../services/imageSharer';

export function createViewShotImageSharer(): ImageSharer {
  return {};
}
