import type { FacePath } from './facePath';
import { getLandmark, LANDMARKS } from './landmarks';
import type { Point, Size } from './point';

const DIAGRAM_ASPECT_RATIO = 1500 / 1800;

/** The visible rows of the diagram, as fractions of its height. The midline is always centered. */
export interface DiagramCrop {
  readonly top: number;
  readonly bottom: number;
}

/** The position and size of the whole image, relative to the view that crops it. */
export interface DiagramFrame extends Point, Size {}

export const DIAGRAM_CROPS = {
  portrait: { top: 0, bottom: 1 },
  head: { top: 0.08, bottom: 0.85 },
  face: { top: 0.17, bottom: 0.83 },
} as const satisfies Record<string, DiagramCrop>;

/** Returns a crop that is centered on `path` and shows `heightFraction` of the diagram. */
export function getPathCrop(path: FacePath, heightFraction: number): DiagramCrop {
  const rows = path.landmarkIds.map((landmarkId) => getLandmark(landmarkId).diagramY);
  const center = (Math.min(...rows) + Math.max(...rows)) / 2;
  const { head } = DIAGRAM_CROPS;
  const top = Math.max(
    head.top,
    Math.min(center - heightFraction / 2, head.bottom - heightFraction),
  );
  return { top, bottom: top + heightFraction };
}

/** Scales the diagram so that `crop` fills the height of `viewSize`. */
export function getDiagramFrame(crop: DiagramCrop, viewSize: Size): DiagramFrame {
  const height = viewSize.height / (crop.bottom - crop.top);
  const width = height * DIAGRAM_ASPECT_RATIO;
  return { x: (viewSize.width - width) / 2, y: -crop.top * height, width, height };
}

/** Returns the diagram's landmarks in view coordinates, indexed by landmark ID. */
export function getDiagramLandmarks(frame: DiagramFrame): Point[] {
  return LANDMARKS.map(({ diagramX, diagramY }) => ({
    x: frame.x + diagramX * frame.width,
    y: frame.y + diagramY * frame.height,
  }));
}
