import type { Point } from '@/face/point';
import type { FaceTrackerFrame, MlKitRegionName, VisionRegionName } from '@modules/face-tracker';

// Schematic faces in the millimeters of the mean face. Each region is a line or an ellipse traced
// in its detector's point order, independently of the selector tables under test.

type Pair = readonly [x: number, y: number];

function traceLine([fromX, fromY]: Pair, [toX, toY]: Pair, pointCount: number): Point[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    x: fromX + ((toX - fromX) * index) / (pointCount - 1),
    y: fromY + ((toY - fromY) * index) / (pointCount - 1),
  }));
}

/** Angles are in degrees, clockwise from the right; both ends are included. */
function traceArc(center: Pair, radii: Pair, [from, to]: Pair, pointCount: number): Point[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const radians = ((from + ((to - from) * index) / (pointCount - 1)) * Math.PI) / 180;
    return {
      x: center[0] + radii[0] * Math.cos(radians),
      y: center[1] + radii[1] * Math.sin(radians),
    };
  });
}

export const VISION_FACE: Record<VisionRegionName, Point[]> = {
  faceContour: traceArc([0, -11], [73, 103], [0, 180], 17),
  leftEye: traceArc([-33, -26], [15, 4], [180, 480], 6),
  rightEye: traceArc([33, -26], [15, 4], [0, -300], 6),
  leftEyebrow: [...traceLine([-62, -46], [-17, -52], 3), ...traceLine([-17, -46], [-62, -40], 3)],
  rightEyebrow: [...traceLine([62, -46], [17, -52], 3), ...traceLine([17, -46], [62, -40], 3)],
  nose: traceArc([0, 12], [20, 9], [270, -45], 8),
  noseCrest: [...traceLine([0, -33], [0, 6], 4), ...traceLine([-12, 8], [12, 8], 2)],
  outerLips: [
    ...traceArc([0, 46], [28, 10], [202.5, 360], 8),
    ...traceArc([0, 46], [28, 10], [30, 180], 6),
  ],
};

export const ML_KIT_FACE: Record<MlKitRegionName, Point[]> = {
  FACE: traceArc([0, 10], [71, 82], [-90, 260], 36),
  LEFT_EYE: traceArc([-33, -26], [15, 4], [180, 517.5], 16),
  RIGHT_EYE: traceArc([33, -26], [15, 4], [180, 517.5], 16),
  LEFT_EYEBROW_TOP: traceLine([-62, -46], [-17, -52], 5),
  RIGHT_EYEBROW_TOP: traceLine([62, -46], [17, -52], 5),
  NOSE_BRIDGE: traceLine([0, -33], [0, 6], 2),
  NOSE_BOTTOM: traceLine([-20, 19], [20, 19], 3),
  UPPER_LIP_TOP: traceArc([0, 46], [28, 10], [180, 360], 11),
  LOWER_LIP_BOTTOM: traceArc([0, 46], [28, 10], [18, 162], 9),
};

/** Flattens `face` into the native module's format, mapping each point with `transformPoint`. */
export function createRegions(
  face: Record<string, Point[]>,
  transformPoint = (point: Point) => point,
): FaceTrackerFrame['regions'] {
  return Object.fromEntries(
    Object.entries(face).map(([regionName, points]) => [
      regionName,
      points.map(transformPoint).flatMap(({ x, y }) => [x, y]),
    ]),
  );
}
