import { getRoutineSteps } from '@/content/routines';
import type { RoutineStep } from '@/content/routineStep';
import { createSessionState, reduceSession, type SessionEventType } from '@/domain/sessionReducer';
import type { SessionState } from '@/domain/sessionState';

/** An event type, or a number of milliseconds that ends with a tick. */
export type SessionInput = SessionEventType | number;

/** Oil by hand (5 × 3 s), each brow by tool (3 × 5 s each), then one acupoint (3 × 6 s). */
export const SHORT_ROUTINE = getRoutineSteps('brows', 'tool').filter(
  ({ phase, order }) => phase === 'care' || order === 1,
);

export function applyInput(state: SessionState, input: SessionInput) {
  return typeof input === 'number'
    ? reduceSession(state, { type: 'tick', timestampMs: state.timestampMs + input })
    : reduceSession(state, { type: input, timestampMs: state.timestampMs });
}

/** Returns the state after `inputs`, starting at the first countdown with a face in view. */
export function runSession(inputs: SessionInput[], steps: readonly RoutineStep[] = SHORT_ROUTINE) {
  const startInputs: SessionInput[] = ['faceFound', 'start'];
  return [...startInputs, ...inputs].reduce(applyInput, createSessionState(steps));
}
