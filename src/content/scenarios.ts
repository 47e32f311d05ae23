import type { TranslationKey } from '@/i18n/translations';

import type { AcupointArea } from './acupoints';
import type { MovementId } from './facePaths';
import { getRoutineSteps } from './routines';
import { estimateMinutes } from './routineStep';
import { SCENARIO_IDS, type ScenarioId } from './scenarioIds';

export type Area = AcupointArea | 'full';

export interface Scenario {
  readonly id: ScenarioId;
  readonly titleKey: TranslationKey;
  readonly descriptionKey: TranslationKey;
  readonly area: Area;
  /** One-based position on the Routines screen. */
  readonly order: number;
  /** Duration of the hands routine. */
  readonly estMinutes: number;
  /** The strokes that illustrate the scenario. */
  readonly coverPathIds: readonly [MovementId, ...MovementId[]];
}

const SCENARIO_DEFINITIONS: Record<ScenarioId, Pick<Scenario, 'area' | 'coverPathIds'>> = {
  brows: { area: 'brows', coverPathIds: ['brow'] },
  forehead: { area: 'forehead', coverPathIds: ['foreheadOutward'] },
  cheeks: { area: 'cheeks', coverPathIds: ['cheekbone'] },
  mouth: { area: 'mouth', coverPathIds: ['lowerLip'] },
  jaw: { area: 'jaw', coverPathIds: ['jawline'] },
  morning: { area: 'full', coverPathIds: ['cheekbone', 'brow'] },
  evening: { area: 'full', coverPathIds: ['jawline', 'cheekbone', 'foreheadOutward'] },
};

export const SCENARIOS: readonly Scenario[] = SCENARIO_IDS.map((id, index) => ({
  ...SCENARIO_DEFINITIONS[id],
  id,
  titleKey: `routines.scenarios.${id}.title`,
  descriptionKey: `routines.scenarios.${id}.description`,
  order: index + 1,
  estMinutes: estimateMinutes(getRoutineSteps(id, 'hands')),
}));

export function getScenario(scenarioId: ScenarioId): Scenario {
  const scenario = SCENARIOS.find(({ id }) => id === scenarioId);
  if (!scenario) throw new Error(`Unknown scenarioId: ${scenarioId}`);
  return scenario;
}
