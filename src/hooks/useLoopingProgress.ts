import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const REPEAT_FOREVER = -1;

/**
 * Returns a value that runs from 0 to 1 every `periodSeconds` while the screen is focused. It ignores
 * Reduce Motion, because it drives guidance; a decorative caller checks that setting itself.
 */
export function useLoopingProgress(periodSeconds: number): SharedValue<number> {
  const progress = useSharedValue(0);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;

    const cycle = withTiming(1, {
      duration: periodSeconds * 1000,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    progress.set(0);
    progress.set(withRepeat(cycle, REPEAT_FOREVER, false, undefined, ReduceMotion.Never));
    return () => cancelAnimation(progress);
  }, [isFocused, periodSeconds, progress]);

  return progress;
}
