import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { getDayLabel } from '@/components/history/dayLabel';
import { DAY_TILE_SIZE, DayTile } from '@/components/history/DayTile';
import { WeekdayLabel } from '@/components/history/WeekdayLabel';
import { colors, spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { getCalendarDay, type LogIndex } from '@/domain/statistics';

interface WeekStripProps {
  dates: readonly string[];
  today: string;
  logIndex: LogIndex;
}

export function WeekStrip({ dates, today, logIndex }: WeekStripProps): ReactNode {
  const translator = useTranslation();

  return (
    <View style={styles.strip}>
      {dates.map((date) => {
        const day = getCalendarDay(logIndex, date, today);
        return (
          <View key={date} accessible aria-label={getDayLabel(day, translator)} style={styles.day}>
            <DayTile day={day} style={styles.tile}>
              {day.sessionCount > 0 && <Icon name="checkmark" size={18} color="accent" />}
            </DayTile>
            <WeekdayLabel date={date} isHighlighted={day.isToday} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  day: { flex: 1, maxWidth: DAY_TILE_SIZE, gap: spacing.xs },
  tile: { backgroundColor: colors.neutralFill },
});
