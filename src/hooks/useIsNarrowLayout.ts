import { useWindowDimensions } from 'react-native';

/** At a font scale of 1. */
const MIN_REGULAR_WINDOW_WIDTH = 360;

/** Returns true when a tile, a line of details and a control do not fit side by side. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
}
