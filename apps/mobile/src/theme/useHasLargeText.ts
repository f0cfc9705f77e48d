import { useWindowDimensions } from 'react-native';

/** In points at the default text size. Below it, a label and its value do not fit on one line. */
const MIN_SCALED_WIDTH = 290;

/** Whether the system's text size is large for this screen, so that rows stack their parts. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
