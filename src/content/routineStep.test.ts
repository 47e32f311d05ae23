import { getElement } from '@/face/arrayElement';

import type { FacePathId } from './facePaths';
import { getRoutineSteps } from './routines';
import { estimateMinutes, getCountdownSeconds, type RoutineStep } from './routineStep';

function createStep(pathId: FacePathId): RoutineStep {
  return { ...getElement(getRoutineSteps('jaw', 'tool'), 0), pathId, reps: 3, tempoSec: 5 };
}

describe('getCountdownSeconds', () => {
  it('returns 6 for the first step', () => {
    expect(getCountdownSeconds(createStep('jawline.right'), undefined)).toBe(6);
  });

  it.each<[number, FacePathId, FacePathId]>([
    [3, 'jawline.right', 'jawline.left'],
    [6, 'brow.right', 'jawline.left'],
    [6, 'jawline.left', 'jawline'],
    [6, 'jawline', 'jawline'],
  ])('returns %i for %s after %s', (expectedSeconds, pathId, previousPathId) => {
    expect(getCountdownSeconds(createStep(pathId), createStep(previousPathId))).toBe(
      expectedSeconds,
    );
  });
});

describe('estimateMinutes', () => {
  it('includes the countdown of each step', () => {
    const pair = [createStep('jawline.left'), createStep('jawline.right')];
    const steps = Array.from({ length: 20 }, () => pair).flat();

    expect(estimateMinutes(steps)).toBe((20 * (6 + 15 + 3 + 15)) / 60);
  });
});
