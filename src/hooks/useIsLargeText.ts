import { useWindowDimensions } from 'react-native';

/** The narrowest window, at a font scale of 1, in which a long word fits beside a picture. */
const MIN_ROW_LAYOUT_WIDTH = 250;

/** Returns true when the font scale leaves no room for a picture beside text. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
