import { type DayPeriod, getDayPeriod } from '@/domain/dayPeriod';

import { useClockValue } from './useClockValue';

export function useDayPeriod(): DayPeriod {
  return useClockValue((now) => getDayPeriod(now.hour()));
}
