import { useCalendars, Weekday } from 'expo-localization';

import { useTranslation } from '@/context/LocaleProvider';
import type { Locale } from '@/domain/locale';

const DEFAULT_FIRST_WEEKDAYS: Record<Locale, Weekday> = {
  en: Weekday.SUNDAY,
  zh: Weekday.MONDAY,
  ja: Weekday.SUNDAY,
};

/** Returns the device's first day of the week, from 0 for Sunday to 6 for Saturday. */
export function useFirstWeekday(): number {
  const [{ firstWeekday }] = useCalendars();
  const { locale } = useTranslation();
  return (firstWeekday ?? DEFAULT_FIRST_WEEKDAYS[locale]) - Weekday.SUNDAY;
}
