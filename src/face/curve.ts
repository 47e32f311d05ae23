import { getElement } from './arrayElement';
import { getDistance, interpolatePoint, type Point } from './point';

const SAMPLES_PER_SPAN = 6;
const CURVE_SEGMENT_COUNT = 24;

/** Evaluates one coordinate of the Catmull-Rom span from `start` to `end` at `t` in [0, 1]. */
function evaluateCatmullRom(
  before: number,
  start: number,
  end: number,
  after: number,
  t: number,
): number {
  'worklet';
  const linear = end - before;
  const quadratic = 2 * before - 5 * start + 4 * end - after;
  const cubic = 3 * (start - end) + after - before;
  return start + 0.5 * t * (linear + t * (quadratic + t * cubic));
}

function sampleSpline(controlPoints: readonly Point[]): Point[] {
  'worklet';
  const samples = [getElement(controlPoints, 0)];
  for (let index = 1; index < controlPoints.length; index++) {
    const start = getElement(controlPoints, index - 1);
    const end = getElement(controlPoints, index);
    const before = controlPoints[index - 2] ?? start;
    const after = controlPoints[index + 1] ?? end;
    for (let sampleIndex = 1; sampleIndex <= SAMPLES_PER_SPAN; sampleIndex++) {
      const t = sampleIndex / SAMPLES_PER_SPAN;
      samples.push({
        x: evaluateCatmullRom(before.x, start.x, end.x, after.x, t),
        y: evaluateCatmullRom(before.y, start.y, end.y, after.y, t),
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
