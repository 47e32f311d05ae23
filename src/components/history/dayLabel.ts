import type { CalendarDay } from '@/domain/statistics';
import type { Translator } from '@/i18n/translator';

/** Returns the accessibility label of a day in the week strip or the calendar. */
export function getDayLabel(
  { date, isToday, sessionCount }: CalendarDay,
  { t, formatDate }: Translator,
): string {
  const dayName = isToday ? t('profile.progress.today') : formatDate(date, 'fullDate');
  const sessions =
    sessionCount === 0
      ? t('profile.progress.noSession')
      : t('profile.sessionCount', { count: sessionCount });
  return `${dayName}: ${sessions}`;
}
