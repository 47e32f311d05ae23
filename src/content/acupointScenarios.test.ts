import { ACUPOINTS, getAcupoint } from './acupoints';
import { getAcupointScenarios } from './acupointScenarios';
import { METHODS } from './methods';

describe('getAcupointScenarios', () => {
  it('lists the scenarios that press a point before those that stroke over it', () => {
    const scenarios = getAcupointScenarios(getAcupoint('LI20'), 'hands');

    expect(scenarios.map(({ scenario, isPressed }) => [scenario.id, isPressed])).toEqual([
      ['cheeks', true],
      ['morning', true],
      ['mouth', false],
      ['evening', false],
    ]);
  });

  it.each(METHODS)('lists no %s routine for a reference-only point', (method) => {
    const acupoints = ACUPOINTS.filter(({ routineUse }) => routineUse === 'referenceOnly');

    expect(acupoints.flatMap((acupoint) => getAcupointScenarios(acupoint, method))).toEqual([]);
  });
});
