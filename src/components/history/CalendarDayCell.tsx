import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, sizes } from '@/config/theme';
import { MAX_CALENDAR_FONT_SCALE } from '@/config/typography';
import { useTranslation } from '@/context/LocaleProvider';
import type { CalendarDay } from '@/domain/statistics';

import { getDayLabel } from './dayLabel';
import { DAY_TILE_SIZE, DayTile } from './DayTile';

const DOT_SIZE = 4;

interface CalendarDayCellProps {
  day: CalendarDay;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDayCell({ day, isSelected, onPress }: CalendarDayCellProps): ReactNode {
  const translator = useTranslation();
  const hasSession = day.sessionCount > 0;
  const sessionColor = isSelected ? 'textOnAccent' : 'accent';

  return (
    <Touchable
      aria-label={getDayLabel(day, translator)}
      aria-selected={isSelected}
      disabled={!hasSession}
      onPress={onPress}
      style={styles.cell}
    >
      <DayTile day={day} isSelected={isSelected} style={styles.tile}>
        <Text
          variant={hasSession ? 'rowTitle' : 'body'}
          color={hasSession ? sessionColor : 'textSecondary'}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {dayjs(day.date).date()}
        </Text>
        {hasSession && <View style={[styles.dot, { backgroundColor: colors[sessionColor] }]} />}
      </DayTile>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  tile: { width: DAY_TILE_SIZE },
  dot: {
    position: 'absolute',
    bottom: 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
  },
});
