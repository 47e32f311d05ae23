import { useClockValue } from './useClockValue';

/** Returns the device's current date (YYYY-MM-DD). */
export function useToday(): string {
  return useClockValue((now) => now.format('YYYY-MM-DD'));
}
