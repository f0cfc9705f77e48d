export type ImageSource = 'camera' | 'library';

export type PickImageResult =
  /** `uri` names a temporary file. */
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'permission_denied' | 'camera_unavailable' | 'failed' };

export interface ImagePicker {
  pickImage: (source: ImageSource) => Promise<PickImageResult>;
}
