import { METHODS } from './methods';
import { getRoutineSteps } from './routines';
import type { ScenarioId } from './scenarioIds';
import { getScenario } from './scenarios';

describe.each<[ScenarioId, number, string[]]>([
  ['brows', 3, ['BL2', 'EX-HN4', 'TE23', 'EX-HN5']],
  ['forehead', 3, ['EX-HN3', 'GB14', 'EX-HN5']],
  ['cheeks', 4, ['LI20', 'ST3', 'SI18']],
  ['mouth', 3, ['CV24', 'ST4', 'LI19']],
  ['jaw', 4, ['CV24', 'ST6', 'ST7']],
  ['morning', 5, ['LI20', 'BL2', 'EX-HN5']],
  ['evening', 9, ['ST6', 'ST4', 'SI18', 'ST2', 'EX-HN3', 'EX-HN5']],
])('scenario %s', (scenarioId, expectedMinutes, expectedAcupointIds) => {
  it(`has an estimate of ${expectedMinutes} minutes`, () => {
    expect(getScenario(scenarioId).estMinutes).toBe(expectedMinutes);
  });

  it.each(METHODS)('finishes with its acupoints when the method is %s', (method) => {
    const acupointIds = getRoutineSteps(scenarioId, method).flatMap(
      (step) => step.acupointId ?? [],
    );

    expect(acupointIds).toEqual(expectedAcupointIds);
  });
});
