import type { Method } from './methods';
import { ROUTINE_DEFINITIONS } from './routineDefinitions';
import { PHASES, type RoutineStep } from './routineStep';
import type { ScenarioId } from './scenarioIds';
import {
  type FinishingPointIds,
  pressAcupoint,
  type StepTemplate,
  wipeAndPressAcupoint,
} from './stepTemplates';

function getAcupressureTemplates(pointIds: FinishingPointIds, method: Method): StepTemplate[] {
  // In a tool routine, the tool switch prompt already says to wipe the fingertips.
  if (method === 'tool') return pointIds.map(pressAcupoint);

  const [firstPointId, ...otherPointIds] = pointIds;
  return [wipeAndPressAcupoint(firstPointId), ...otherPointIds.map(pressAcupoint)];
}

/** Returns the steps of a routine, ordered by phase and then by `order`. */
export function getRoutineSteps(scenarioId: ScenarioId, method: Method): readonly RoutineStep[] {
  const definition = ROUTINE_DEFINITIONS[scenarioId];
  const templatesByPhase = {
    ...definition[method],
    acupressure: getAcupressureTemplates(definition.finishingPointIds, method),
  };

  return PHASES.flatMap((phase) =>
    templatesByPhase[phase].map((template, index) => ({
      ...template,
      id: `${scenarioId}.${method}.${phase}.${index + 1}`,
      scenarioId,
      method,
      phase,
      order: index + 1,
    })),
  );
}
