import { type DiagramFrame, getDiagramFrame, getDiagramLandmarks } from '@/face/diagram';
import { addOffset, subtractOffset, transformOffset } from '@/face/offset';
import type { Point, Size } from '@/face/point';

const HAIRLINE_TO_CHIN_CROP = { top: 0.185, bottom: 0.7715 };

// The face spans the space between the session's top bar and its bottom panel.
const HAIRLINE_VIEW_FRACTION = 0.21;
const CHIN_VIEW_FRACTION = 0.68;
const MIN_SPACE_BELOW_CHIN = 210;

/** Scale and roll apply around the center of the view. */
interface HeadTransform {
  readonly translation: Point;
  readonly scale: number;
  readonly rollRadians: number;
}

/** Returns the frame of the face diagram before the head transform. */
export function getRestingFrame({ width, height }: Size): DiagramFrame {
  const hairlineY = height * HAIRLINE_VIEW_FRACTION;
  const chinY = Math.min(height * CHIN_VIEW_FRACTION, height - MIN_SPACE_BELOW_CHIN);
  const frame = getDiagramFrame(HAIRLINE_TO_CHIN_CROP, { width, height: chinY - hairlineY });
  return { ...frame, y: frame.y + hairlineY };
}

function getOscillation(timeMs: number, periodMs: number, amplitude: number): number {
  'worklet';
  return amplitude * Math.sin((2 * Math.PI * (timeMs % periodMs)) / periodMs);
}

/** The head movement that the fake tracker replays and the fake preview draws. */
export function getHeadTransform(timeMs: number): HeadTransform {
  'worklet';
  return {
    translation: { x: getOscillation(timeMs, 8000, 10), y: getOscillation(timeMs, 6000, 5) },
    scale: 1 + getOscillation(timeMs, 12_000, 0.015),
    rollRadians: getOscillation(timeMs, 8000, 0.05),
  };
}

/** Returns the view coordinates at which the fake preview draws each landmark at `timeMs`. */
export function getReplayLandmarks(viewSize: Size, timeMs: number): Point[] {
  const { translation, scale, rollRadians } = getHeadTransform(timeMs);
  const viewCenter = { x: viewSize.width / 2, y: viewSize.height / 2 };
  const movedCenter = addOffset(viewCenter, translation);
  return getDiagramLandmarks(getRestingFrame(viewSize)).map((point) =>
    addOffset(movedCenter, transformOffset(subtractOffset(point, viewCenter), scale, rollRadians)),
  );
}
