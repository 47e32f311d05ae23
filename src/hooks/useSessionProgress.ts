import { useEffect } from 'react';
import {
  cancelAnimation,
  type DerivedValue,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  getCountdownDurationMs,
  getStepDurationMs,
  getTempoMs,
  isTimerRunning,
  type SessionState,
} from '@/domain/sessionState';
import { clampFraction } from '@/face/repTiming';

import { getMonotonicTimeMs } from './useSessionTimer';

export interface SessionProgress {
  /** Falls from 1 to 0 over the countdown. */
  countdownRemainder: DerivedValue<number>;
  /** Runs from 0 to 1 over each rep, and is 0 during the countdown. */
  repProgress: DerivedValue<number>;
  /** The step index plus the elapsed fraction of that step. */
  routineProgress: DerivedValue<number>;
}

/** Continues `state.elapsedMs` on the UI thread between the reducer's events. */
function useAnimatedElapsedMs(state: SessionState): DerivedValue<number> {
  const elapsedMs = useSharedValue(state.elapsedMs);
  const stepDurationMs = getStepDurationMs(state);
  const pausedElapsedMs = isTimerRunning(state) ? null : state.elapsedMs;
  // Constant while a step runs, so ticks do not restart the animation.
  const firstRepTimestampMs = state.timestampMs - state.elapsedMs;

  useEffect(() => {
    if (pausedElapsedMs !== null) {
      elapsedMs.set(pausedElapsedMs);
      return undefined;
    }
    const currentElapsedMs = Math.min(getMonotonicTimeMs() - firstRepTimestampMs, stepDurationMs);
    elapsedMs.set(currentElapsedMs);
    elapsedMs.set(
      withTiming(stepDurationMs, {
        duration: stepDurationMs - currentElapsedMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(elapsedMs);
  }, [elapsedMs, firstRepTimestampMs, pausedElapsedMs, stepDurationMs]);

  return elapsedMs;
}

/** Derives every animated value of a session from one elapsed time. */
export function useSessionProgress(state: SessionState): SessionProgress {
  const elapsedMs = useAnimatedElapsedMs(state);
  const { stepIndex } = state;
  const countdownDurationMs = getCountdownDurationMs(state);
  const stepDurationMs = getStepDurationMs(state);
  const tempoMs = getTempoMs(state);

  const countdownRemainder = useDerivedValue(() =>
    clampFraction(-elapsedMs.get() / countdownDurationMs),
  );
  const repProgress = useDerivedValue(() => (Math.max(0, elapsedMs.get()) % tempoMs) / tempoMs);
  const routineProgress = useDerivedValue(
    () => stepIndex + clampFraction(elapsedMs.get() / stepDurationMs),
  );
  return { countdownRemainder, repProgress, routineProgress };
}
