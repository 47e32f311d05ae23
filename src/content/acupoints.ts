import { getElement } from '@/face/arrayElement';
import type { FacePath } from '@/face/facePath';
import { getLandmark } from '@/face/landmarks';
import type { TranslationKey } from '@/i18n/translations';

import { ACUPOINT_IDS, type AcupointId } from './acupointIds';
import { type AcupointNames, getAcupointAliases, getAcupointNames } from './acupointNames';
import { getFacePath } from './facePaths';

export const ACUPOINT_AREAS = ['brows', 'forehead', 'cheeks', 'mouth', 'jaw'] as const;
export type AcupointArea = (typeof ACUPOINT_AREAS)[number];

type Meridian =
  | 'bladder'
  | 'conceptionVessel'
  | 'extra'
  | 'gallbladder'
  | 'governorVessel'
  | 'largeIntestine'
  | 'smallIntestine'
  | 'stomach'
  | 'tripleEnergizer';

export interface Acupoint {
  readonly id: AcupointId;
  readonly nameKey: TranslationKey;
  /** The location in a few words, for list rows. */
  readonly summaryKey: TranslationKey;
  readonly locationKey: TranslationKey;
  /** The technique, or the reason that a reference-only point has none. */
  readonly detailKey: TranslationKey;
  readonly cautionKey: TranslationKey;
  /** Fractions of the face diagram, for the left-side or midline point. */
  readonly diagramX: number;
  readonly diagramY: number;
  /** One-based position among the map cards. */
  readonly mapOrder: number;
  readonly names: AcupointNames;
  readonly aliases: readonly string[];
  readonly meridian: Meridian;
  readonly area: AcupointArea;
  /** A routine may press the point, only glide over it, or must not use it. */
  readonly routineUse: 'press' | 'strokeWaypoint' | 'referenceOnly';
  /** Presses or strokes; null for a reference-only point. */
  readonly duration: { readonly reps: number; readonly tempoSec: number } | null;
  /** A press on both sides of the face, or on the midline. */
  readonly path: FacePath;
}

type Usage = Pick<Acupoint, 'routineUse' | 'duration'>;

const PRESS: Usage = { routineUse: 'press', duration: { reps: 3, tempoSec: 6 } };
const BRIEF_PRESS: Usage = { routineUse: 'press', duration: { reps: 2, tempoSec: 6 } };
const STROKE_WAYPOINT: Usage = { routineUse: 'strokeWaypoint', duration: { reps: 5, tempoSec: 3 } };
const REFERENCE_ONLY: Usage = { routineUse: 'referenceOnly', duration: null };

const ATTRIBUTES: Record<AcupointId, Pick<Acupoint, 'meridian' | 'area'> & Usage> = {
  'EX-HN3': { meridian: 'extra', area: 'brows', ...PRESS },
  'EX-HN5': { meridian: 'extra', area: 'brows', ...PRESS },
  LI20: { meridian: 'largeIntestine', area: 'cheeks', ...PRESS },
  BL2: { meridian: 'bladder', area: 'brows', ...PRESS },
  ST2: { meridian: 'stomach', area: 'cheeks', ...PRESS },
  ST6: { meridian: 'stomach', area: 'jaw', ...PRESS },
  GB14: { meridian: 'gallbladder', area: 'forehead', ...PRESS },
  'EX-HN4': { meridian: 'extra', area: 'brows', ...PRESS },
  TE23: { meridian: 'tripleEnergizer', area: 'brows', ...PRESS },
  BL1: { meridian: 'bladder', area: 'brows', ...BRIEF_PRESS },
  GB1: { meridian: 'gallbladder', area: 'brows', ...PRESS },
  ST3: { meridian: 'stomach', area: 'cheeks', ...PRESS },
  SI18: { meridian: 'smallIntestine', area: 'cheeks', ...PRESS },
  ST4: { meridian: 'stomach', area: 'mouth', ...PRESS },
  CV24: { meridian: 'conceptionVessel', area: 'mouth', ...PRESS },
  ST7: { meridian: 'stomach', area: 'jaw', ...PRESS },
  GV26: { meridian: 'governorVessel', area: 'mouth', ...BRIEF_PRESS },
  LI19: { meridian: 'largeIntestine', area: 'mouth', ...PRESS },
  'EX-HN8': { meridian: 'extra', area: 'cheeks', ...PRESS },
  'M-HN18': { meridian: 'extra', area: 'mouth', ...PRESS },
  ST5: { meridian: 'stomach', area: 'jaw', ...STROKE_WAYPOINT },
  GV24: { meridian: 'governorVessel', area: 'forehead', ...STROKE_WAYPOINT },
  ST8: { meridian: 'stomach', area: 'forehead', ...STROKE_WAYPOINT },
  GB3: { meridian: 'gallbladder', area: 'cheeks', ...STROKE_WAYPOINT },
  TE21: { meridian: 'tripleEnergizer', area: 'jaw', ...STROKE_WAYPOINT },
  SI19: { meridian: 'smallIntestine', area: 'jaw', ...STROKE_WAYPOINT },
  GB2: { meridian: 'gallbladder', area: 'jaw', ...STROKE_WAYPOINT },
  TE22: { meridian: 'tripleEnergizer', area: 'cheeks', ...REFERENCE_ONLY },
  TE17: { meridian: 'tripleEnergizer', area: 'jaw', ...REFERENCE_ONLY },
  ST1: { meridian: 'stomach', area: 'brows', ...REFERENCE_ONLY },
  'EX-HN7': { meridian: 'extra', area: 'brows', ...REFERENCE_ONLY },
  GV25: { meridian: 'governorVessel', area: 'cheeks', ...REFERENCE_ONLY },
  GV27: { meridian: 'governorVessel', area: 'mouth', ...REFERENCE_ONLY },
};

function createAcupoint(id: AcupointId, index: number): Acupoint {
  const path = getFacePath(id);
  const landmark = getLandmark(getElement(path.landmarkIds, 0));

  return {
    id,
    nameKey: `acupointTexts.${id}.name`,
    summaryKey: `acupointTexts.${id}.summary`,
    locationKey: `acupointTexts.${id}.location`,
    detailKey: `acupointTexts.${id}.detail`,
    cautionKey: `acupointTexts.${id}.caution`,
    diagramX: landmark.diagramX,
    diagramY: landmark.diagramY,
    mapOrder: index + 1,
    names: getAcupointNames(id),
    aliases: getAcupointAliases(id),
    ...ATTRIBUTES[id],
    path,
  };
}

/** In ascending `mapOrder`. */
export const ACUPOINTS: readonly Acupoint[] = ACUPOINT_IDS.map(createAcupoint);

export function getAcupoint(acupointId: AcupointId): Acupoint {
  return getElement(ACUPOINTS, ACUPOINT_IDS.indexOf(acupointId));
}
