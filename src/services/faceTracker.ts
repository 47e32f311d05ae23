import type { Point, Size } from '@/face/point';

export const FACE_LOST_TIMEOUT_MS = 2000;

/** The mounted camera preview whose frames are analyzed. */
export interface TrackingTarget {
  readonly viewTag: number;
  readonly viewSize: Size;
}

/** `onFrame` and `onLost` return an unsubscribe function. */
export interface FaceTracker {
  supported: () => boolean;
  /** Starts tracking, or replaces the current target. Rejects when the preview cannot be read. */
  start: (target: TrackingTarget) => Promise<void>;
  /** Releases the camera output and the timers, and keeps the face shape for the next `start`. */
  stop: () => Promise<void>;
  /** Discards the face shape learned from previous frames. */
  reset: () => void;
  /** Reports each frame that has a face: points in view coordinates, indexed by landmark ID. */
  onFrame: (listener: (landmarks: readonly Point[]) => void) => () => void;
  /** Reports once when FACE_LOST_TIMEOUT_MS has passed since the last face or since `start`. */
  onLost: (listener: () => void) => () => void;
}
