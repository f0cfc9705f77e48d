import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import type { Clipboard, ShareSheet, UrlOpener } from '../services/sharing';

/** Deletes the files of earlier launches, because an export holds all of the user's records. */
export function createNativeShareSheet(reportError: (error: unknown) => void): ShareSheet {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  try {
    if (exportDirectory.exists) exportDirectory.delete();
  } catch (error) {
    reportError(error);
  }

  return {
    async shareText(message) {
      const { action } = await Share.share({ message });
      if (Platform.OS === 'android') return 'unknown';
      return action === Share.sharedAction ? 'shared' : 'dismissed';
    },
    /** The file is kept, because the receiving app may read it after the sheet closes. */
    async shareFile({ name, mimeType, content }) {
      exportDirectory.create({ idempotent: true });
      const file = new File(exportDirectory, name);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
  };
}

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
