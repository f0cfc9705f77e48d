import type { TextBlock } from '@iou/core';
import type { TextRecognizer } from '../../../apps/mobile/src/services/textRecognizer';
import { buildChatScreenshot } from '../../../packages/core/test/chatScreenshot';

export const RECOGNITION_DURATION_MS = 800;

export const SAMPLE_IMAGE_URIS = {
  chat: 'file:///samples/chat.png',
  arabicChat: 'file:///samples/arabic-chat.png',
  landscape: 'file:///samples/landscape.jpg',
  corrupt: 'file:///samples/corrupt.png',
};

const CHAT_BLOCKS = buildChatScreenshot(
  ['← Sam Rivera', 'online'],
  [
    ['center', 'Today'],
    ['left', 'That show was so good 9:12 AM'],
    ['right', 'Right? Best one yet 9:14 AM ✓✓'],
    ['left', "I'll send you the $60 for the", 'tickets on Friday 9:15 AM'],
    ['right', 'No rush 9:16 AM ✓✓'],
    ['left', 'Also I still have your charger 9:20 AM'],
    ['left', 'Message'],
  ],
);

const BLOCKS_BY_URI: Record<string, TextBlock[]> = {
  // Only the timestamps of Arabic messages are recognized.
  [SAMPLE_IMAGE_URIS.arabicChat]: buildChatScreenshot(
    ['←'],
    [
      ['right', '9:12'],
      ['left', '9:14'],
    ],
  ),
  [SAMPLE_IMAGE_URIS.landscape]: [],
};

/** Reads every image other than the samples as the sample chat. */
export function createFakeTextRecognizer(): TextRecognizer {
  return {
    async recognizeText(imageUri) {
      await new Promise((resolve) => setTimeout(resolve, RECOGNITION_DURATION_MS));
      if (imageUri === SAMPLE_IMAGE_URIS.corrupt) throw new Error(`Cannot decode ${imageUri}`);
      return BLOCKS_BY_URI[imageUri] ?? CHAT_BLOCKS;
    },
  };
}
