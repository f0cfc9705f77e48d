import type { TextBlock } from '@iou/core';

/** On-device text recognition for the Latin and Devanagari scripts. */
export interface TextRecognizer {
  /** Rejects when the image at `imageUri` cannot be decoded. */
  recognizeText(imageUri: string): Promise<TextBlock[]>;
}
