import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createNativeImagePicker } from './nativeImagePicker';

const mockRequestAccess = jest.fn();
jest.mock('expo', () => ({ requireNativeModule: () => ({ requestAccess: mockRequestAccess }) }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const imagePicker = createNativeImagePicker();

beforeEach(() => mockRequestAccess.mockResolvedValue(true));

test.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
])('returns the image from the %s', async (source, launchPicker) => {
  const uri = `file:///${source}.jpg`;
  jest.mocked(launchPicker).mockResolvedValue({ assets: [{ uri }] });

  expect(await imagePicker.pickImage(source)).toEqual({ status: 'picked', uri });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
  [{ errorCode: 'permission' }, 'permission_denied'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [] }, 'failed'],
])('maps the response %j to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await imagePicker.pickImage('camera')).toEqual({ status });
});

test.each([
  ['camera', Platform.select({ ios: 'permission_denied', android: 'cancelled' })],
  ['library', 'cancelled'],
])('without the iOS camera permission, the %s reports %s', async (source, status) => {
  mockRequestAccess.mockResolvedValue(false);
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage(source)).toEqual({ status });
});
