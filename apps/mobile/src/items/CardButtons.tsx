import { canNudge, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../components/Chip';
import { IconButton } from '../components/IconButton';
import { TINTS } from '../theme/colors';

/** Below this width, at normal text size, the label would push the waiting time onto two lines. */
const MIN_WIDTH_FOR_LABEL = 370;
const BUTTON_SIZE = 36;

function NudgeButton({ item, isDue }: { item: Item; isDue: boolean }): ReactNode {
  const { t } = useLingui();
  const { width, fontScale } = useWindowDimensions();
  const name = item.personName || item.title;
  const tint = isDue ? 'primary' : 'neutral';
  const openComposer = (): void => router.navigate(`/nudge?itemIds=${item.id}`);
  if (width / fontScale < MIN_WIDTH_FOR_LABEL) {
    const { foreground, background } = TINTS[tint];
    return (
      <IconButton
        icon={Send}
        label={t`Nudge ${name}`}
        color={foreground}
        background={background}
        size={BUTTON_SIZE}
        onPress={openComposer}
      />
    );
  }
  return (
    <Chip
      label={t`Nudge`}
      accessibilityLabel={t`Nudge ${name}`}
      icon={Send}
      tint={tint}
      onPress={openComposer}
    />
  );
}

export function CardButtons({ item, isDue }: { item: Item; isDue: boolean }): ReactNode {
  const { t } = useLingui();
  const name = item.personName || item.title;
  return (
    <View style={styles.buttons}>
      {canNudge(item) && <NudgeButton item={item} isDue={isDue} />}
      <IconButton
        icon={Ellipsis}
        label={t`Actions for ${name}`}
        background="surfaceMuted"
        size={BUTTON_SIZE}
        onPress={() => router.navigate(`/items/${item.id}/actions`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
