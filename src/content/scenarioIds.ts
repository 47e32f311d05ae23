export const SCENARIO_IDS = [
  'brows',
  'forehead',
  'cheeks',
  'mouth',
  'jaw',
  'morning',
  'evening',
] as const;

export type ScenarioId = (typeof SCENARIO_IDS)[number];
