import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { RoutineStep } from '@/content/routineStep';
import { getPrompt, isSessionOver } from '@/domain/sessionState';

import { subscribeToAppState } from './useAppState';
import { type SessionOverListener, useSessionRecorder } from './useSessionRecorder';
import { useSessionSpeech } from './useSessionSpeech';
import { type SessionController, useSessionTimer } from './useSessionTimer';
import { useSteadyFace } from './useSteadyFace';

/** Runs a guided session: timer, start condition, interruptions, speech and log. */
export function useSession(
  steps: readonly RoutineStep[],
  onSessionOver: SessionOverListener,
): SessionController {
  const { state, sendEvent } = useSessionTimer(steps);

  useEffect(
    () =>
      subscribeToAppState(() => {
        if (AppState.currentState !== 'active') sendEvent('pause');
      }),
    [sendEvent],
  );
  usePreventRemove(!isSessionOver(state), () =>
    sendEvent(state.isConfirmingEnd ? 'cancelEnd' : 'requestEnd'),
  );
  useSteadyFace(getPrompt(state) === 'positioning', () => sendEvent('start'));
  useSessionSpeech(state);
  useSessionRecorder(state, onSessionOver);

  return { state, sendEvent };
}
