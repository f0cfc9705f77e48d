import type { ReactNode } from 'react';
import { View } from 'react-native';
import type {
  DirectionViewProps,
  LayoutDirection,
} from '../../../apps/mobile/src/services/nativeViews';

function DirectionView({ direction, isFullSize, children }: DirectionViewProps): ReactNode {
  // react-native-web takes the direction as the `dir` attribute, which React Native's types lack.
  const webProps = { dir: direction };
  return (
    <View {...webProps} style={isFullSize && { flex: 1 }}>
      {children}
    </View>
  );
}

export const browserLayoutDirection: LayoutDirection = {
  DirectionView,
  getTextAlign: (edge, direction) =>
    (edge === 'start') === (direction === 'ltr') ? 'left' : 'right',
};
