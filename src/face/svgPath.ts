import type { Point } from './point';

const ARROWHEAD_HALF_ANGLE = Math.PI / 4.5;

function roundCoordinate(value: number): number {
  'worklet';
  return Math.round(value * 10) / 10;
}

function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

export function formatPolyline(points: readonly Point[]): string {
  'worklet';
  return `M${points.map(formatPoint).join('L')}`;
}

/** With round caps, this segment renders as a disc whose diameter is the stroke width. */
export function formatDot(center: Point): string {
  'worklet';
  return `M${formatPoint(center)}h0.01`;
}

export function formatCircle(center: Point, radius: number): string {
  'worklet';
  const roundedRadius = roundCoordinate(radius);
  const start = formatPoint({ x: center.x - roundedRadius, y: center.y });
  const arc = `a${roundedRadius} ${roundedRadius} 0 1 0`;
  return `M${start}${arc} ${2 * roundedRadius} 0${arc} ${-2 * roundedRadius} 0`;
}

/** Formats an open arrowhead at `tip` that points away from `tail`. */
export function formatArrowhead(tail: Point, tip: Point, length: number): string {
  'worklet';
  const angle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const getCorner = (angleOffset: number): Point => ({
    x: tip.x + length * Math.cos(angle + angleOffset),
    y: tip.y + length * Math.sin(angle + angleOffset),
  });
  return formatPolyline([getCorner(-ARROWHEAD_HALF_ANGLE), tip, getCorner(ARROWHEAD_HALF_ANGLE)]);
}
