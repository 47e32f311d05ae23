export type DayPeriod = 'morning' | 'afternoon' | 'evening';

/** `hour` is 0 to 23. The evening lasts until 4:00. */
export function getDayPeriod(hour: number): DayPeriod {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}
