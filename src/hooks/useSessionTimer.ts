import { useCallback, useEffect, useReducer } from 'react';

import type { RoutineStep } from '@/content/routineStep';
import { createSessionState, reduceSession, type SessionEventType } from '@/domain/sessionReducer';
import { getTimeToNextBoundaryMs, isTimerRunning, type SessionState } from '@/domain/sessionState';

export interface SessionController {
  state: SessionState;
  /** Dispatches an event at the current time. Its identity is stable. */
  sendEvent: (type: SessionEventType) => void;
}

export function getMonotonicTimeMs(): number {
  return Math.round(performance.now());
}

/** Holds the session state, and sends a tick at each boundary while the timer runs. */
export function useSessionTimer(steps: readonly RoutineStep[]): SessionController {
  const [state, dispatch] = useReducer(reduceSession, steps, createSessionState);
  const sendEvent = useCallback(
    (type: SessionEventType) => dispatch({ type, timestampMs: getMonotonicTimeMs() }),
    [],
  );

  useEffect(() => {
    if (!isTimerRunning(state)) return undefined;
    const boundaryTimestampMs = state.timestampMs + getTimeToNextBoundaryMs(state);
    const delayMs = Math.max(0, boundaryTimestampMs - getMonotonicTimeMs());
    const timeoutId = setTimeout(() => sendEvent('tick'), delayMs);
    return () => clearTimeout(timeoutId);
  }, [state, sendEvent]);

  return { state, sendEvent };
}
