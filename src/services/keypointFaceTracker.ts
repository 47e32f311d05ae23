import { applyAspectFill } from '@/face/aspectFill';
import { createLandmarkEstimator, type KeypointFrame } from '@/face/landmarkEstimator';
import type { Point, Size } from '@/face/point';

import { FACE_LOST_TIMEOUT_MS, type FaceTracker, type TrackingTarget } from './faceTracker';

/** Keypoints in the pixels of an image of `imageSize`. */
export interface Detection extends KeypointFrame {
  readonly imageSize: Size;
}

/** A source of keypoints. `start` and `stop` are idempotent. */
export interface KeypointDetector {
  isSupported: () => boolean;
  start: (target: TrackingTarget) => Promise<void>;
  stop: () => Promise<void>;
  /** Reports only the frames that have a face. Returns an unsubscribe function. */
  onDetection: (listener: (detection: Detection) => void) => () => void;
}

/** Adds view coordinates, landmark estimation and the face-lost timeout to `detector`. */
export function createKeypointFaceTracker(detector: KeypointDetector): FaceTracker {
  const frameListeners = new Set<(landmarks: readonly Point[]) => void>();
  const lostListeners = new Set<() => void>();
  let estimator = createLandmarkEstimator();
  let lostTimer: ReturnType<typeof setInterval> | undefined;
  let unsubscribeFromDetector: (() => void) | undefined;

  function resetLostTimer(target: TrackingTarget): void {
    let isLostReported = false;
    clearInterval(lostTimer);
    lostTimer = setInterval(() => {
      // An interrupted or rotated camera output sends no event, so each timeout restarts the
      // detector. The next timeout retries a rejected restart.
      detector.start(target).catch(() => undefined);
      if (isLostReported) return;
      isLostReported = true;
      for (const listener of lostListeners) listener();
    }, FACE_LOST_TIMEOUT_MS);
  }

  function handleDetection(detection: Detection, target: TrackingTarget): void {
    const landmarks = estimator.estimateLandmarks({
      timestampMs: detection.timestampMs,
      keypoints: applyAspectFill(detection.keypoints, detection.imageSize, target.viewSize),
    });
    if (!landmarks) return;
    resetLostTimer(target);
    for (const listener of frameListeners) listener(landmarks);
  }

  return {
    supported: detector.isSupported,
    start: (target) => {
      unsubscribeFromDetector?.();
      unsubscribeFromDetector = detector.onDetection((detection) =>
        handleDetection(detection, target),
      );
      resetLostTimer(target);
      return detector.start(target);
    },
    stop: () => {
      unsubscribeFromDetector?.();
      unsubscribeFromDetector = undefined;
      clearInterval(lostTimer);
      return detector.stop();
    },
    reset: () => {
      estimator = createLandmarkEstimator();
    },
    onFrame: (listener) => {
      frameListeners.add(listener);
      return () => frameListeners.delete(listener);
    },
    onLost: (listener) => {
      lostListeners.add(listener);
      return () => lostListeners.delete(listener);
    },
  };
}
