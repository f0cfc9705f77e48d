import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Photo } from '../../attachments/attachmentState';
import { UploadNotice } from '../../attachments/UploadNotice';
import { usePhotoDownload } from '../../attachments/usePhotos';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { useLanguage } from '../../i18n/language';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { STEP_SCALE, ZoomableImage } from './ZoomableImage';

interface PhotoPageProps {
  photo: Photo;
  label: string;
  /** Moves to the previous or the next photo. Absent when there is no other. */
  onStep?: (step: -1 | 1) => void;
}

export function PhotoPage({ photo, label, onStep }: PhotoPageProps): ReactNode {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const forwardSwipe = useLanguage().direction === 'rtl' ? 'right' : 'left';
  const { isUnavailable, retryDownload } = usePhotoDownload(photo);
  const [scale, setScale] = useState(1);
  const isZoomed = scale > 1;

  return (
    <>
      {photo.uri !== null && (
        <ZoomableImage
          uri={photo.uri}
          label={label}
          scale={scale}
          onScaleChange={setScale}
          onSwipe={(direction) => onStep?.(direction === forwardSwipe ? 1 : -1)}
        />
      )}
      {photo.uri === null && !isUnavailable && <LoadingState message={t`Loading photo…`} />}
      {isUnavailable && (
        <EmptyState
          icon={ImageOff}
          tint="neutral"
          title={t`Couldn’t load this photo`}
          message={t`Check your connection and try again.`}
        >
          <Button variant="surface" label={t`Try again`} onPress={retryDownload} />
        </EmptyState>
      )}
      <View style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>
        <UploadNotice photos={[photo]} />
        <View style={styles.controls}>
          {onStep && (
            <IconButton icon={ChevronLeft} label={t`Previous photo`} onPress={() => onStep(-1)} />
          )}
          {photo.uri !== null && (
            <IconButton
              icon={isZoomed ? ZoomOut : ZoomIn}
              label={isZoomed ? t`Zoom out` : t`Zoom in`}
              onPress={() => setScale(isZoomed ? 1 : STEP_SCALE)}
            />
          )}
          {onStep && (
            <IconButton icon={ChevronRight} label={t`Next photo`} onPress={() => onStep(1)} />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl },
});
