import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { createExpoDocumentPicker } from './expoDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CONTENT = 'name,amount\nSara,25';
const cachedCopy = new File(Paths.cache, 'copy.csv');
const documentPicker = createExpoDocumentPicker();

beforeEach(() => {
  cachedCopy.create({ overwrite: true });
  cachedCopy.write(CONTENT);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: 'Debts.csv', uri: cachedCopy.uri }] });
});

test('reports the original name and the byte count', async () => {
  expect(await documentPicker.pickCsvDocument()).toMatchObject({
    name: 'Debts.csv',
    byteCount: CONTENT.length,
  });
});

test('reads the text', async () => {
  const pickedDocument = await documentPicker.pickCsvDocument();

  expect(await pickedDocument.readText()).toBe(CONTENT);
});

test('deletes the cached copy after reading it', async () => {
  const pickedDocument = await documentPicker.pickCsvDocument();

  await pickedDocument.readText();

  expect(cachedCopy.exists).toBe(false);
});

test('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickCsvDocument()).toBeNull();
});
