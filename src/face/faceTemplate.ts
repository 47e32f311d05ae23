import { INTEROCULAR_DISTANCE_MM, LANDMARKS } from './landmarks';
import { scaleVector } from './vector3';

/** The landmarks that both detectors report. They have the lowest IDs, so index and ID are equal. */
export const KEYPOINTS = LANDMARKS.filter(({ kind }) => kind === 'keypoint');

/** Positions on the mean face in interocular distances, indexed by landmark ID. */
export const TEMPLATE_POSITIONS = LANDMARKS.map((landmark) =>
  scaleVector(landmark, 1 / INTEROCULAR_DISTANCE_MM),
);
