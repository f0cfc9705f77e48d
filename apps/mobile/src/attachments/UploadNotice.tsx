import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '../components/Banner';
import { useIsOnline } from '../state/useIsOnline';
import { useHasPaidFeature } from '../state/useLocalState';
import { useAttachmentStore } from './AttachmentProvider';
import type { Photo, UploadFailure } from './attachmentState';

const FAILURE_MESSAGES: Record<UploadFailure, MessageDescriptor> = {
  temporary: msg`Upload didn’t finish. We’ll keep trying.`,
  storage_full: msg`Our server is out of space. The photo is safe on this phone.`,
  quota_exceeded: msg`Your photo storage is full. Delete some photos to upload this one.`,
  too_many_attachments: msg`This loop has too many photos. Delete one to upload another.`,
  unsupported_image: msg`This image can’t be uploaded. Delete it and choose another.`,
};

export function openAttachmentPaywall(): void {
  router.navigate('/paywall?feature=attachments');
}

/** Explains why some of `photos` are not uploaded, and what to do about it. */
export function UploadNotice({ photos }: { photos: readonly Photo[] }): ReactNode {
  const { t } = useLingui();
  const { retryUploads } = useAttachmentStore();
  const isOnline = useIsOnline();
  const isAllowed = useHasPaidFeature('attachments');
  const uploads = photos.flatMap(({ upload }) => upload ?? []);
  if (uploads.length === 0) return null;

  if (!isAllowed) {
    const action = { label: t`See plans`, onPress: openAttachmentPaywall };
    return (
      <Banner icon={Lock} message={t`Saved on this phone. Uploading needs Pro.`} action={action} />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        icon={WifiOff}
        tint="neutral"
        message={t`Saved on this phone. It uploads when you’re online.`}
      />
    );
  }
  const failedUpload = uploads.find((upload) => upload.status === 'failed');
  if (!failedUpload) return null;
  const { failure } = failedUpload;
  return (
    <Banner
      icon={CircleAlert}
      tint="danger"
      message={t(FAILURE_MESSAGES[failure])}
      action={
        failure === 'unsupported_image' ? undefined : { label: t`Try again`, onPress: retryUploads }
      }
    />
  );
}
