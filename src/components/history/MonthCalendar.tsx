import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { sizes, spacing } from '@/config/theme';
import { DAYS_PER_WEEK, getMonth, getMonthWeeks, getWeekDates } from '@/domain/calendar';
import { getCalendarDay, type LogIndex } from '@/domain/statistics';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';

import { CalendarDayCell } from './CalendarDayCell';
import { MonthSwitcher } from './MonthSwitcher';
import { WeekdayLabel } from './WeekdayLabel';

const MIN_GRID_WIDTH = DAYS_PER_WEEK * sizes.touchTarget;
/** In a narrower window the card's padding would shrink the days below a full touch target. */
const MIN_CARD_WINDOW_WIDTH = MIN_GRID_WIDTH + 2 * (spacing.screen + spacing.md);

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
  const isCardLayout = useWindowDimensions().width >= MIN_CARD_WINDOW_WIDTH;

  const grid = (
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
  );

  return isCardLayout ? <Card style={styles.card}>{grid}</Card> : grid;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  grid: { width: '100%', minWidth: MIN_GRID_WIDTH, alignSelf: 'center' },
  weekdays: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
