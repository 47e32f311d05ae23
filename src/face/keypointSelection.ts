import { getElement } from './arrayElement';
import type { DetectorLayout, PointSelector } from './detectorLayouts';
import { KEYPOINTS } from './faceTemplate';
import { CHIN_ID, NASION_ID } from './landmarks';
import { subtractOffset, transformOffset } from './offset';
import { interpolatePoint, type Point } from './point';

/** Flat `[x0, y0, x1, y1, ...]` arrays by region name. */
type Regions = Readonly<Partial<Record<string, readonly number[]>>>;

// A larger roll indicates an image that is rotated relative to the preview.
const MAX_ROLL_RADIANS = Math.PI / 3;

const LEFT_EYE_OUTER_ID = 0;
const RIGHT_EYE_OUTER_ID = 1;
const NOSE_TIP_ID = 13;

function hasValidRegions(regions: Regions, layout: DetectorLayout): boolean {
  return Object.entries(layout.pointCounts).every(([regionName, pointCount]) => {
    const coordinates = regions[regionName];
    return coordinates?.length === pointCount * 2 && coordinates.every(Number.isFinite);
  });
}

function readPoint(coordinates: readonly number[], pointIndex: number): Point {
  return {
    x: getElement(coordinates, pointIndex * 2),
    y: getElement(coordinates, pointIndex * 2 + 1),
  };
}

function selectPoint(regions: Regions, selector: PointSelector): Point {
  const [regionName, pointIndex, secondIndex] = selector;
  const coordinates = regions[regionName] ?? [];
  const point = readPoint(coordinates, pointIndex);
  if (secondIndex === undefined) return point;
  return interpolatePoint(point, readPoint(coordinates, secondIndex), 0.5);
}

/** Returns the slope angle of the eye line, which does not depend on the order of the eyes. */
function getRollRadians(points: readonly Point[]): number {
  const eyeLine = subtractOffset(
    getElement(points, RIGHT_EYE_OUTER_ID),
    getElement(points, LEFT_EYE_OUTER_ID),
  );
  return Math.atan(eyeLine.y / eyeLine.x);
}

/**
 * Returns, for each landmark ID, the index of its point. Geometry decides the sides and the order
 * of the nose bridge, because the detectors do not define either for a mirrored image.
 */
function getGeometricOrder(uprightPoints: readonly Point[]): number[] {
  const indices = KEYPOINTS.map(({ id, mirrorId, side }) => {
    const isLeftOfMirror = getElement(uprightPoints, id).x < getElement(uprightPoints, mirrorId).x;
    return isLeftOfMirror === (side === 'left') ? id : mirrorId;
  });
  if (getElement(uprightPoints, NASION_ID).y > getElement(uprightPoints, NOSE_TIP_ID).y) {
    indices[NASION_ID] = NOSE_TIP_ID;
    indices[NOSE_TIP_ID] = NASION_ID;
  }
  return indices;
}

/** Returns the keypoints by landmark ID, or null for invalid regions or an implausible roll. */
export function selectKeypoints(regions: Regions, layout: DetectorLayout): Point[] | null {
  if (!hasValidRegions(regions, layout)) return null;

  const points = layout.selectors.map((selector) => selectPoint(regions, selector));
  const rollRadians = getRollRadians(points);
  const uprightPoints = points.map((point) => transformOffset(point, 1, -rollRadians));
  const isChinBelowEyes =
    getElement(uprightPoints, CHIN_ID).y > getElement(uprightPoints, LEFT_EYE_OUTER_ID).y;
  if (!isChinBelowEyes || Math.abs(rollRadians) > MAX_ROLL_RADIANS) return null;

  return getGeometricOrder(uprightPoints).map((index) => getElement(points, index));
}
