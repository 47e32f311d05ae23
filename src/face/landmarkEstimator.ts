import { type FaceFit, fitFace, updateBaselines } from './faceFit';
import { warpTemplate } from './faceWarp';
import { createLandmarkFilter } from './landmarkFilter';
import type { Point } from './point';

export interface KeypointFrame {
  readonly timestampMs: number;
  /** Pixel positions, indexed by landmark ID. */
  readonly keypoints: readonly Point[];
}

export interface LandmarkEstimator {
  /** Returns all landmarks by ID. For an invalid frame, returns null and keeps its state. */
  estimateLandmarks: (frame: KeypointFrame) => readonly Point[] | null;
}

/** Creates an estimator that learns the shape of one face. docs/face-tracking.md has the method. */
export function createLandmarkEstimator(): LandmarkEstimator {
  const filterLandmarks = createLandmarkFilter();
  let previous: { fit: FaceFit; timestampMs: number } | undefined;

  return {
    estimateLandmarks: ({ timestampMs, keypoints }) => {
      const fit = fitFace(keypoints, previous?.fit);
      if (!fit || !Number.isFinite(timestampMs)) return null;

      const intervalMs = previous ? timestampMs - previous.timestampMs : 0;
      previous = { fit: updateBaselines(fit, intervalMs), timestampMs };
      return filterLandmarks(warpTemplate(fit), timestampMs, fit.pose.scale);
    },
  };
}
