import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { ImagePicker } from '../services/imagePicker';

/** Keeps the text of a receipt or a screenshot legible, in a JPEG of about 1 MB. */
const MAX_SIDE_PIXELS = 2400;

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  quality: 0.8,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

const ERROR_STATUSES = {
  camera_unavailable: 'camera_unavailable',
  permission: 'permission_denied',
  others: 'failed',
} as const satisfies Record<ErrorCode, string>;

/** `native/ios/CameraPermission.swift` */
interface CameraPermissionModule {
  requestAccess: () => Promise<boolean>;
}

/** Android needs no permission, because the system's camera app takes the photo. */
async function requestCameraAccess(): Promise<boolean> {
  if (Platform.OS === 'android') return true;
  return requireNativeModule<CameraPermissionModule>('CameraPermission').requestAccess();
}

export function createNativeImagePicker(): ImagePicker {
  return {
    async pickImage(source) {
      if (source === 'camera' && !(await requestCameraAccess()))
        return { status: 'permission_denied' };
      const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
      const { didCancel, errorCode = 'others', assets } = await launchPicker(OPTIONS);
      if (didCancel) return { status: 'cancelled' };
      const uri = assets?.[0]?.uri;
      return uri ? { status: 'picked', uri } : { status: ERROR_STATUSES[errorCode] };
    },
  };
}
