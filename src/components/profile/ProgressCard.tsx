import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { StatisticRow } from '@/components/common/StatisticRow';
import { useTranslation } from '@/context/LocaleProvider';
import { getMonth, getWeekDates } from '@/domain/calendar';
import { getMonthTotals, getWeekStreak } from '@/domain/statistics';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useLogIndex } from '@/hooks/useSessionLogs';
import { useToday } from '@/hooks/useToday';

import { WeekStrip } from './WeekStrip';

export function ProgressCard(): ReactNode {
  const { t } = useTranslation();
  const logIndex = useLogIndex();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const weekStreak = getWeekStreak(logIndex, today, firstWeekday);
  const { sessionCount, minuteCount } = getMonthTotals(logIndex, getMonth(today));

  return (
    <Card>
      <StatisticRow
        statistics={[
          { label: t('profile.progress.weekStreak'), value: weekStreak },
          { label: t('profile.progress.monthSessions'), value: sessionCount },
          { label: t('profile.progress.monthMinutes'), value: minuteCount },
        ]}
      />
      <WeekStrip dates={getWeekDates(today, firstWeekday)} today={today} logIndex={logIndex} />
    </Card>
  );
}
