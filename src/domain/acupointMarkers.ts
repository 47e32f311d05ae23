import { type Acupoint, ACUPOINTS } from '@/content/acupoints';
import { getElement } from '@/face/arrayElement';
import { type DiagramCrop, type DiagramFrame, getDiagramLandmarks } from '@/face/diagram';
import { getLandmarkIdsPerSide } from '@/face/facePath';
import { getDistance, type Point } from '@/face/point';

export const MAP_CROP: DiagramCrop = { top: 0.1, bottom: 0.82 };

/** In view coordinates. */
const MAX_TAP_DISTANCE = 32;

export interface AcupointMarker extends Point {
  readonly acupoint: Acupoint;
}

/** Returns the view coordinates of every point: one marker on the midline, otherwise two. */
export function getAcupointMarkers(frame: DiagramFrame): AcupointMarker[] {
  const landmarks = getDiagramLandmarks(frame);
  return ACUPOINTS.flatMap((acupoint) =>
    getLandmarkIdsPerSide(acupoint.path)
      .flat()
      .map((landmarkId) => ({ ...getElement(landmarks, landmarkId), acupoint })),
  );
}

/** Returns undefined when no marker is within MAX_TAP_DISTANCE of `position`. */
export function findNearestAcupoint(
  markers: readonly AcupointMarker[],
  position: Point,
): Acupoint | undefined {
  const [nearestMarker] = markers
    .filter((marker) => getDistance(marker, position) <= MAX_TAP_DISTANCE)
    .sort((first, second) => getDistance(first, position) - getDistance(second, position));
  return nearestMarker?.acupoint;
}
