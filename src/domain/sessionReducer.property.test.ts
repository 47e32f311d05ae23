import fc from 'fast-check';

import { METHODS } from '@/content/methods';
import { getRoutineSteps } from '@/content/routines';
import { SCENARIO_IDS } from '@/content/scenarioIds';
import { applyInput, runSession, type SessionInput } from '@test/support/sessionStates';

import { createSessionState } from './sessionReducer';
import {
  getCountdownNumber,
  getCurrentStep,
  getPressAction,
  getRepNumber,
  getTimeToNextBoundaryMs,
  isSessionOver,
  isTimerRunning,
  type SessionState,
} from './sessionState';

const PARAMETERS = { seed: 20_270_109, numRuns: 100 };
const PAUSE_INPUTS = ['pause', 'faceLost', 'cameraFailed', 'requestEnd'] as const;
const RESUME_INPUTS = ['start', 'resume', 'faceFound', 'cancelEnd', 'confirmTool'] as const;

const routineArbitrary = fc.constantFrom(
  ...SCENARIO_IDS.flatMap((id) => METHODS.map((method) => getRoutineSteps(id, method))),
);
const durationArbitrary = fc.integer({ min: -1000, max: 40_000 });
// Uniform events would leave most sequences paused or ended in the first step.
const inputsArbitrary = fc
  .array(
    fc.oneof<fc.WeightedArbitrary<readonly SessionInput[]>[]>(
      { weight: 30, arbitrary: fc.tuple(durationArbitrary) },
      { weight: 20, arbitrary: fc.constant(RESUME_INPUTS) },
      { weight: 20, arbitrary: fc.tuple(fc.constantFrom(...PAUSE_INPUTS, ...RESUME_INPUTS)) },
      { weight: 10, arbitrary: fc.tuple(fc.constantFrom('skip', 'previous')) },
      { weight: 1, arbitrary: fc.constant(['confirmEnd']) },
    ),
    { maxLength: 60, size: 'max' },
  )
  .map((groups) => groups.flat());

/** Asserts `predicate` for each transition of random input sequences on every routine. */
function expectEveryTransition(predicate: (state: SessionState, next: SessionState) => boolean) {
  fc.assert(
    fc.property(routineArbitrary, inputsArbitrary, (steps, inputs) => {
      let state = createSessionState(steps);
      return inputs.every((input) => {
        const previousState = state;
        state = applyInput(state, input);
        return predicate(previousState, state);
      });
    }),
    PARAMETERS,
  );
}

function isInRange(value: number, min: number, max: number) {
  return Number.isInteger(value) && value >= min && value <= max;
}

function formatDisplay(state: SessionState) {
  const { stage, stepIndex } = state;
  return [
    stage,
    stepIndex,
    getCountdownNumber(state),
    getRepNumber(state),
    getPressAction(state),
  ].join();
}

it('never advances time while a pause cause holds', () => {
  expectEveryTransition((state, next) => {
    const isPaused =
      state.isPausedByUser ||
      state.isConfirmingEnd ||
      state.cameraStatus !== 'faceFound' ||
      state.confirmedTool !== getCurrentStep(state).toolRequired;
    const hasAdvanced =
      next.activeMs !== state.activeMs ||
      next.completedStepIndexes !== state.completedStepIndexes ||
      (next.stepIndex === state.stepIndex && next.elapsedMs > state.elapsedMs);
    return !(isPaused && hasAdvanced);
  });
});

it('never advances activeMs faster than the clock', () => {
  expectEveryTransition((state, next) =>
    isInRange(next.activeMs - state.activeMs, 0, next.timestampMs - state.timestampMs),
  );
});

it('keeps every count in range', () => {
  expectEveryTransition(
    ({ steps, completedStepIndexes }, next) =>
      isInRange(next.stepIndex, 0, steps.length - 1) &&
      isInRange(getRepNumber(next), 1, getCurrentStep(next).reps) &&
      isInRange(getCountdownNumber(next) ?? 1, 1, 6) &&
      isInRange(next.completedStepIndexes.size, completedStepIndexes.size, steps.length),
  );
});

it('ignores every event after the session is over', () => {
  expectEveryTransition((state, next) => !isSessionOver(state) || next === state);
});

it('changes the displayed values exactly at the next boundary', () => {
  expectEveryTransition((state) => {
    if (!isTimerRunning(state)) return true;
    const delayMs = getTimeToNextBoundaryMs(state);
    return (
      formatDisplay(applyInput(state, delayMs - 1)) === formatDisplay(state) &&
      formatDisplay(applyInput(state, delayMs)) !== formatDisplay(state)
    );
  });
});

it('completes a step after exactly reps × tempoSec of running time, whatever interrupts it', () => {
  const interruptionsArbitrary = fc.array(
    fc.record({
      runningMs: fc.nat(800),
      cause: fc.constantFrom(...PAUSE_INPUTS),
      pausedMs: durationArbitrary,
    }),
    { maxLength: 10 },
  );

  fc.assert(
    fc.property(
      routineArbitrary,
      fc.nat(),
      interruptionsArbitrary,
      (steps, offset, interruptions) => {
        const stepIndex = offset % steps.length;
        const skips = Array<SessionInput>(stepIndex).fill('skip');
        const startState = runSession([...skips, 'confirmTool'], steps);
        const { reps, tempoSec } = getCurrentStep(startState);
        const totalRunningMs = interruptions.reduce((sum, { runningMs }) => sum + runningMs, 0);
        const inputs: SessionInput[] = [
          -startState.elapsedMs,
          ...interruptions.flatMap(({ runningMs, cause, pausedMs }) => [
            runningMs,
            cause,
            pausedMs,
            ...RESUME_INPUTS,
          ]),
          reps * tempoSec * 1000 - totalRunningMs - 1,
        ];
        const state = inputs.reduce(applyInput, startState);

        expect(state.completedStepIndexes.has(stepIndex)).toBe(false);
        expect(applyInput(state, 1).completedStepIndexes.has(stepIndex)).toBe(true);
      },
    ),
    PARAMETERS,
  );
});
