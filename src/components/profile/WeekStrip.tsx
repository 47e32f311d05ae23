import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { getDayLabel } from '@/components/history/dayLabel';
import { WeekdayLabel } from '@/components/history/WeekdayLabel';
import { colors, radii, spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { getCalendarDay, type LogIndex } from '@/domain/statistics';

const MAX_TILE_SIZE = 38;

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
        const hasSession = day.sessionCount > 0;
        return (
          <View key={date} accessible aria-label={getDayLabel(day, translator)} style={styles.day}>
            <View
              style={[
                styles.tile,
                hasSession && styles.sessionTile,
                day.isToday && styles.todayTile,
              ]}
            >
              {hasSession && <Icon name="checkmark" size={18} color="accent" />}
            </View>
            <WeekdayLabel date={date} isHighlighted={day.isToday} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  day: { flex: 1, maxWidth: MAX_TILE_SIZE, gap: spacing.xs },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.neutralFill,
  },
  sessionTile: { backgroundColor: colors.accentFill },
  todayTile: { borderWidth: 1.5, borderColor: colors.accent },
});
