import { type ReactNode, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/common/Card';
import { SectionLabel } from '@/components/common/SectionLabel';
import { TextLink } from '@/components/common/TextLink';
import { sizes, spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { getMonth } from '@/domain/calendar';
import type { SessionLog } from '@/domain/sessionLog';
import type { LogIndex } from '@/domain/statistics';
import { useLogIndex } from '@/hooks/useSessionLogs';
import { useToday } from '@/hooks/useToday';

import { MonthCalendar } from './MonthCalendar';
import { SessionLogRow } from './SessionLogRow';

/** In viewport heights. The default, 21, mounts about 100 rows when the screen opens. */
const RENDER_WINDOW_SIZE = 7;

interface LogSection {
  /** A month or a date. */
  key: string;
  data: readonly SessionLog[];
}

function getMonthSections({ logsByMonth }: LogIndex, month: string, today: string): LogSection[] {
  const sections = Array.from(logsByMonth, ([key, data]) => ({ key, data }));
  // The current month includes every log, even one that is dated in the future.
  return month === getMonth(today) ? sections : sections.filter(({ key }) => key <= month);
}

/** The calendar, followed by the logs of its selected day, or of its month and all earlier ones. */
export function HistoryList(): ReactNode {
  const { t, formatDate } = useTranslation();
  const logIndex = useLogIndex();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const [month, setMonth] = useState(getMonth(today));
  const [pressedDate, setPressedDate] = useState<string | null>(null);
  // The selection ends when the last log of its day is deleted.
  const selectedDate =
    pressedDate !== null && logIndex.logsByDate.has(pressedDate) ? pressedDate : null;
  const sections =
    selectedDate === null
      ? getMonthSections(logIndex, month, today)
      : [{ key: selectedDate, data: logIndex.logsByDate.get(selectedDate) ?? [] }];

  function changeMonth(nextMonth: string): void {
    setMonth(nextMonth);
    setPressedDate(null);
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      windowSize={RENDER_WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      indicatorStyle="white"
      // Scrolls under the home indicator, past the safe area padding of Screen.
      style={{ marginBottom: -insets.bottom }}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      ListHeaderComponent={
        <MonthCalendar
          logIndex={logIndex}
          today={today}
          month={month}
          onChangeMonth={changeMonth}
          selectedDate={selectedDate}
          onSelectDate={setPressedDate}
        />
      }
      ListHeaderComponentStyle={styles.calendar}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionLabel>
            {formatDate(section.key, selectedDate === null ? 'month' : 'date')}
          </SectionLabel>
          {selectedDate !== null && (
            <TextLink label={t('profile.history.showAll')} onPress={() => setPressedDate(null)} />
          )}
        </View>
      )}
      renderItem={({ item: log }) => (
        <Card style={styles.logCard}>
          <SessionLogRow log={log} dateFormat="monthDay" showsNote />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  calendar: { marginBottom: spacing.sm },
  sectionHeader: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  logCard: { marginBottom: spacing.sm, paddingHorizontal: 0, paddingVertical: spacing.xs },
});
