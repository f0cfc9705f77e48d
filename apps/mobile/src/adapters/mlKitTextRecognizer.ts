import type { TextRecognizer } from '../services/textRecognizer';

export function createMlKitTextRecognizer(): TextRecognizer {
  return {};
}
