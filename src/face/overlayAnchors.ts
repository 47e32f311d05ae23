import { getElement } from './arrayElement';
import { type FacePath, getLandmarkIdsPerSide, type MotionType } from './facePath';
import { CHIN_ID, getLandmark, LANDMARKS, NASION_ID } from './landmarks';
import { getDistance, type Point } from './point';

const ORBIT_RADIUS_MM = 10;
const ORBIT_SEGMENT_COUNT = 12;

/** The part of a frame that the UI thread needs to draw one path, in view coordinates. */
export interface OverlayAnchors {
  readonly motionType: MotionType;
  /** Each side's control points in the order of travel; a press has one. */
  readonly pointsPerSide: readonly (readonly Point[])[];
  readonly pixelsPerMm: number;
}

/** A vertical distance, which stays constant when the head turns to one side. */
function getFaceHeight(landmarks: readonly Point[]): number {
  return getDistance(getElement(landmarks, NASION_ID), getElement(landmarks, CHIN_ID));
}

/** Returns a closed ring of points that starts and ends above `center`. */
function getOrbitPoints(center: Point, radius: number, isClockwise: boolean): Point[] {
  return Array.from({ length: ORBIT_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = ((isClockwise ? 2 : -2) * Math.PI * index) / ORBIT_SEGMENT_COUNT;
    return { x: center.x + radius * Math.sin(angle), y: center.y - radius * Math.cos(angle) };
  });
}

/** `landmarks` is indexed by landmark ID, from the face tracker or from the diagram. */
export function getOverlayAnchors(path: FacePath, landmarks: readonly Point[]): OverlayAnchors {
  const pixelsPerMm = getFaceHeight(landmarks) / getFaceHeight(LANDMARKS);
  const pointsPerSide = getLandmarkIdsPerSide(path).map((landmarkIds) => {
    if (path.motionType !== 'circle') return landmarkIds.map((id) => getElement(landmarks, id));

    const centerId = getElement(landmarkIds, 0);
    const isRightSide = getLandmark(centerId).side === 'right';
    const isClockwise = path.direction === 'forward' ? isRightSide : !isRightSide;
    return getOrbitPoints(
      getElement(landmarks, centerId),
      ORBIT_RADIUS_MM * pixelsPerMm,
      isClockwise,
    );
  });
  return { motionType: path.motionType, pointsPerSide, pixelsPerMm };
}
