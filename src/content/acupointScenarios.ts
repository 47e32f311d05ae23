import type { Acupoint } from './acupoints';
import { getFacePath } from './facePaths';
import type { Method } from './methods';
import { getRoutineSteps } from './routines';
import { type Scenario, SCENARIOS } from './scenarios';

interface AcupointScenario {
  readonly scenario: Scenario;
  /** False when the routine only strokes or circles over the point. */
  readonly isPressed: boolean;
}

/** Returns the scenarios whose `method` routine touches `acupoint`; those that press it first. */
export function getAcupointScenarios(acupoint: Acupoint, method: Method): AcupointScenario[] {
  return SCENARIOS.flatMap((scenario) => {
    const steps = getRoutineSteps(scenario.id, method).filter(({ pathId }) =>
      getFacePath(pathId).landmarkIds.some((id) => acupoint.path.landmarkIds.includes(id)),
    );
    const isPressed = steps.some(({ acupointId }) => acupointId === acupoint.id);
    return steps.length > 0 ? [{ scenario, isPressed }] : [];
  }).sort((first, second) => Number(second.isPressed) - Number(first.isPressed));
}
