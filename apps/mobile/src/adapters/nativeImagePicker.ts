import type { ImagePicker } from '../services/imagePicker';

export function createNativeImagePicker(): ImagePicker {
  return {};
}
