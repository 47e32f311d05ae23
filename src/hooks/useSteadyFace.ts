import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';

const STEADY_DURATION_MS = 2000;
/** A longer interval between two frames with a face restarts STEADY_DURATION_MS. */
const MAX_FRAME_INTERVAL_MS = 1000;

/** While `isEnabled`, calls `onSteady` once a face has been in view for STEADY_DURATION_MS. */
export function useSteadyFace(isEnabled: boolean, onSteady: () => void): void {
  const { faceTracker } = useServices();
  const notifySteady = useEffectEvent(onSteady);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let firstFrameTimeMs = 0;
    let lastFrameTimeMs = -Infinity;

    return faceTracker.onFrame(() => {
      const frameTimeMs = performance.now();
      if (frameTimeMs - lastFrameTimeMs > MAX_FRAME_INTERVAL_MS) firstFrameTimeMs = frameTimeMs;
      lastFrameTimeMs = frameTimeMs;
      if (frameTimeMs - firstFrameTimeMs >= STEADY_DURATION_MS) notifySteady();
    });
  }, [faceTracker, isEnabled]);
}
