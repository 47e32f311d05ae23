import type { TranslationKey } from '@/i18n/translations';

import type { AcupointId } from './acupointIds';
import type { FacePathId } from './facePaths';
import type { Method } from './methods';
import type { ScenarioId } from './scenarioIds';

export const PHASES = ['warmup', 'care', 'acupressure'] as const;
type Phase = (typeof PHASES)[number];

const STEP_COUNTDOWN_SECONDS = 6;
const OTHER_SIDE_COUNTDOWN_SECONDS = 3;

export interface RoutineStep {
  readonly id: string;
  readonly scenarioId: ScenarioId;
  readonly method: Method;
  readonly phase: Phase;
  /** One-based position within the phase. */
  readonly order: number;
  /** Includes the side of a one-sided step. */
  readonly titleKey: TranslationKey;
  /** The title for speech synthesis, with acupoint names spelled phonetically. */
  readonly spokenTitleKey: TranslationKey;
  readonly instructionKey: TranslationKey;
  readonly pathId: FacePathId;
  readonly reps: number;
  readonly tempoSec: number;
  readonly toolRequired: Method;
  readonly acupointId: AcupointId | null;
}

/** Returns true when `step` repeats the left-side stroke of `previousStep` on the right side. */
export function isOtherSide(step: RoutineStep, previousStep: RoutineStep | undefined): boolean {
  return (
    step.pathId.endsWith('.right') &&
    previousStep?.pathId === step.pathId.replace('.right', '.left')
  );
}

/** Returns the duration of the countdown that precedes `step`. */
export function getCountdownSeconds(
  step: RoutineStep,
  previousStep: RoutineStep | undefined,
): number {
  return isOtherSide(step, previousStep) ? OTHER_SIDE_COUNTDOWN_SECONDS : STEP_COUNTDOWN_SECONDS;
}

/** Returns the duration of `steps`, countdowns included, rounded to whole minutes. */
export function estimateMinutes(steps: readonly RoutineStep[]): number {
  const totalSeconds = steps.reduce(
    (sum, step, index) =>
      sum + getCountdownSeconds(step, steps[index - 1]) + step.reps * step.tempoSec,
    0,
  );
  return Math.round(totalSeconds / 60);
}
