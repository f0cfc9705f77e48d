import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { Banner } from '../components/Banner';
import { PickerSheet } from '../components/PickerSheet';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import type { ImageSource, PickImageResult } from '../services/imagePicker';
import { useServices } from '../services/useServices';
import { useAttachmentStore } from './AttachmentProvider';

type Failure = Exclude<PickImageResult['status'], 'picked' | 'cancelled'> | 'not_saved';

/** Stays open beneath the system picker, which iOS cannot present from a closing modal. */
export function PhotoSourceSheet({
  itemId,
  onDismiss,
}: {
  itemId: string;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { imagePicker, haptics, urlOpener, reportError } = useServices();
  const { addPhoto } = useAttachmentStore();
  const [failure, setFailure] = useState<Failure | null>(null);
  const failureMessages: Record<Failure, string> = {
    permission_denied: t`IOU isn’t allowed to use your camera or photos.`,
    camera_unavailable: t`The camera isn’t available. Choose a photo from your library.`,
    failed: t`Couldn’t open that photo. Try another one.`,
    not_saved: t`Couldn’t save the photo. Free up space or try another one.`,
  };

  async function savePhoto(uri: string): Promise<void> {
    try {
      await addPhoto(itemId, uri);
      haptics.playEffect('success');
      onDismiss();
    } catch (error) {
      reportError(error);
      setFailure('not_saved');
    }
  }

  async function pickPhoto(source: ImageSource): Promise<void> {
    setFailure(null);
    const result = await imagePicker.pickImage(source);
    if (result.status === 'picked') await savePhoto(result.uri);
    else if (result.status !== 'cancelled') setFailure(result.status);
  }

  const settingsAction = { label: t`Open Settings`, onPress: urlOpener.openAppSettings };
  return (
    <PickerSheet title={t`Add photo`} onDismiss={onDismiss}>
      {failure && (
        <Banner
          icon={CircleAlert}
          tint="danger"
          message={failureMessages[failure]}
          action={failure === 'permission_denied' ? settingsAction : undefined}
        />
      )}
      <RowGroup>
        <Row icon={Camera} label={t`Take a photo`} onPress={() => pickPhoto('camera')} />
        <Row icon={Images} label={t`Choose from library`} onPress={() => pickPhoto('library')} />
      </RowGroup>
    </PickerSheet>
  );
}
