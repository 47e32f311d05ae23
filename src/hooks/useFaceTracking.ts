import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Size } from '@/face/point';

/**
 * `searching`: the camera is off, or has seen no face since it started. `lost`: the face-lost
 * timeout expired while tracking. `failed`: the camera or the tracker did not start.
 */
export type TrackingStatus = 'searching' | 'tracking' | 'lost' | 'failed';

interface FaceTrackingOptions {
  /** Null until the preview is ready. */
  viewTag: number | null;
  viewSize: Size;
  onStatusChange: (status: 'tracking' | 'lost') => void;
  onError: () => void;
}

/** Runs the face tracker on the preview with `viewTag` until the caller unmounts. */
export function useFaceTracking({
  viewTag,
  viewSize: { width, height },
  onStatusChange,
  onError,
}: FaceTrackingOptions): void {
  const { faceTracker } = useServices();
  const reportStatus = useEffectEvent(onStatusChange);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isTracking = false;
    const setIsTracking = (nextIsTracking: boolean): void => {
      if (nextIsTracking === isTracking) return;
      isTracking = nextIsTracking;
      reportStatus(isTracking ? 'tracking' : 'lost');
    };
    const unsubscribeFromFrames = faceTracker.onFrame(() => setIsTracking(true));
    const unsubscribeFromLoss = faceTracker.onLost(() => setIsTracking(false));
    return () => {
      unsubscribeFromFrames();
      unsubscribeFromLoss();
    };
  }, [faceTracker]);

  useEffect(() => {
    if (viewTag === null) return undefined;

    let isCurrent = true;
    faceTracker.start({ viewTag, viewSize: { width, height } }).catch(() => {
      if (isCurrent) reportError();
    });
    return () => {
      isCurrent = false;
      void faceTracker.stop();
    };
  }, [faceTracker, height, viewTag, width]);
}
