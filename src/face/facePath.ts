import { getLandmark } from './landmarks';

export type MotionType = 'stroke' | 'circle' | 'press';

export interface FacePath {
  readonly id: string;
  readonly motionType: MotionType;
  /** Left-side or midline landmarks: two or more for a stroke, one for a circle or a press. */
  readonly landmarkIds: readonly number[];
  readonly side: 'left' | 'right' | 'both';
  /** A forward circle moves outward at its top; a forward stroke follows `landmarkIds`. */
  readonly direction: 'forward' | 'reverse';
}

/** Returns the landmark IDs of each side that `path` covers, in the order of travel. */
export function getLandmarkIdsPerSide(path: FacePath): (readonly number[])[] {
  const leftIds = path.direction === 'forward' ? path.landmarkIds : [...path.landmarkIds].reverse();
  const rightIds = leftIds.map((landmarkId) => getLandmark(landmarkId).mirrorId);
  const isOnMidline = leftIds.every((landmarkId, index) => landmarkId === rightIds[index]);

  if (path.side === 'left' || isOnMidline) return [leftIds];
  return path.side === 'right' ? [rightIds] : [leftIds, rightIds];
}
