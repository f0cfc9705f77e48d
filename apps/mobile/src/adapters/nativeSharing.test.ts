import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import { nativeShareSheet, nativeUrlOpener } from './nativeSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (directory, name) {
    return { uri: `${directory}/${name}`, create: jest.fn(), write: jest.fn() };
  },
}));

test('reports a completed share only where the platform can tell', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  expect(await nativeShareSheet.shareText('Hi')).toBe(Platform.OS === 'ios' ? 'shared' : 'unknown');
});

test('shares a file from the cache with its media type', async () => {
  await nativeShareSheet.shareFile({ name: 'items.csv', mimeType: 'text/csv', content: 'title' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/items.csv', { mimeType: 'text/csv' });
});

test('reports a URL that no app handles', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));

  expect(await nativeUrlOpener.openUrl('sms:123')).toBe(false);
});
