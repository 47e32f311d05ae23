import { useEffect, useRef } from 'react';
import {
  type DerivedValue,
  Easing,
  ReduceMotion,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { useServices } from '@/context/ServicesContext';
import {
  type AnchorFrame,
  getAnchorTransition,
  interpolateAnchors,
} from '@/face/anchorInterpolation';
import type { FacePath } from '@/face/facePath';
import { getOverlayAnchors, type OverlayAnchors } from '@/face/overlayAnchors';
import type { Point } from '@/face/point';

interface Endpoints {
  readonly from: OverlayAnchors;
  readonly to: OverlayAnchors;
}

interface AnchorAnimation {
  readonly endpoints: SharedValue<Endpoints | null>;
  readonly fraction: SharedValue<number>;
}

function interpolateEndpoints(
  endpoints: Endpoints | null,
  fraction: number,
): OverlayAnchors | null {
  'worklet';
  return endpoints && interpolateAnchors(endpoints.from, endpoints.to, fraction);
}

/** Moves from the current position to `target`, or jumps there when `durationMs` is 0. */
function moveAnchors(
  { endpoints, fraction }: AnchorAnimation,
  target: OverlayAnchors | null,
  durationMs: number,
): void {
  'worklet';
  const from = durationMs > 0 ? interpolateEndpoints(endpoints.get(), fraction.get()) : null;
  endpoints.set(target && { from: from ?? target, to: target });
  fraction.set(0);
  if (!from) return;
  fraction.set(
    withTiming(1, {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    }),
  );
}

/**
 * Returns the anchors of `path` on the tracked face, interpolated on the UI thread. They keep their
 * last value without frames, and are null while the face is lost. A frame causes no React render.
 */
export function useTrackedAnchors(path: FacePath | null): DerivedValue<OverlayAnchors | null> {
  const { faceTracker } = useServices();
  const lastLandmarksRef = useRef<readonly Point[] | null>(null);
  const endpoints = useSharedValue<Endpoints | null>(null);
  const fraction = useSharedValue(0);

  useEffect(() => {
    let previousFrame: AnchorFrame | undefined;

    const showPath = (landmarks: readonly Point[] | null): void => {
      lastLandmarksRef.current = landmarks;
      if (!path || !landmarks) {
        scheduleOnUI(moveAnchors, { endpoints, fraction }, null, 0);
        return;
      }
      const frame = { anchors: getOverlayAnchors(path, landmarks), timestampMs: performance.now() };
      const { target, durationMs } = getAnchorTransition(frame, previousFrame);
      previousFrame = frame;
      scheduleOnUI(moveAnchors, { endpoints, fraction }, target, durationMs);
    };

    showPath(lastLandmarksRef.current);
    const unsubscribeFromFrames = faceTracker.onFrame(showPath);
    const unsubscribeFromLoss = faceTracker.onLost(() => showPath(null));
    return () => {
      unsubscribeFromFrames();
      unsubscribeFromLoss();
    };
  }, [endpoints, faceTracker, fraction, path]);

  return useDerivedValue(() => interpolateEndpoints(endpoints.get(), fraction.get()));
}
