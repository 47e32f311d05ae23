import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { FeelingIcon } from '@/components/sessionLog/FeelingIcon';
import { colors, radii, sizes, spacing, tones } from '@/config/theme';
import { getScenario } from '@/content/scenarios';
import { useTranslation } from '@/context/LocaleProvider';
import { type Feeling, getLogDate, type SessionLog } from '@/domain/sessionLog';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useRootNavigation } from '@/hooks/useRootNavigation';

function FeelingTile({ feeling }: { feeling: Feeling | null }): ReactNode {
  return (
    <View style={[styles.tile, feeling !== null && tones.accent]}>
      {feeling === null ? (
        <Icon name="checkmark" color="textSecondary" />
      ) : (
        <FeelingIcon feeling={feeling} size={26} />
      )}
    </View>
  );
}

interface SessionLogRowProps {
  log: SessionLog;
  dateFormat: 'monthDay' | 'date';
  showsNote?: boolean;
}

export function SessionLogRow({
  log,
  dateFormat,
  showsNote = false,
}: SessionLogRowProps): ReactNode {
  const { t, locale, formatDate } = useTranslation();
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const details = [
    `${formatDate(getLogDate(log), dateFormat)} · ${t(`routines.methods.${log.method}`)}`,
    ...(log.feeling === null ? [] : [t(`feedback.feelings.${log.feeling}`)]),
  ];
  // A Japanese feeling exceeds the first line at any width, and would wrap inside a word.
  const separator = isNarrow || locale === 'ja' ? '\n' : ' · ';

  return (
    <ListRow
      leading={!isLargeText && <FeelingTile feeling={log.feeling} />}
      title={t(getScenario(log.scenarioId).titleKey)}
      subtitle={details.join(separator)}
      excerpt={showsNote ? log.note?.trim() : undefined}
      onPress={() => navigation.navigate('SessionLog', { logId: log.id })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  // Leaves room for the longest Japanese title on a 320 pt screen.
  row: { gap: spacing.xs },
  tile: {
    marginRight: spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.neutralFill,
  },
});
