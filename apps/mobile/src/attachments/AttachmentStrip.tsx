import { MAX_ITEM_ATTACHMENT_COUNT } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import { Separator } from '../components/RowGroup';
import { useHasPaidFeature } from '../state/useLocalState';
import { SPACING } from '../theme/metrics';
import { useAttachmentStore } from './AttachmentProvider';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoThumbnail } from './PhotoThumbnail';
import { openAttachmentPaywall, UploadNotice } from './UploadNotice';
import { useItemPhotos } from './usePhotos';

function AddPhotoRow({ photoCount, onAdd }: { photoCount: number; onAdd: () => void }): ReactNode {
  const { t } = useLingui();
  const isAllowed = useHasPaidFeature('attachments');
  if (!isAllowed) {
    return (
      <Row
        icon={ImagePlus}
        label={t`Add photo`}
        description={t`Keep receipts and photos here with Pro`}
        trailing={<Icon icon={Lock} color="textSecondary" size={18} />}
        onPress={openAttachmentPaywall}
      />
    );
  }
  if (photoCount >= MAX_ITEM_ATTACHMENT_COUNT) {
    return (
      <Row
        icon={ImagePlus}
        color="textSecondary"
        label={t`Photo limit reached. Delete one to add another.`}
      />
    );
  }
  return (
    <Row icon={ImagePlus} color="primary" label={t`Add photo`} trailing={null} onPress={onAdd} />
  );
}

/** `itemId` may name an unsaved item, whose photos are deleted if it is still unsaved at unmount. */
export function AttachmentStrip({ itemId }: { itemId: string }): ReactNode {
  const { retainItem } = useAttachmentStore();
  const photos = useItemPhotos(itemId);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  useEffect(() => retainItem(itemId), [retainItem, itemId]);

  return (
    <View style={styles.strip}>
      <Card style={styles.card}>
        {photos.length > 0 && (
          <>
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              style={styles.scrollView}
              contentContainerStyle={styles.thumbnails}
            >
              {photos.map((photo, index) => (
                <PhotoThumbnail key={photo.id} photo={photo} position={index + 1} />
              ))}
            </ScrollView>
            <Separator />
          </>
        )}
        <AddPhotoRow photoCount={photos.length} onAdd={() => setIsChoosingSource(true)} />
      </Card>
      <UploadNotice photos={photos} />
      {isChoosingSource && (
        <PhotoSourceSheet itemId={itemId} onDismiss={() => setIsChoosingSource(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.sm },
  card: { paddingVertical: 0 },
  scrollView: { marginHorizontal: -SPACING.lg },
  thumbnails: { gap: SPACING.sm, padding: SPACING.lg },
});
