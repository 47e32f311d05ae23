import { useEffect, useRef } from 'react';
import {
  type DerivedValue,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/context/ServicesContext';
import {
  type AnchorTransition,
  createAnchorTransition,
  interpolateAnchors,
} from '@/face/anchorInterpolation';
import type { FacePath } from '@/face/facePath';
import { getOverlayAnchors, type OverlayAnchors } from '@/face/overlayAnchors';
import type { Point } from '@/face/point';

/**
 * Returns the anchors of `path` on the tracked face, interpolated on the UI thread. They keep their
 * last value without frames, and are null while the face is lost. A frame causes no React render.
 */
export function useTrackedAnchors(path: FacePath | null): DerivedValue<OverlayAnchors | null> {
  const { faceTracker } = useServices();
  const lastLandmarksRef = useRef<readonly Point[] | null>(null);
  const endpoints = useSharedValue<Pick<AnchorTransition, 'from' | 'to'> | null>(null);
  const fraction = useSharedValue(0);

  useEffect(() => {
    let transition: AnchorTransition | undefined;

    const showPath = (landmarks: readonly Point[] | null): void => {
      lastLandmarksRef.current = landmarks;
      if (!path || !landmarks) {
        endpoints.set(null);
        return;
      }
      const frame = { anchors: getOverlayAnchors(path, landmarks), timestampMs: performance.now() };
      transition = createAnchorTransition(frame, transition);
      endpoints.set({ from: transition.from, to: transition.to });
      fraction.set(0);
      fraction.set(
        withTiming(1, {
          duration: transition.durationMs,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    };

    showPath(lastLandmarksRef.current);
    const unsubscribeFromFrames = faceTracker.onFrame(showPath);
    const unsubscribeFromLoss = faceTracker.onLost(() => showPath(null));
    return () => {
      unsubscribeFromFrames();
      unsubscribeFromLoss();
    };
  }, [endpoints, faceTracker, fraction, path]);

  return useDerivedValue(() => {
    const current = endpoints.get();
    return current && interpolateAnchors(current.from, current.to, fraction.get());
  });
}
