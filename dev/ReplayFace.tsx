import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import { Gradient, type GradientStop } from '@/components/common/Gradient';
import { FaceImage } from '@/components/face/FaceImage';
import type { Size } from '@/face/point';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { getHeadTransform, getRestingFrame } from './headMovement';

const BACKGROUND_STOPS: readonly GradientStop[] = [
  { offset: 0, color: 'backgroundStart' },
  { offset: 0.45, color: 'backgroundMiddle' },
  { offset: 1, color: 'backgroundStart' },
];

function MovingFace({ viewSize }: { viewSize: Size }): ReactNode {
  const timeMs = useSharedValue(0);
  // Date.now() is the one clock that the UI thread shares with the fake tracker.
  useFrameCallback(() => timeMs.set(Date.now()));
  const movementStyle = useAnimatedStyle(() => {
    const { translation, scale, rollRadians } = getHeadTransform(timeMs.get());
    return {
      transform: [
        { translateX: translation.x },
        { translateY: translation.y },
        { rotate: `${rollRadians.toFixed(4)}rad` },
        { scale },
      ],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, movementStyle]}>
      <FaceImage frame={getRestingFrame(viewSize)} />
    </Animated.View>
  );
}

/** Fills its parent with the face diagram, moving as the fake tracker reports it. */
export function ReplayFace(): ReactNode {
  const { size, onLayout } = useLayoutSize();

  return (
    <View aria-hidden onLayout={onLayout} style={StyleSheet.absoluteFill}>
      <Gradient direction="vertical" stops={BACKGROUND_STOPS} />
      {size && <MovingFace viewSize={size} />}
    </View>
  );
}
