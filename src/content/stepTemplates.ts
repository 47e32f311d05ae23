import type { Translations } from '@/i18n/translations';

import type { MovementId } from './facePaths';
import type { RoutineStep } from './routineStep';

/** The fields of a step that do not depend on its position in a routine. */
export type StepTemplate = Omit<RoutineStep, 'id' | 'scenarioId' | 'method' | 'phase' | 'order'>;

// A movement or an acupoint is valid for a technique only if it has strings for that technique.
type StepStrings = Translations['steps'];
type OilArea = keyof StepStrings['oil']['instructions'];
type ToolMovementId = keyof StepStrings['tool'];
type PressPointId = keyof StepStrings['press'];
export type FinishingPointIds = readonly [keyof StepStrings['wipeAndPress'], ...PressPointId[]];

const HAND_TEMPO_SECONDS = 3;
const TOOL_TEMPO_SECONDS = 5;
const PRESS_TEMPO_SECONDS = 6;
const OIL_REPS = 5;
const PRESS_REPS = 3;

const OIL_MOVEMENT_IDS: Record<OilArea, MovementId> = {
  brows: 'foreheadOutward',
  forehead: 'foreheadOutward',
  cheeks: 'cheekbone',
  mouth: 'lowerCheek',
  jaw: 'jawline',
  full: 'cheekbone',
};

export function massageByHand(movementId: MovementId, reps: number): StepTemplate {
  return {
    titleKey: `steps.hands.${movementId}.title`,
    spokenTitleKey: `steps.hands.${movementId}.title`,
    instructionKey: `steps.hands.${movementId}.instruction`,
    pathId: movementId,
    reps,
    tempoSec: HAND_TEMPO_SECONDS,
    toolRequired: 'hands',
    acupointId: null,
  };
}

export function spreadOil(area: OilArea): StepTemplate {
  return {
    ...massageByHand(OIL_MOVEMENT_IDS[area], OIL_REPS),
    titleKey: 'steps.oil.title',
    spokenTitleKey: 'steps.oil.title',
    instructionKey: `steps.oil.instructions.${area}`,
  };
}

/** Returns a left step and a right step, or a single step for the stroke on the midline. */
export function massageByTool(movementId: ToolMovementId, reps: number): StepTemplate[] {
  const sides: Pick<StepTemplate, 'titleKey' | 'pathId'>[] =
    movementId === 'foreheadUpwardCenter'
      ? [{ titleKey: `steps.tool.${movementId}.title`, pathId: movementId }]
      : [
          { titleKey: `steps.tool.${movementId}.leftTitle`, pathId: `${movementId}.left` },
          { titleKey: `steps.tool.${movementId}.rightTitle`, pathId: `${movementId}.right` },
        ];

  return sides.map(({ titleKey, pathId }) => ({
    titleKey,
    spokenTitleKey: titleKey,
    instructionKey: `steps.tool.${movementId}.instruction`,
    pathId,
    reps,
    tempoSec: TOOL_TEMPO_SECONDS,
    toolRequired: 'tool',
    acupointId: null,
  }));
}

export function pressAcupoint(acupointId: PressPointId): StepTemplate {
  return {
    titleKey: `steps.press.${acupointId}.title`,
    spokenTitleKey: `steps.press.${acupointId}.spokenTitle`,
    instructionKey: `steps.press.${acupointId}.instruction`,
    pathId: acupointId,
    reps: PRESS_REPS,
    tempoSec: PRESS_TEMPO_SECONDS,
    toolRequired: 'hands',
    acupointId,
  };
}

/** Returns a press whose instruction starts with wiping the oil off the fingertips. */
export function wipeAndPressAcupoint(acupointId: FinishingPointIds[0]): StepTemplate {
  return { ...pressAcupoint(acupointId), instructionKey: `steps.wipeAndPress.${acupointId}` };
}
