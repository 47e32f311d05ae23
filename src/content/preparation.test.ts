import type { Method } from './methods';
import { getPreparation } from './preparation';
import { SCENARIO_IDS, type ScenarioId } from './scenarioIds';

function getItemIds(scenarioId: ScenarioId, method: Method) {
  return getPreparation(scenarioId, method).map(({ itemId }) => itemId);
}

describe('getPreparation', () => {
  it.each(SCENARIO_IDS)('includes washing, eyewear, oil and the phone for %s', (scenarioId) => {
    expect(getItemIds(scenarioId, 'hands')).toEqual(
      expect.arrayContaining(['wash', 'eyewear', 'oil', 'phone']),
    );
  });

  it('includes the tool only when the method is tool', () => {
    expect(getItemIds('jaw', 'tool')).toContain('tool');
    expect(getItemIds('jaw', 'hands')).not.toContain('tool');
  });

  it('includes the hair item only for areas near the hairline', () => {
    expect(getItemIds('forehead', 'hands')).toContain('hair');
    expect(getItemIds('mouth', 'hands')).not.toContain('hair');
  });
});
