import { useSyncExternalStore } from 'react';

import { type DayPeriod, getDayPeriod } from '@/domain/dayPeriod';

import { subscribeToAppState } from './useAppState';

/** Reads the clock on each render, and when the app returns to the foreground. */
export function useDayPeriod(): DayPeriod {
  return useSyncExternalStore(subscribeToAppState, () => getDayPeriod(new Date().getHours()));
}
