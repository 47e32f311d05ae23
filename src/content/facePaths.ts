import type { FacePath } from '@/face/facePath';
import { LANDMARKS } from '@/face/landmarks';

import { ACUPOINT_IDS, type AcupointId } from './acupointIds';

interface PathDefinition {
  readonly motionType: FacePath['motionType'];
  readonly landmarkNames: readonly string[];
  readonly direction?: FacePath['direction'];
}

function defineStroke(...landmarkNames: string[]): PathDefinition {
  return { motionType: 'stroke', landmarkNames };
}

function defineCircle(landmarkName: string): PathDefinition {
  return { motionType: 'circle', landmarkNames: [landmarkName] };
}

const MOVEMENTS = {
  jawline: defineStroke('chinCenter', 'chinOuter', 'jawMiddle', 'ST6', 'earFront'),
  masseterCircles: defineCircle('ST6'),
  masseter: { ...defineStroke('ST7', 'jawRear', 'ST6'), direction: 'reverse' },
  lowerLip: defineStroke('CV24', 'lowerLipOuter', 'ST4'),
  upperLip: defineStroke('GV26', 'LI19', 'upperLipOuter', 'ST4'),
  smileLine: defineStroke('ST4', 'nasolabial', 'LI20'),
  lowerCheek: defineStroke('ST4', 'cheekLowerInner', 'cheekLowerOuter', 'earFront'),
  cheekCircles: defineCircle('SI18'),
  cheekbone: defineStroke('LI20', 'cheekInner', 'cheekCenter', 'cheekOuter', 'GB3'),
  underEye: defineStroke('underEyeInner', 'underEyeMiddle', 'underEyeOuter', 'templeLower'),
  brow: defineStroke('BL2', 'EX-HN4', 'TE23', 'EX-HN5'),
  templeCircles: defineCircle('EX-HN5'),
  foreheadUpwardCenter: defineStroke('EX-HN3', 'foreheadCenter', 'foreheadTop'),
  foreheadUpwardSide: defineStroke('EX-HN4', 'GB14', 'foreheadTopInner'),
  foreheadOutward: defineStroke('foreheadCenter', 'GB14', 'foreheadOuter', 'templeUpper', 'EX-HN5'),
} satisfies Record<string, PathDefinition>;

export type MovementId = keyof typeof MOVEMENTS;

/** A movement on both sides, a movement on one side, or a press on an acupoint. */
export type FacePathId = MovementId | `${MovementId}.${'left' | 'right'}` | AcupointId;

function getLandmarkId(landmarkName: string): number {
  const landmark = LANDMARKS.find(({ name, side }) => name === landmarkName && side !== 'right');
  if (!landmark) throw new Error(`Unknown landmark name: ${landmarkName}`);
  return landmark.id;
}

function createFacePath(id: string, side: FacePath['side'], definition: PathDefinition): FacePath {
  const { motionType, landmarkNames, direction = 'forward' } = definition;
  return { id, motionType, landmarkIds: landmarkNames.map(getLandmarkId), side, direction };
}

const FACE_PATHS: readonly FacePath[] = [
  ...Object.entries(MOVEMENTS).flatMap(([movementId, definition]) => [
    createFacePath(movementId, 'both', definition),
    createFacePath(`${movementId}.left`, 'left', definition),
    createFacePath(`${movementId}.right`, 'right', definition),
  ]),
  ...ACUPOINT_IDS.map((acupointId) =>
    createFacePath(acupointId, 'both', { motionType: 'press', landmarkNames: [acupointId] }),
  ),
];

/** Returns the same object for every call with the same `pathId`. */
export function getFacePath(pathId: FacePathId): FacePath {
  const path = FACE_PATHS.find(({ id }) => id === pathId);
  if (!path) throw new Error(`Unknown pathId: ${pathId}`);
  return path;
}
