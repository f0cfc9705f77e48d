import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { ImageSharer } from '../services/imageSharer';

export function createViewShotImageSharer(): ImageSharer {
  return {
    // The file is not released here, because on Android the receiving app reads it after
    // `shareAsync` resolves. It is in a temporary directory.
    async shareView(viewRef, title) {
      const fileUri = await captureRef(viewRef, { format: 'png' });
      await shareAsync(fileUri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
    },
  };
}
