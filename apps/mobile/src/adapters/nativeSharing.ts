import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import type { Clipboard, ShareSheet, UrlOpener } from '../services/sharing';

export const nativeShareSheet: ShareSheet = {
  async shareText(message) {
    const { action } = await Share.share({ message });
    if (Platform.OS === 'android') return 'unknown';
    return action === Share.sharedAction ? 'shared' : 'dismissed';
  },
  /** The file stays in the cache, because the receiving app may read it after the sheet closes. */
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};

export const expoClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
  readText: () => getStringAsync(),
};

export const nativeUrlOpener: UrlOpener = {
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openAppSettings: () => Linking.openSettings(),
};
