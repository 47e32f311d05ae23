import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function getToday(): string {
  return dayjs().format('YYYY-MM-DD');
}

function subscribeToDateChanges(listener: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function startMidnightTimer(): void {
    const now = dayjs();
    timeoutId = setTimeout(notifyListener, now.endOf('day').diff(now) + 1);
  }

  function notifyListener(): void {
    clearTimeout(timeoutId);
    startMidnightTimer();
    listener();
  }

  startMidnightTimer();
  // In the background, timers are suspended and the time zone can change.
  const subscription = AppState.addEventListener('change', notifyListener);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns the device's current date (YYYY-MM-DD), updated at midnight and on foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDateChanges, getToday);
}
