import {
  applyInput,
  runSession,
  type SessionInput,
  SHORT_ROUTINE,
} from '@test/support/sessionStates';

import { createSessionState, reduceSession } from './sessionReducer';
import { getPrompt, isTimerRunning, type SessionPrompt } from './sessionState';

const FIRST_STEP_MS = 21_000;

describe('positioning', () => {
  const state = applyInput(createSessionState(SHORT_ROUTINE), 'faceFound');

  it('holds the countdown until start', () => {
    expect(applyInput(state, 60_000)).toMatchObject({ elapsedMs: -6000, activeMs: 0 });
  });

  it('ends without a confirmation', () => {
    expect(applyInput(state, 'requestEnd').stage).toBe('ended');
  });
});

describe('timer', () => {
  it('excludes paused time from elapsedMs and activeMs', () => {
    const state = runSession([7000, 'pause', 60_000, 'resume', 500]);

    expect(state).toMatchObject({ elapsedMs: 1500, activeMs: 7500 });
  });

  it('carries the excess of a late tick into the next countdown', () => {
    const state = runSession(['skip', 'confirmTool', 21_400]);

    expect(state).toMatchObject({ stepIndex: 2, elapsedMs: -2600 });
  });

  it('stops a late tick at a tool switch', () => {
    const state = runSession([600_000]);

    expect(state).toMatchObject({ stepIndex: 1, elapsedMs: -6000, activeMs: FIRST_STEP_MS });
  });

  it('ignores a backward timestamp', () => {
    const state = runSession([7000]);

    expect(reduceSession(state, { type: 'tick', timestampMs: 100 })).toEqual(state);
  });

  it('stops from requestEnd until cancelEnd', () => {
    expect(runSession(['requestEnd', 5000, 'cancelEnd', 1000]).activeMs).toBe(1000);
  });
});

describe('pause causes', () => {
  it.each<[SessionInput[], SessionPrompt | null]>([
    [['faceLost'], 'faceLost'],
    [['faceLost', 'faceFound'], null],
    [['pause', 'faceLost', 'faceFound'], 'paused'],
    [['pause', 'faceLost', 'resume'], 'faceLost'],
    [['pause', 'requestEnd', 'cancelEnd'], 'paused'],
    [['cameraFailed'], 'cameraFailed'],
    [[FIRST_STEP_MS], 'toolSwitch'],
    [['skip', 'faceLost', 'faceFound', 'resume'], 'toolSwitch'],
    [['skip', 'faceLost', 'confirmTool'], 'faceLost'],
    [['skip', 'confirmTool', 'skip'], null],
    [['skip', 'confirmTool', 'previous'], 'toolSwitch'],
    [['skip', 'previous'], null],
  ])('after %j the prompt is %s', (inputs, expectedPrompt) => {
    const state = runSession(inputs);

    expect(getPrompt(state)).toBe(expectedPrompt);
    expect(isTimerRunning(state)).toBe(expectedPrompt === null);
  });
});

describe('step navigation', () => {
  it('does not complete a skipped step', () => {
    expect(runSession([FIRST_STEP_MS - 1, 'skip']).completedStepIndexes.size).toBe(0);
  });

  it('counts a repeated step once', () => {
    const state = runSession([FIRST_STEP_MS, 'previous', FIRST_STEP_MS]);

    expect([...state.completedStepIndexes]).toEqual([0]);
  });

  it('restarts the first step on previous', () => {
    expect(runSession([10_000, 'previous'])).toMatchObject({ stepIndex: 0, elapsedMs: -6000 });
  });

  it('uses the 3 s countdown for the right side after the left side', () => {
    expect(runSession(['skip', 'skip']).elapsedMs).toBe(-3000);
  });

  it('uses the 6 s countdown for the right side after a later step', () => {
    expect(runSession(['skip', 'skip', 'skip', 'previous']).elapsedMs).toBe(-6000);
  });

  it('finishes when the last step is skipped', () => {
    expect(runSession(['skip', 'skip', 'skip', 'skip']).stage).toBe('finished');
  });

  it('finishes rather than ends when the last step expires before confirmEnd', () => {
    const state = runSession(['skip', 'skip', 'skip']);

    expect(reduceSession(state, { type: 'confirmEnd', timestampMs: 24_000 }).stage).toBe(
      'finished',
    );
  });
});
