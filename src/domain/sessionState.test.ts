import { runSession } from '@test/support/sessionStates';

import {
  getCountdownNumber,
  getPressAction,
  getRepNumber,
  getTimeToNextBoundaryMs,
} from './sessionState';

it.each([
  { runningMs: 0, countdown: 6, rep: 1, action: null, boundaryMs: 1000 },
  { runningMs: 5999, countdown: 1, rep: 1, action: null, boundaryMs: 1 },
  { runningMs: 6000, countdown: null, rep: 1, action: 'press', boundaryMs: 4000 },
  { runningMs: 9999, countdown: null, rep: 1, action: 'press', boundaryMs: 1 },
  { runningMs: 10_000, countdown: null, rep: 1, action: 'release', boundaryMs: 2000 },
  { runningMs: 12_000, countdown: null, rep: 2, action: 'press', boundaryMs: 4000 },
  { runningMs: 23_999, countdown: null, rep: 3, action: 'release', boundaryMs: 1 },
])('derives the values of an acupoint step after $runningMs ms', ({ runningMs, ...expected }) => {
  const state = runSession(['skip', 'skip', 'skip', runningMs]);

  expect({
    countdown: getCountdownNumber(state),
    rep: getRepNumber(state),
    action: getPressAction(state),
    boundaryMs: getTimeToNextBoundaryMs(state),
  }).toEqual(expected);
});

it('has no press action and one boundary per rep in a stroke', () => {
  const state = runSession([6000]);

  expect(getPressAction(state)).toBeNull();
  expect(getTimeToNextBoundaryMs(state)).toBe(3000);
});

it('keeps the last rep number after the session finishes', () => {
  expect(getRepNumber(runSession(['skip', 'skip', 'skip', 24_000]))).toBe(3);
});
