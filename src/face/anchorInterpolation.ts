import { getElement } from './arrayElement';
import type { OverlayAnchors } from './overlayAnchors';
import { interpolatePoint } from './point';

// After a longer interval, the previous frame gives no valid estimate of the velocity.
const MAX_INTERPOLATED_INTERVAL_MS = 200;
// Moving to each frame over one interval trails a frame-by-frame display by half an interval on
// average. Extrapolating the target by that half removes the added lag.
const EXTRAPOLATION_FRACTION = 0.5;

interface AnchorFrame {
  readonly anchors: OverlayAnchors;
  readonly timestampMs: number;
}

/** The movement of the overlay from the arrival of `frame` until the next frame. */
export interface AnchorTransition {
  readonly frame: AnchorFrame;
  readonly from: OverlayAnchors;
  readonly to: OverlayAnchors;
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

function getAnchorsAt(
  { from, to, durationMs }: AnchorTransition,
  elapsedMs: number,
): OverlayAnchors {
  return elapsedMs < durationMs ? interpolateAnchors(from, to, elapsedMs / durationMs) : to;
}

/** Continues from the position that `previous` has reached. Both must belong to the same path. */
export function createAnchorTransition(
  frame: AnchorFrame,
  previous?: AnchorTransition,
): AnchorTransition {
  const intervalMs = frame.timestampMs - (previous?.frame.timestampMs ?? 0);
  if (!previous || intervalMs > MAX_INTERPOLATED_INTERVAL_MS) {
    return { frame, from: frame.anchors, to: frame.anchors, durationMs: 0 };
  }
  return {
    frame,
    from: getAnchorsAt(previous, intervalMs),
    to: interpolateAnchors(previous.frame.anchors, frame.anchors, 1 + EXTRAPOLATION_FRACTION),
    durationMs: intervalMs,
  };
}
