import { canNudge, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n/language';
import { ItemCard } from '../../items/ItemCard';
import { useItemActions } from '../../items/useItemActions';
import { useServices } from '../../services/useServices';
import { TINTS, type Tint } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';

const BUTTON_WIDTH = 84;

interface SwipeAction {
  icon: LucideIcon;
  label: string;
  tint: Tint;
  runAction: () => unknown;
}

function SwipeButton({ action, onPress }: { action: SwipeAction; onPress: () => void }): ReactNode {
  const { foreground, background } = TINTS[action.tint];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { backgroundColor: useColors()[background] }]}
    >
      <Icon icon={action.icon} color={foreground} />
      <Text
        variant="caption"
        weight={600}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {action.label}
      </Text>
    </Touchable>
  );
}

function useSwipeActions(item: Item): Record<'start' | 'end', SwipeAction[]> {
  const { t } = useLingui();
  const { markAsResponded } = useItemActions(item);
  const buildRouteOpener = (path: string) => () => router.navigate(path);
  const nudge: SwipeAction = {
    icon: Send,
    label: t`Nudge`,
    tint: 'primary',
    runAction: buildRouteOpener(`/nudge?itemIds=${item.id}`),
  };
  return {
    start: [
      ...(canNudge(item) ? [nudge] : []),
      { icon: MessageCircle, label: t`Responded`, tint: 'payable', runAction: markAsResponded },
    ],
    end: [
      {
        icon: AlarmClock,
        label: t`Snooze`,
        tint: 'neutral',
        runAction: buildRouteOpener(`/items/${item.id}/snooze`),
      },
      {
        icon: CalendarClock,
        label: t`New promise`,
        tint: 'warning',
        runAction: buildRouteOpener(`/items/${item.id}/promise`),
      },
      {
        icon: Check,
        label: t`Resolve`,
        tint: 'primary',
        runAction: buildRouteOpener(`/items/${item.id}/resolve`),
      },
    ],
  };
}

/** Shortcuts to the actions of the card's menu. Its buttons are mounted only during a swipe. */
export const SwipeableCard = memo(function SwipeableCard({ item }: { item: Item }): ReactNode {
  const { DirectionView } = useServices().layoutDirection;
  const { direction } = useLanguage();
  const actions = useSwipeActions(item);
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedItemId, setSwipedItemId] = useState<string | null>(null);
  const isSwiped = swipedItemId === item.id;

  // The list recycles this component for other items.
  useEffect(() => swipeable.current?.reset(), [item.id]);

  function renderButtons(edge: 'start' | 'end'): ReactNode {
    const runAction = (action: SwipeAction): void => {
      swipeable.current?.close();
      action.runAction();
    };
    return (
      <View style={{ width: actions[edge].length * (BUTTON_WIDTH + SPACING.xs) + SPACING.xs }}>
        {isSwiped && (
          <DirectionView direction={direction} isFullSize>
            <View style={[styles.buttons, edge === 'end' && styles.endButtons]}>
              {actions[edge].map((action) => (
                <SwipeButton key={action.label} action={action} onPress={() => runAction(action)} />
              ))}
            </View>
          </DirectionView>
        )}
      </View>
    );
  }

  // Swipeable reads I18nManager instead of the inherited direction.
  return (
    <DirectionView direction={I18nManager.isRTL ? 'rtl' : 'ltr'}>
      <Swipeable
        ref={swipeable}
        overshootFriction={8}
        renderLeftActions={() => renderButtons(direction === 'ltr' ? 'start' : 'end')}
        renderRightActions={() => renderButtons(direction === 'ltr' ? 'end' : 'start')}
        onSwipeableOpenStartDrag={() => setSwipedItemId(item.id)}
        onSwipeableClose={() => setSwipedItemId(null)}
        containerStyle={styles.container}
      >
        <DirectionView direction={direction}>
          <ItemCard item={item} isDisabled={isSwiped} />
        </DirectionView>
      </Swipeable>
    </DirectionView>
  );
});

const styles = StyleSheet.create({
  container: { borderRadius: RADII.card },
  buttons: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  endButtons: { justifyContent: 'flex-end' },
  button: {
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 2,
    borderRadius: RADII.card,
  },
});
