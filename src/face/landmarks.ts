import { getElement } from './arrayElement';
import landmarkTable from './landmarkTable.json';

export interface Landmark {
  /** Index in LANDMARKS. */
  readonly id: number;
  readonly name: string;
  /** `left`, `right` or `center`, as seen in a mirror. */
  readonly side: string;
  /** `keypoint`, `acupoint` or `waypoint`. */
  readonly kind: string;
  /** ID of the same landmark on the other side; equal to `id` on the midline. */
  readonly mirrorId: number;
  /** Millimeters on the mean face: x right, y down, z toward the camera. */
  readonly x: number;
  readonly y: number;
  readonly z: number;
  /** Fractions of the face diagram's width and height. */
  readonly diagramX: number;
  readonly diagramY: number;
}

/** Distance between the eye centers of the mean face. */
export const INTEROCULAR_DISTANCE_MM = 63;

export const NASION_ID = 12;
export const CHIN_ID = 21;

export const LANDMARKS: readonly Landmark[] = landmarkTable;

export function getLandmark(landmarkId: number): Landmark {
  return getElement(LANDMARKS, landmarkId);
}
