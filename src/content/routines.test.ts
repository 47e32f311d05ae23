import { getElement } from '@/face/arrayElement';
import { getLandmarkIdsPerSide } from '@/face/facePath';
import { getLandmark } from '@/face/landmarks';

import { getAcupoint } from './acupoints';
import { getFacePath } from './facePaths';
import { METHODS } from './methods';
import { getRoutineSteps } from './routines';
import { estimateMinutes, isOtherSide, PHASES, type RoutineStep } from './routineStep';
import { SCENARIO_IDS } from './scenarioIds';
import { getScenario } from './scenarios';

const ROUTINES = SCENARIO_IDS.flatMap((scenarioId) =>
  METHODS.map((method) => ({ scenarioId, method, steps: getRoutineSteps(scenarioId, method) })),
);

/** Patterns of `pathId`, from the jaw to the forehead. */
const REGION_PATTERNS = [
  /^(jawline|masseter)/,
  /^(lowerLip|upperLip|smileLine)/,
  /^(lowerCheek|cheek|underEye)/,
  /^(brow|temple)/,
  /^forehead/,
];

function removeConsecutiveDuplicates<Value>(values: Value[]) {
  return values.filter((value, index) => value !== values[index - 1]);
}

function getStepLandmarks(step: RoutineStep) {
  return getElement(getLandmarkIdsPerSide(getFacePath(step.pathId)), 0).map(getLandmark);
}

describe('getRoutineSteps', () => {
  it('returns 14 distinct path sequences', () => {
    const sequences = ROUTINES.map(({ steps }) => steps.map(({ pathId }) => pathId).join());

    expect(new Set(sequences).size).toBe(14);
  });

  it('returns step IDs that are unique across routines', () => {
    const stepIds = ROUTINES.flatMap(({ steps }) => steps.map(({ id }) => id));

    expect(new Set(stepIds).size).toBe(stepIds.length);
  });
});

describe.each(ROUTINES)('$scenarioId routine by $method', ({ scenarioId, method, steps }) => {
  const massageSteps = steps.filter(({ phase }) => phase !== 'acupressure');
  const pressSteps = steps.filter(({ phase }) => phase === 'acupressure');

  it('has the three phases in order', () => {
    expect(removeConsecutiveDuplicates(steps.map(({ phase }) => phase))).toEqual(PHASES);
  });

  it('starts by spreading oil', () => {
    expect(steps[0]?.titleKey).toBe('steps.oil.title');
  });

  it('lasts within one minute of the scenario estimate', () => {
    const differenceMinutes = estimateMinutes(steps) - getScenario(scenarioId).estMinutes;

    expect(Math.abs(differenceMinutes)).toBeLessThanOrEqual(1);
  });

  it('orders the care phase from the jaw to the forehead', () => {
    const regionIndexes = steps
      .filter(({ phase }) => phase === 'care')
      .map(({ pathId }) => REGION_PATTERNS.findIndex((pattern) => pattern.test(pathId)));

    expect(regionIndexes).not.toContain(-1);
    expect(regionIndexes).toEqual([...regionIndexes].sort());
  });

  it('strokes only outward or upward', () => {
    for (const landmarks of steps.map(getStepLandmarks).filter(({ length }) => length > 1)) {
      const start = getElement(landmarks, 0);
      const end = getElement(landmarks, landmarks.length - 1);
      const outwardMm = Math.abs(end.x) - Math.abs(start.x);
      const upwardMm = start.y - end.y;

      expect(outwardMm + upwardMm).toBeGreaterThan(0);
    }
  });

  it('has 3 reps near the eyes and 5 to 8 elsewhere', () => {
    for (const { pathId, reps } of massageSteps) {
      expect(/^(brow|underEye)/.test(pathId) ? [3] : [5, 6, 7, 8]).toContain(reps);
    }
  });

  it('has a tempo of 3 s by hand and 5 s by tool', () => {
    for (const { toolRequired, tempoSec } of massageSteps) {
      expect(tempoSec).toBe({ hands: 3, tool: 5 }[toolRequired]);
    }
  });

  it('covers both sides in every step by hand', () => {
    for (const { pathId } of steps.filter(({ toolRequired }) => toolRequired === 'hands')) {
      expect(getFacePath(pathId).side).toBe('both');
    }
  });

  it('presses the landmark of each acupoint by hand for 3 reps of 6 s', () => {
    for (const step of pressSteps) {
      expect(step).toMatchObject({ reps: 3, tempoSec: 6, toolRequired: 'hands' });
      expect(getFacePath(step.pathId).motionType).toBe('press');
      expect(getStepLandmarks(step)).toMatchObject([{ name: step.acupointId }]);
    }
  });

  it('presses only acupoints whose routineUse is press', () => {
    for (const { acupointId } of pressSteps) {
      expect(acupointId && getAcupoint(acupointId).routineUse).toBe('press');
    }
  });
});

describe.each(SCENARIO_IDS)('tool use in scenario %s', (scenarioId) => {
  const steps = getRoutineSteps(scenarioId, 'tool');
  const toolSteps = steps.filter(({ toolRequired }) => toolRequired === 'tool');

  it('is absent from the hands routine', () => {
    const tools = getRoutineSteps(scenarioId, 'hands').map(({ toolRequired }) => toolRequired);

    expect(tools).not.toContain('tool');
  });

  it('requires exactly two switches', () => {
    const tools = steps.map(({ toolRequired }) => toolRequired);

    expect(removeConsecutiveDuplicates(tools)).toEqual(['hands', 'tool', 'hands']);
  });

  it('is limited to the care phase', () => {
    expect(toolSteps.filter(({ phase }) => phase !== 'care')).toEqual([]);
  });

  it('excludes the lips and the area directly under the eyes', () => {
    const landmarkNames = toolSteps.flatMap(getStepLandmarks).map(({ name }) => name);

    expect(landmarkNames.filter((name) => /Lip|underEye|^ST[12]$/.test(name))).toEqual([]);
  });

  it('pairs a left step with a right step for every stroke off the midline', () => {
    const lateralSteps = toolSteps.filter((step) =>
      getStepLandmarks(step).some(({ x }) => x !== 0),
    );
    const rightSteps = lateralSteps.filter((step, index) =>
      isOtherSide(step, lateralSteps[index - 1]),
    );

    expect(lateralSteps).toHaveLength(2 * rightSteps.length);
  });
});
