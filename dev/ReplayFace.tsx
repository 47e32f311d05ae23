import { type ReactNode, useEffect, useState } from 'react';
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
import type { FaceTracker } from '@/services/faceTracker';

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

/** Fills its parent with the moving face diagram, except while `faceTracker` has lost the face. */
export function ReplayFace({ faceTracker }: { faceTracker?: FaceTracker }): ReactNode {
  const { size, onLayout } = useLayoutSize();
  const [isFaceLost, setIsFaceLost] = useState(false);
  useEffect(() => faceTracker?.onLost(() => setIsFaceLost(true)), [faceTracker]);
  useEffect(() => faceTracker?.onFrame(() => setIsFaceLost(false)), [faceTracker]);

  return (
    <View aria-hidden onLayout={onLayout} style={StyleSheet.absoluteFill}>
      <Gradient direction="vertical" stops={BACKGROUND_STOPS} />
      {size && !isFaceLost && <MovingFace viewSize={size} />}
    </View>
  );
}
