import { useWindowDimensions } from 'react-native';

/** Text over the camera stops growing at this scale, above which it would cover the face. */
export const MAX_CAMERA_FONT_SCALE = 1.35;

const MIN_REGULAR_WINDOW_HEIGHT = 640;

/** Returns true when the controls must shrink to leave room for the face. */
export function useIsCompactLayout(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
