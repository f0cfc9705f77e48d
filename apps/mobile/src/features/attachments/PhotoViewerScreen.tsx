import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useItemPhotos } from '../../attachments/usePhotos';
import { EmptyState } from '../../components/EmptyState';
import { goBack } from '../../components/goBack';
import { CloseHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../i18n/language';
import { PhotoPage } from './PhotoPage';
import { useDeletePhoto } from './useDeletePhoto';

export function PhotoViewerScreen(): ReactNode {
  const { t } = useLingui();
  const { itemId, id: initialId } = useLocalSearchParams<{ itemId: string; id: string }>();
  const { formatNumber } = useFormatter();
  const photos = useItemPhotos(itemId);
  const deletePhoto = useDeletePhoto();
  const [currentId, setCurrentId] = useState<string | undefined>(initialId);
  const photo = photos.find(({ id }) => id === currentId);

  if (!photo) {
    return (
      <Screen>
        <CloseHeader onClose={goBack} />
        <EmptyState icon={ImageOff} tint="neutral" title={t`This photo was deleted`} />
      </Screen>
    );
  }

  const index = photos.indexOf(photo);
  const photoCount = formatNumber(photos.length);
  const position = formatNumber(index + 1);
  const title = t`Photo ${position} of ${photoCount}`;
  const showNeighbor = (step: number): void =>
    setCurrentId(photos.at((index + step) % photos.length)?.id);
  const deleteAndClose = async (): Promise<void> => {
    if (await deletePhoto(photo)) goBack();
  };

  return (
    <Screen>
      <CloseHeader
        title={title}
        actions={
          <IconButton
            icon={Trash2}
            color="danger"
            label={t`Delete photo`}
            onPress={deleteAndClose}
          />
        }
        onClose={goBack}
      />
      <PhotoPage
        key={photo.id}
        photo={photo}
        label={title}
        onStep={photos.length > 1 ? showNeighbor : undefined}
      />
    </Screen>
  );
}
