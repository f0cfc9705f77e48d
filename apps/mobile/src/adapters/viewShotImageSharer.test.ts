import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { createViewShotImageSharer } from './viewShotImageSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const viewRef = { current: {} };
const imageSharer = createViewShotImageSharer();

test('shares the captured view as a PNG file', async () => {
  jest.mocked(captureRef).mockResolvedValue('file:///tmp/recap.png');

  await imageSharer.shareView(viewRef, 'January recap');

  expect(shareAsync).toHaveBeenCalledWith('file:///tmp/recap.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: 'January recap',
  });
});

test('rejects when the capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Failed to capture view snapshot'));

  await expect(imageSharer.shareView(viewRef, 'January recap')).rejects.toThrow('capture');
});
