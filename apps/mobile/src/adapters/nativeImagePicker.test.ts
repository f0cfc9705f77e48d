import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createNativeImagePicker } from './nativeImagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const imagePicker = createNativeImagePicker();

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
