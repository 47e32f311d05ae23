import type { Landmark } from '@/face/landmarks';
import { addOffset, transformOffset } from '@/face/offset';
import type { Point, Size } from '@/face/point';

const DIAGRAM_ASPECT_RATIO = 1500 / 1800;
const DIAGRAM_HAIRLINE_Y = 0.185;
const DIAGRAM_CHIN_Y = 0.7715;

// The face spans the space between the session's top bar and its bottom panel.
const HAIRLINE_VIEW_FRACTION = 0.21;
const CHIN_VIEW_FRACTION = 0.68;
const MIN_SPACE_BELOW_CHIN = 220;

/** The position of the face diagram in the view; scale and roll apply around its center. */
interface DiagramPose {
  readonly center: Point;
  readonly scale: number;
  readonly rollRadians: number;
}

/** Returns the size of the face diagram at scale 1. */
export function getDiagramSize(viewSize: Size): Size {
  'worklet';
  const chinY = Math.min(
    viewSize.height * CHIN_VIEW_FRACTION,
    viewSize.height - MIN_SPACE_BELOW_CHIN,
  );
  const faceHeight = chinY - viewSize.height * HAIRLINE_VIEW_FRACTION;
  const height = faceHeight / (DIAGRAM_CHIN_Y - DIAGRAM_HAIRLINE_Y);
  return { width: height * DIAGRAM_ASPECT_RATIO, height };
}

function getOscillation(timeMs: number, periodMs: number, amplitude: number): number {
  'worklet';
  return amplitude * Math.sin((2 * Math.PI * (timeMs % periodMs)) / periodMs);
}

/** The head movement that the fake tracker replays and the fake preview draws. */
export function getDiagramPose(viewSize: Size, timeMs: number): DiagramPose {
  'worklet';
  const { height } = getDiagramSize(viewSize);
  const restY = viewSize.height * HAIRLINE_VIEW_FRACTION + height * (0.5 - DIAGRAM_HAIRLINE_Y);
  return {
    center: {
      x: viewSize.width / 2 + getOscillation(timeMs, 8000, height * 0.018),
      y: restY + getOscillation(timeMs, 6000, height * 0.008),
    },
    scale: 1 + getOscillation(timeMs, 12000, 0.015),
    rollRadians: getOscillation(timeMs, 8000, 0.05),
  };
}

/** Returns the view coordinates at which the fake preview draws `landmarks` at `timeMs`. */
export function getReplayPoints(
  landmarks: readonly Landmark[],
  viewSize: Size,
  timeMs: number,
): Point[] {
  const { width, height } = getDiagramSize(viewSize);
  const { center, scale, rollRadians } = getDiagramPose(viewSize, timeMs);
  return landmarks.map(({ diagramX, diagramY }) => {
    const offset = { x: (diagramX - 0.5) * width, y: (diagramY - 0.5) * height };
    return addOffset(center, transformOffset(offset, scale, rollRadians));
  });
}
