import type { Point } from './point';

export function addOffset(point: Point, offset: Point): Point {
  return { x: point.x + offset.x, y: point.y + offset.y };
}

export function subtractOffset(point: Point, offset: Point): Point {
  return { x: point.x - offset.x, y: point.y - offset.y };
}

export function getOffsetLength(offset: Point): number {
  return Math.hypot(offset.x, offset.y);
}

/** Scales `offset` and rotates it, clockwise on screen for positive `angleRadians`. */
export function transformOffset(offset: Point, scale: number, angleRadians: number): Point {
  const cosine = scale * Math.cos(angleRadians);
  const sine = scale * Math.sin(angleRadians);
  return { x: cosine * offset.x - sine * offset.y, y: sine * offset.x + cosine * offset.y };
}
