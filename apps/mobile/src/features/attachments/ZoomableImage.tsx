import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const STEP_SCALE = 2.5;
const MAX_SCALE = 6;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** The scale that the image rests at. 1 fits the whole image. */
  scale: number;
  onScaleChange: (scale: number) => void;
  onSwipe: (direction: 'left' | 'right') => void;
}

/** Pinch or double-tap to zoom. A drag pans a zoomed image, and is a swipe otherwise. */
export function ZoomableImage({
  uri,
  label,
  scale,
  onScaleChange,
  onSwipe,
}: ZoomableImageProps): ReactNode {
  const currentScale = useSharedValue(scale);
  const frame = useSharedValue({ width: 0, height: 0 });
  const offset = useSharedValue({ x: 0, y: 0 });
  useEffect(() => currentScale.set(withTiming(scale)), [currentScale, scale]);

  function clampOffset(x: number, y: number): { x: number; y: number } {
    'worklet';
    const overflow = (currentScale.get() - 1) / 2;
    const maxX = frame.get().width * overflow;
    const maxY = frame.get().height * overflow;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) =>
      currentScale.set(clamp(currentScale.get() * scaleChange, 1, MAX_SCALE)),
    )
    .onEnd(() => scheduleOnRN(onScaleChange, currentScale.get()));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) =>
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY)),
    )
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || scale > 1 || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, translationX < 0 ? 'left' : 'right');
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 3)
    .onStart(() => scheduleOnRN(onScaleChange, scale > 1 ? 1 : STEP_SCALE));

  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: currentScale.get() }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.frame} onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}>
        <Animated.View style={[styles.fill, transformStyle]}>
          <Image
            source={uri}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1, pointerEvents: 'none' },
});
