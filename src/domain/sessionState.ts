import type { Method } from '@/content/methods';
import { getCountdownSeconds, type RoutineStep } from '@/content/routineStep';
import { getElement } from '@/face/arrayElement';
import { PRESS_FRACTION } from '@/face/repTiming';

export interface SessionState {
  readonly steps: readonly RoutineStep[];
  /** `finished` follows the last step; `ended` is an early exit. */
  readonly stage: 'positioning' | 'guiding' | 'finished' | 'ended';
  readonly stepIndex: number;
  /** The step from which the current one was entered, in either direction. */
  readonly departedStep: RoutineStep | undefined;
  /** Running time since the step's first rep; negative during its countdown. */
  readonly elapsedMs: number;
  /** Running time of the whole session, countdowns included. */
  readonly activeMs: number;
  /** The monotonic time at which `elapsedMs` and `activeMs` were measured. */
  readonly timestampMs: number;
  readonly completedStepIndexes: ReadonlySet<number>;
  readonly confirmedTool: Method;
  readonly cameraStatus: 'faceFound' | 'faceLost' | 'cameraFailed';
  readonly isPausedByUser: boolean;
  readonly isConfirmingEnd: boolean;
}

export type SessionPrompt = 'cameraFailed' | 'toolSwitch' | 'paused' | 'positioning' | 'faceLost';

export function getCurrentStep(state: SessionState): RoutineStep {
  return getElement(state.steps, state.stepIndex);
}

export function getTempoMs(state: SessionState): number {
  return getCurrentStep(state).tempoSec * 1000;
}

/** Excludes the countdown. */
export function getStepDurationMs(state: SessionState): number {
  return getCurrentStep(state).reps * getTempoMs(state);
}

export function getCountdownDurationMs(state: SessionState): number {
  return getCountdownSeconds(getCurrentStep(state), state.departedStep) * 1000;
}

export function isSessionOver(state: SessionState): boolean {
  return state.stage === 'finished' || state.stage === 'ended';
}

/** Returns the prompt of the highest-priority pause cause, or null when none holds. */
export function getPrompt(state: SessionState): SessionPrompt | null {
  if (state.cameraStatus === 'cameraFailed') return 'cameraFailed';
  if (getCurrentStep(state).toolRequired !== state.confirmedTool) return 'toolSwitch';
  if (state.isPausedByUser) return 'paused';
  if (state.stage === 'positioning') return 'positioning';
  return state.cameraStatus === 'faceLost' ? 'faceLost' : null;
}

export function isTimerRunning(state: SessionState): boolean {
  return state.stage === 'guiding' && !state.isConfirmingEnd && getPrompt(state) === null;
}

/** Returns the remaining whole seconds of the countdown, or null after it. */
export function getCountdownNumber(state: SessionState): number | null {
  return state.elapsedMs < 0 ? Math.ceil(-state.elapsedMs / 1000) : null;
}

/** Returns the one-based rep, which is 1 during the countdown. */
export function getRepNumber(state: SessionState): number {
  const completedRepCount = Math.floor(Math.max(0, state.elapsedMs) / getTempoMs(state));
  return Math.min(completedRepCount + 1, getCurrentStep(state).reps);
}

function getPressDurationMs(state: SessionState): number {
  return Math.round(getTempoMs(state) * PRESS_FRACTION);
}

/** Returns null during a countdown and for a step without an acupoint. */
export function getPressAction(state: SessionState): 'press' | 'release' | null {
  if (state.elapsedMs < 0 || getCurrentStep(state).acupointId === null) return null;
  return state.elapsedMs % getTempoMs(state) < getPressDurationMs(state) ? 'press' : 'release';
}

/** Returns the running time until the countdown number, press action, rep or step changes. */
export function getTimeToNextBoundaryMs(state: SessionState): number {
  if (state.elapsedMs < 0) return -state.elapsedMs % 1000 || 1000;

  const tempoMs = getTempoMs(state);
  const boundaryMs = getPressAction(state) === 'press' ? getPressDurationMs(state) : tempoMs;
  return boundaryMs - (state.elapsedMs % tempoMs);
}
