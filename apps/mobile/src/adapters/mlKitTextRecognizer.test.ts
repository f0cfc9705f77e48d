import TextRecognition from '@react-native-ml-kit/text-recognition';
import { Image } from 'react-native';
import { createMlKitTextRecognizer } from './mlKitTextRecognizer';

const IMAGE_URI = 'file:///cache/screenshot.png';

function mockRecognition(blocks) {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 1000, height: 2000 });
  return jest.spyOn(TextRecognition, 'recognize').mockResolvedValue({ text: '', blocks });
}

afterEach(() => jest.restoreAllMocks());

test("returns each block's lines, positioned in multiples of the image width", async () => {
  const frame = { left: 100, top: 1200, width: 500, height: 100 };
  mockRecognition([{ frame, lines: [{ text: 'I owe' }, { text: 'you 60' }] }]);

  expect(await createMlKitTextRecognizer().recognizeText(IMAGE_URI)).toEqual([
    { lines: ['I owe', 'you 60'], left: 0.1, right: 0.6, top: 1.2, bottom: 1.3 },
  ]);
});

test('uses the model that reads both Latin and Devanagari', async () => {
  const recognize = mockRecognition([]);

  await createMlKitTextRecognizer().recognizeText(IMAGE_URI);

  expect(recognize).toHaveBeenCalledWith(IMAGE_URI, 'Devanagari');
});

test('rejects an undecodable image without passing it to ML Kit', async () => {
  const recognize = mockRecognition([]);
  Image.getSize.mockRejectedValue(new Error('decode failed'));

  await expect(createMlKitTextRecognizer().recognizeText(IMAGE_URI)).rejects.toThrow('decode');
  expect(recognize).not.toHaveBeenCalled();
});
