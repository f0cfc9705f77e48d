import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import { createNativeShareSheet, nativeUrlOpener } from './nativeSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareExport() {
  await createNativeShareSheet(jest.fn()).shareFile({
    name: 'items.csv',
    mimeType: 'text/csv',
    content: 'title',
  });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  return { file: new File(uri), options };
}

test('reports a completed share only where the platform can tell', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  expect(await createNativeShareSheet(jest.fn()).shareText('Hi')).toBe(
    Platform.OS === 'ios' ? 'shared' : 'unknown',
  );
});

test('shares a file with its name, content and media type', async () => {
  const { file, options } = await shareExport();

  expect([file.name, await file.text(), options]).toEqual([
    'items.csv',
    'title',
    { mimeType: 'text/csv' },
  ]);
});

test('deletes a shared file at the next launch', async () => {
  const { file } = await shareExport();

  createNativeShareSheet(jest.fn());

  expect(file.exists).toBe(false);
});

test('reports a failed deletion instead of stopping the launch', async () => {
  await shareExport();
  const error = new Error('Permission denied');
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw error;
  });
  const reportError = jest.fn();

  createNativeShareSheet(reportError);

  expect(reportError).toHaveBeenCalledWith(error);
});

test('reports a URL that no app handles', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));

  expect(await nativeUrlOpener.openUrl('sms:123')).toBe(false);
});
