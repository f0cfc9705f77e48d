import { isShareUrl } from '@iou/core';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';
import type { ShareInbox } from '../services/shareInbox';

export function createExpoShareInbox(): ShareInbox {
  return {
    getContent() {
      const payloads = getSharedPayloads();
      const image = payloads.find(({ shareType }) => shareType === 'image');
      if (image) return { type: 'image', imageUri: image.value };
      if (payloads.length === 0) return null;

      // iOS delivers each of several selected messages as its own payload.
      const texts = payloads.filter(({ shareType }) => shareType === 'text' || shareType === 'url');
      return { type: 'text', text: texts.map(({ value }) => value).join('\n') };
    },
    clearContent: clearSharedPayloads,
    subscribe(onShare) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (isShareUrl(url)) onShare();
      });
      return () => subscription.remove();
    },
  };
}
