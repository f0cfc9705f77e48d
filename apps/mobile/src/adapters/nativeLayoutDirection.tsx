import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DirectionViewProps, LayoutDirection } from '../services/nativeViews';

function DirectionView({ direction, isFullSize, children }: DirectionViewProps): ReactNode {
  return <View style={[{ direction }, isFullSize && { flex: 1 }]}>{children}</View>;
}

export const nativeLayoutDirection: LayoutDirection = {
  DirectionView,
  // React Native swaps `left` and `right` for a `Text` in a right-to-left layout.
  getTextAlign: (edge) => (edge === 'start' ? 'left' : 'right'),
};
