import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { sizes, spacing } from '@/config/theme';
import { DAYS_PER_WEEK, getMonth, getMonthWeeks, getWeekDates } from '@/domain/calendar';
import { getCalendarDay, type LogIndex } from '@/domain/statistics';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';

import { CalendarDayCell } from './CalendarDayCell';
import { MonthSwitcher } from './MonthSwitcher';
import { WeekdayLabel } from './WeekdayLabel';

const MIN_GRID_WIDTH = DAYS_PER_WEEK * sizes.touchTarget;

interface MonthCalendarProps {
  logIndex: LogIndex;
  today: string;
  month: string;
  onChangeMonth: (month: string) => void;
  selectedDate: string | null;
  /** Receives null when the selected day is pressed again. */
  onSelectDate: (date: string | null) => void;
}

export function MonthCalendar({
  logIndex,
  today,
  month,
  onChangeMonth,
  selectedDate,
  onSelectDate,
}: MonthCalendarProps): ReactNode {
  const firstWeekday = useFirstWeekday();

  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        <MonthSwitcher month={month} today={today} logIndex={logIndex} onChange={onChangeMonth} />
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {getWeekDates(today, firstWeekday).map((date) => (
            <View key={date} style={styles.column}>
              <WeekdayLabel date={date} />
            </View>
          ))}
        </View>
        {getMonthWeeks(month, firstWeekday).map((dates) => (
          <View key={dates[0]} style={styles.week}>
            {dates.map((date) => (
              <View key={date} style={styles.column}>
                {getMonth(date) === month && (
                  <CalendarDayCell
                    day={getCalendarDay(logIndex, date, today)}
                    isSelected={date === selectedDate}
                    onPress={() => onSelectDate(date === selectedDate ? null : date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen the card extends into the margins, so that each day stays a full target.
  card: {
    width: '100%',
    minWidth: MIN_GRID_WIDTH + spacing.xs,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  grid: { width: '94%', minWidth: MIN_GRID_WIDTH, gap: 2 },
  weekdays: { paddingVertical: spacing.xs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
