import { KEYPOINTS } from '@/face/faceTemplate';
import type { FaceTracker, TrackingTarget } from '@/services/faceTracker';
import { createKeypointFaceTracker, type Detection } from '@/services/keypointFaceTracker';

import { getReplayLandmarks } from './headMovement';

/** `dropout` is silent for 4 s after every 12 s; `failing` rejects `start`. */
export const TRACKER_MODES = ['replay', 'dropout', 'unsupported', 'failing'] as const;

const DROPOUT_INTERVAL_MS = 12_000;
const DROPOUT_DURATION_MS = 4000;

interface FakeFaceTrackerOptions {
  mode?: (typeof TRACKER_MODES)[number];
  frameIntervalMs?: number;
}

interface FakeFaceTracker extends FaceTracker {
  setFaceVisible: (isVisible: boolean) => void;
  isRunning: () => boolean;
}

/** Replays a fixed head movement through the production estimator and face-lost timeout. */
export function createFakeFaceTracker({
  mode = 'replay',
  frameIntervalMs = 1000 / 30,
}: FakeFaceTrackerOptions = {}): FakeFaceTracker {
  const detectionListeners = new Set<(detection: Detection) => void>();
  let isFaceVisible = true;
  let currentTarget: TrackingTarget | undefined;
  let frameTimer: ReturnType<typeof setInterval> | undefined;

  function emitDetection(startTimeMs: number): void {
    const timestampMs = Date.now();
    const cycleTimeMs = (timestampMs - startTimeMs) % (DROPOUT_INTERVAL_MS + DROPOUT_DURATION_MS);
    const isDropout = mode === 'dropout' && cycleTimeMs >= DROPOUT_INTERVAL_MS;
    if (!currentTarget || !isFaceVisible || isDropout) return;

    const imageSize = currentTarget.viewSize;
    const keypoints = getReplayLandmarks(imageSize, timestampMs).slice(0, KEYPOINTS.length);
    for (const listener of detectionListeners) listener({ timestampMs, keypoints, imageSize });
  }

  const tracker = createKeypointFaceTracker({
    isSupported: () => mode !== 'unsupported',
    start: (target) => {
      if (mode === 'failing') return Promise.reject(new Error('trackerMode is failing'));
      const startTimeMs = Date.now();
      currentTarget = target;
      frameTimer ??= setInterval(() => emitDetection(startTimeMs), frameIntervalMs);
      return Promise.resolve();
    },
    stop: () => {
      clearInterval(frameTimer);
      frameTimer = undefined;
      return Promise.resolve();
    },
    onDetection: (listener) => {
      detectionListeners.add(listener);
      return () => detectionListeners.delete(listener);
    },
  });

  return {
    ...tracker,
    setFaceVisible: (isVisible) => {
      isFaceVisible = isVisible;
    },
    isRunning: () => frameTimer !== undefined,
  };
}
