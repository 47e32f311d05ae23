import { OneEuroFilter } from '1eurofilter';

import { getElement } from './arrayElement';
import { LANDMARKS } from './landmarks';
import type { Point } from './point';

// Applies until two increasing timestamps give the actual frame rate.
const INITIAL_FRAME_RATE_HZ = 30;
const MIN_CUTOFF_HZ = 1;
const DERIVATIVE_CUTOFF_HZ = 2;
// Cutoff increase in Hz at a speed of one interocular distance per second.
const SPEED_COEFFICIENT = 10;

/** `scale` is the interocular distance in pixels. */
type LandmarkFilter = (landmarks: readonly Point[], timestampMs: number, scale: number) => Point[];

function createCoordinateFilter(): OneEuroFilter {
  return new OneEuroFilter(INITIAL_FRAME_RATE_HZ, MIN_CUTOFF_HZ, 0, DERIVATIVE_CUTOFF_HZ);
}

/** Creates a low-pass filter that removes jitter at rest and raises its cutoff with speed. */
export function createLandmarkFilter(): LandmarkFilter {
  const filters = LANDMARKS.map(() => ({
    filterX: createCoordinateFilter(),
    filterY: createCoordinateFilter(),
  }));

  return (landmarks, timestampMs, scale) => {
    const timestampSeconds = timestampMs / 1000;
    const beta = SPEED_COEFFICIENT / scale;
    return filters.map(({ filterX, filterY }, landmarkId) => {
      const { x, y } = getElement(landmarks, landmarkId);
      filterX.setBeta(beta);
      filterY.setBeta(beta);
      return { x: filterX.filter(x, timestampSeconds), y: filterY.filter(y, timestampSeconds) };
    });
  };
}
