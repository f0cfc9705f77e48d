import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { Image } from 'react-native';
import type { TextRecognizer } from '../services/textRecognizer';

export function createMlKitTextRecognizer(): TextRecognizer {
  return {
    async recognizeText(imageUri) {
      // Rejects for an undecodable image, which the iOS module would pass to ML Kit as nil.
      const { width: imageWidth } = await Image.getSize(imageUri);
      // The Devanagari model also reads Latin text.
      const result = await TextRecognition.recognize(imageUri, TextRecognitionScript.DEVANAGARI);
      return result.blocks.flatMap(({ lines, frame }) => {
        if (!frame) return [];
        return {
          lines: lines.map((line) => line.text),
          left: frame.left / imageWidth,
          right: (frame.left + frame.width) / imageWidth,
          top: frame.top / imageWidth,
          bottom: (frame.top + frame.height) / imageWidth,
        };
      });
    },
  };
}
