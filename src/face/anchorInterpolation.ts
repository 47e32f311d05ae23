import { getElement } from './arrayElement';
import type { OverlayAnchors } from './overlayAnchors';
import { interpolatePoint } from './point';

// After a longer interval the previous frame says nothing about the current velocity.
const MAX_INTERPOLATED_INTERVAL_MS = 200;
// Moving to each frame over one interval trails a frame-by-frame display by half an interval on
// average. Extrapolating the target by that half removes the added lag.
const EXTRAPOLATION_FRACTION = 0.5;

export interface AnchorFrame {
  readonly anchors: OverlayAnchors;
  readonly timestampMs: number;
}

interface AnchorTransition {
  readonly target: OverlayAnchors;
  /** 0 when the overlay jumps to `target`. */
  readonly durationMs: number;
}

/** `from` and `to` must belong to the same path. A `fraction` above 1 extrapolates. */
export function interpolateAnchors(
  from: OverlayAnchors,
  to: OverlayAnchors,
  fraction: number,
): OverlayAnchors {
  'worklet';
  return {
    motionType: to.motionType,
    pixelsPerMm: from.pixelsPerMm + (to.pixelsPerMm - from.pixelsPerMm) * fraction,
    pointsPerSide: to.pointsPerSide.map((points, sideIndex) => {
      const fromPoints = getElement(from.pointsPerSide, sideIndex);
      return points.map((point, index) =>
        interpolatePoint(getElement(fromPoints, index), point, fraction),
      );
    }),
  };
}

/** Returns the movement that the overlay makes between `frame` and the frame after it. */
export function getAnchorTransition(
  frame: AnchorFrame,
  previousFrame?: AnchorFrame,
): AnchorTransition {
  const intervalMs = previousFrame ? frame.timestampMs - previousFrame.timestampMs : 0;
  if (!previousFrame || intervalMs > MAX_INTERPOLATED_INTERVAL_MS) {
    return { target: frame.anchors, durationMs: 0 };
  }
  return {
    target: interpolateAnchors(previousFrame.anchors, frame.anchors, 1 + EXTRAPOLATION_FRACTION),
    durationMs: intervalMs,
  };
}
