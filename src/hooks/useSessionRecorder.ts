import dayjs, { type Dayjs } from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useTranslation } from '@/context/LocaleProvider';
import { useShowToast } from '@/context/ToastContext';
import type { SessionLog } from '@/domain/sessionLog';
import {
  getCurrentStep,
  isSessionOver,
  isTimerRunning,
  type SessionState,
} from '@/domain/sessionState';

import { useSaveSessionLog } from './useSessionLogs';

type LogIdentity = Pick<SessionLog, 'id' | 'startedAt'>;

/** `log` is null when no step was completed. */
export type SessionOverListener = (log: SessionLog | null) => void;

function createLogIdentity(): LogIdentity {
  return { id: randomUUID(), startedAt: dayjs().toISOString() };
}

function createLog(identity: LogIdentity, state: SessionState, endTime: Dayjs): SessionLog {
  const { scenarioId, method } = getCurrentStep(state);
  return {
    ...identity,
    scenarioId,
    method,
    endedAt: endTime.toISOString(),
    utcOffsetMinutes: endTime.utcOffset(),
    activeSeconds: Math.round(state.activeMs / 1000),
    stepsCompleted: state.completedStepIndexes.size,
    stepsTotal: state.steps.length,
    completed: state.stage === 'finished',
    feeling: null,
    note: null,
  };
}

/** Writes the log after each completed step and at the end, then calls `onSessionOver`. */
export function useSessionRecorder(state: SessionState, onSessionOver: SessionOverListener): void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { mutateAsync: saveLog } = useSaveSessionLog();
  const [identity] = useState(createLogIdentity);
  const isOver = isSessionOver(state);
  const isRunning = isTimerRunning(state);
  const pauseTimeRef = useRef<Dayjs>(null);

  useEffect(() => {
    pauseTimeRef.current = isRunning ? null : dayjs();
  }, [isRunning]);

  const recordProgress = useEffectEvent(() => {
    // A session that is ended days after a pause belongs to the day of that pause.
    const endTime = pauseTimeRef.current ?? dayjs();
    const log = state.completedStepIndexes.size > 0 ? createLog(identity, state, endTime) : null;
    if (log) {
      saveLog(log).catch(() => {
        // Each write replaces the previous one, so only a failure of the last one loses data.
        if (isOver) showToast({ message: t('common.saveFailed') });
      });
    } else if (state.stage === 'finished') {
      showToast({ message: t('session.notSaved') });
    }
    if (isOver) onSessionOver(log);
  });

  // The reducer replaces completedStepIndexes at each completion, also that of a repeated step.
  useEffect(() => recordProgress(), [state.completedStepIndexes, isOver]);
}
