import { getElement } from './arrayElement';
import { getDistance, interpolatePoint, type Point } from './point';

const SAMPLES_PER_SPAN = 6;
const CURVE_SEGMENT_COUNT = 24;

/** Returns the tangent at `point`, scaled to `spanLength` so that a short span cannot overshoot. */
function getTangent(previous: Point, point: Point, next: Point, spanLength: number): Point {
  'worklet';
  const scale =
    spanLength === 0 ? 0 : spanLength / (getDistance(previous, point) + getDistance(point, next));
  return { x: (next.x - previous.x) * scale, y: (next.y - previous.y) * scale };
}

/** Evaluates one coordinate of a cubic Hermite span at `t` in [0, 1]. */
function evaluateHermite(
  start: number,
  startSlope: number,
  end: number,
  endSlope: number,
  t: number,
): number {
  'worklet';
  const quadratic = 3 * (end - start) - 2 * startSlope - endSlope;
  const cubic = 2 * (start - end) + startSlope + endSlope;
  return start + t * (startSlope + t * (quadratic + t * cubic));
}

function sampleSpline(controlPoints: readonly Point[]): Point[] {
  'worklet';
  const samples = [getElement(controlPoints, 0)];
  for (let index = 1; index < controlPoints.length; index++) {
    const start = getElement(controlPoints, index - 1);
    const end = getElement(controlPoints, index);
    const spanLength = getDistance(start, end);
    const startTangent = getTangent(controlPoints[index - 2] ?? start, start, end, spanLength);
    const endTangent = getTangent(start, end, controlPoints[index + 1] ?? end, spanLength);
    for (let sampleIndex = 1; sampleIndex <= SAMPLES_PER_SPAN; sampleIndex++) {
      const t = sampleIndex / SAMPLES_PER_SPAN;
      samples.push({
        x: evaluateHermite(start.x, startTangent.x, end.x, endTangent.x, t),
        y: evaluateHermite(start.y, startTangent.y, end.y, endTangent.y, t),
      });
    }
  }
  return samples;
}

export function getPolylineLength(polyline: readonly Point[]): number {
  'worklet';
  let length = 0;
  for (let index = 1; index < polyline.length; index++) {
    length += getDistance(getElement(polyline, index - 1), getElement(polyline, index));
  }
  return length;
}

function resampleEvenly(polyline: readonly Point[]): Point[] {
  'worklet';
  const interval = getPolylineLength(polyline) / CURVE_SEGMENT_COUNT;
  const samples = [getElement(polyline, 0)];
  let distanceToNextSample = interval;

  for (let index = 1; index < polyline.length; index++) {
    const start = getElement(polyline, index - 1);
    const end = getElement(polyline, index);
    const segmentLength = getDistance(start, end);
    while (distanceToNextSample < segmentLength && samples.length < CURVE_SEGMENT_COUNT) {
      samples.push(interpolatePoint(start, end, distanceToNextSample / segmentLength));
      distanceToNextSample += interval;
    }
    distanceToNextSample -= segmentLength;
  }
  samples.push(getElement(polyline, polyline.length - 1));
  return samples;
}

/** Returns evenly spaced points on a smooth curve through `controlPoints`. */
export function sampleCurve(controlPoints: readonly Point[]): Point[] {
  'worklet';
  return resampleEvenly(sampleSpline(controlPoints));
}

/** Returns the point at `fraction` (0 to 1) of the length of an evenly sampled `curve`. */
export function getCurvePoint(curve: readonly Point[], fraction: number): Point {
  'worklet';
  const position = fraction * (curve.length - 1);
  const index = Math.min(Math.floor(position), curve.length - 2);
  return interpolatePoint(getElement(curve, index), getElement(curve, index + 1), position - index);
}

/** Returns the first `fraction` (0 to 1) of an evenly sampled `curve`. */
export function truncateCurve(curve: readonly Point[], fraction: number): Point[] {
  'worklet';
  const pointCount = Math.floor(fraction * (curve.length - 1)) + 1;
  return [...curve.slice(0, pointCount), getCurvePoint(curve, fraction)];
}
