import dayjs, { type Dayjs } from 'dayjs';
import { useSyncExternalStore } from 'react';

import { subscribeToAppState } from './useAppState';

/** Every UTC offset is a multiple of this interval, so an update falls on each local hour. */
const UPDATE_INTERVAL_MS = 15 * 60_000;

function subscribeToClock(listener: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function startTimer(): void {
    timeoutId = setTimeout(notifyListener, UPDATE_INTERVAL_MS - (Date.now() % UPDATE_INTERVAL_MS));
  }

  function notifyListener(): void {
    clearTimeout(timeoutId);
    startTimer();
    listener();
  }

  startTimer();
  // Timers are suspended in the background.
  const unsubscribeFromAppState = subscribeToAppState(notifyListener);
  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromAppState();
  };
}

/** Returns `selectValue` of the local time, updated on the hour and on foreground. */
export function useClockValue<Value extends string>(selectValue: (now: Dayjs) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(dayjs()));
}
