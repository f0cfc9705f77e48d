import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ImageSharer {
  /** Opens the share sheet with a PNG image of the view, which must set `collapsable={false}`. */
  shareView: (viewRef: RefObject<View | null>, title: string) => Promise<void>;
}
