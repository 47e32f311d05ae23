/** Fraction of a rep during which a stroke's marker travels; it fades for the rest. */
const STROKE_TRAVEL_FRACTION = 0.75;

/** Fraction of a rep during which a point is pressed; it is released for the rest. */
export const PRESS_FRACTION = 2 / 3;

export function clampFraction(value: number): number {
  'worklet';
  return Math.min(1, Math.max(0, value));
}

/** Returns the fraction of a stroke's length that its marker has covered. */
export function getStrokeTravel(repProgress: number): number {
  'worklet';
  return clampFraction(repProgress / STROKE_TRAVEL_FRACTION);
}

export function getStrokeMarkerOpacity(repProgress: number): number {
  'worklet';
  return clampFraction((1 - repProgress) / (1 - STROKE_TRAVEL_FRACTION));
}

/** Rises from 0 to 1 while the point is pressed, and falls to 0 while it is released. */
export function getPressure(repProgress: number): number {
  'worklet';
  return clampFraction(
    Math.min(repProgress / PRESS_FRACTION, (1 - repProgress) / (1 - PRESS_FRACTION)),
  );
}
