import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { ProgressBar } from '../components/ProgressBar';
import { Touchable } from '../components/Touchable';
import { RADII, SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import type { Photo } from './attachmentState';
import { usePhotoDownload } from './usePhotos';

const THUMBNAIL_SIZE = 84;

function UploadIndicator({ upload }: { upload: NonNullable<Photo['upload']> }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  if (upload.status === 'uploading') {
    return (
      <View style={styles.progress}>
        <ProgressBar fraction={upload.fraction} label={t`Uploading`} />
      </View>
    );
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors.surface }]}>
      {upload.status === 'failed' ? (
        <Icon icon={CircleAlert} color="danger" size={16} />
      ) : (
        <Icon icon={CloudUpload} size={16} />
      )}
    </View>
  );
}

export function PhotoThumbnail({ photo, position }: { photo: Photo; position: number }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { isUnavailable } = usePhotoDownload(photo);
  const { id, itemId, uri, upload } = photo;
  return (
    <Touchable
      aria-label={upload ? t`Photo ${position}, not uploaded yet` : t`Photo ${position}`}
      onPress={() => router.navigate({ pathname: '/photo', params: { itemId, id } })}
      style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}
    >
      {uri !== null && (
        <Image
          source={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && !isUnavailable && (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      )}
      {isUnavailable && <Icon icon={ImageOff} color="textSecondary" />}
      {upload && <UploadIndicator upload={upload} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    overflow: 'hidden',
  },
  progress: { position: 'absolute', start: SPACING.sm, end: SPACING.sm, bottom: SPACING.sm },
  badge: {
    position: 'absolute',
    end: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
