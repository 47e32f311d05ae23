import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '@/config/theme';
import type { CalendarDay } from '@/domain/statistics';

export const DAY_TILE_SIZE = 38;

interface DayTileProps {
  day: CalendarDay;
  isSelected?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A square that is filled on a session day and outlined today. */
export function DayTile({ day, isSelected = false, style, children }: DayTileProps): ReactNode {
  return (
    <View
      style={[
        styles.tile,
        style,
        day.sessionCount > 0 && styles.session,
        day.isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  session: { backgroundColor: colors.accentFill },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
});
