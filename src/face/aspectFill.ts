import type { Point, Size } from './point';

/** Maps image pixels into a view that shows the image centered and scaled to cover it. */
export function applyAspectFill(
  points: readonly Point[],
  imageSize: Size,
  viewSize: Size,
): Point[] {
  const scale = Math.max(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  const offsetX = (viewSize.width - imageSize.width * scale) / 2;
  const offsetY = (viewSize.height - imageSize.height * scale) / 2;
  return points.map(({ x, y }) => ({ x: x * scale + offsetX, y: y * scale + offsetY }));
}
