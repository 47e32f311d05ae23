import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { MAX_CALENDAR_FONT_SCALE } from '@/config/typography';
import { useTranslation } from '@/context/LocaleProvider';
import { addMonths, getMonth } from '@/domain/calendar';
import { getMonthTotals, type LogIndex } from '@/domain/statistics';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface MonthSwitcherProps {
  month: string;
  today: string;
  logIndex: LogIndex;
  onChange: (month: string) => void;
}

/** Shows the totals of `month`, and moves within the range that spans every log and `today`. */
export function MonthSwitcher({ month, today, logIndex, onChange }: MonthSwitcherProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { sessionCount, minuteCount } = getMonthTotals(logIndex, month);
  const knownMonths = [getMonth(today), ...logIndex.logsByMonth.keys()];
  const hasPreviousMonth = knownMonths.some((knownMonth) => knownMonth < month);
  const hasNextMonth = knownMonths.some((knownMonth) => knownMonth > month);
  const monthTitle = formatDate(month, 'month');
  useAnnouncement(monthTitle);

  return (
    <View style={styles.row}>
      <IconButton
        preset="plain"
        icon="chevron-back"
        label={t('profile.history.previousMonth')}
        color={hasPreviousMonth ? 'accent' : 'track'}
        disabled={!hasPreviousMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <View accessible role="heading" style={styles.titles}>
        <Text variant="button" align="center" maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}>
          {monthTitle}
        </Text>
        <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}>
          {t('profile.sessionCount', { count: sessionCount })}
          {' · '}
          {t('routines.minuteCount', { count: minuteCount })}
        </Text>
      </View>
      <IconButton
        preset="plain"
        icon="chevron-forward"
        label={t('profile.history.nextMonth')}
        color={hasNextMonth ? 'accent' : 'track'}
        disabled={!hasNextMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
