import type { RoutineStep } from '@/content/routineStep';

import {
  getCountdownDurationMs,
  getCurrentStep,
  getStepDurationMs,
  isSessionOver,
  isTimerRunning,
  type SessionState,
} from './sessionState';

export type SessionEventType =
  | 'tick'
  | 'start'
  | 'pause'
  | 'resume'
  | 'skip'
  | 'previous'
  | 'confirmTool'
  | 'requestEnd'
  | 'cancelEnd'
  | 'confirmEnd'
  | SessionState['cameraStatus'];

export interface SessionEvent {
  readonly type: SessionEventType;
  /** Monotonic time in whole milliseconds. */
  readonly timestampMs: number;
}

function startCountdown(state: SessionState): SessionState {
  return { ...state, elapsedMs: -getCountdownDurationMs(state) };
}

export function createSessionState(steps: readonly RoutineStep[]): SessionState {
  return startCountdown({
    steps,
    stage: 'positioning',
    stepIndex: 0,
    departedStep: undefined,
    elapsedMs: 0,
    activeMs: 0,
    timestampMs: 0,
    completedStepIndexes: new Set(),
    confirmedTool: 'hands',
    cameraStatus: 'faceLost',
    isPausedByUser: false,
    isConfirmingEnd: false,
  });
}

/** A `stepIndex` past the last step finishes the session. */
function enterStep(state: SessionState, stepIndex: number): SessionState {
  if (stepIndex === state.steps.length) return { ...state, stage: 'finished' };
  return startCountdown({ ...state, stepIndex, departedStep: getCurrentStep(state) });
}

function addRunningTime(state: SessionState, durationMs: number): SessionState {
  return {
    ...state,
    elapsedMs: state.elapsedMs + durationMs,
    activeMs: state.activeMs + durationMs,
  };
}

function completeStep(state: SessionState): SessionState {
  const completedStepIndexes = new Set(state.completedStepIndexes).add(state.stepIndex);
  return enterStep({ ...state, completedStepIndexes }, state.stepIndex + 1);
}

/** Time past the end of a step carries into the next, so a late tick does not lengthen either. */
function advanceTimer(state: SessionState, durationMs: number): SessionState {
  if (!isTimerRunning(state)) return state;

  const remainingMs = getStepDurationMs(state) - state.elapsedMs;
  if (durationMs < remainingMs) return addRunningTime(state, durationMs);
  return advanceTimer(completeStep(addRunningTime(state, remainingMs)), durationMs - remainingMs);
}

function applyEvent(state: SessionState, type: SessionEventType): SessionState {
  switch (type) {
    case 'tick':
      return state;
    case 'start':
      return { ...state, stage: 'guiding' };
    case 'pause':
      return { ...state, isPausedByUser: true };
    case 'resume':
      return { ...state, isPausedByUser: false };
    case 'skip':
      return enterStep(state, state.stepIndex + 1);
    case 'previous':
      return enterStep(state, Math.max(0, state.stepIndex - 1));
    case 'confirmTool':
      return { ...state, confirmedTool: getCurrentStep(state).toolRequired };
    case 'requestEnd':
      return state.stage === 'positioning'
        ? { ...state, stage: 'ended' }
        : { ...state, isConfirmingEnd: true };
    case 'cancelEnd':
      return { ...state, isConfirmingEnd: false };
    case 'confirmEnd':
      return { ...state, stage: 'ended' };
    case 'faceFound':
    case 'faceLost':
    case 'cameraFailed':
      return { ...state, cameraStatus: type };
  }
}

/** Advances the timer to `event.timestampMs`, then applies the event. */
export function reduceSession(state: SessionState, event: SessionEvent): SessionState {
  if (isSessionOver(state)) return state;

  const timestampMs = Math.max(state.timestampMs, event.timestampMs);
  const advancedState = advanceTimer({ ...state, timestampMs }, timestampMs - state.timestampMs);
  return isSessionOver(advancedState) ? advancedState : applyEvent(advancedState, event.type);
}
