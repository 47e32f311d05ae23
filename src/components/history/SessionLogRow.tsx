import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { FeelingIcon } from '@/components/sessionLog/FeelingIcon';
import { colors, radii, sizes, spacing, tones } from '@/config/theme';
import { getScenario } from '@/content/scenarios';
import { useTranslation } from '@/context/LocaleProvider';
import { getShortDateFormat } from '@/domain/calendar';
import { type Feeling, getLogDate, type SessionLog } from '@/domain/sessionLog';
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
  /** A log from another year than `today` shows its year. */
  today: string;
  showsNote?: boolean;
}

export function SessionLogRow({ log, today, showsNote = false }: SessionLogRowProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useRootNavigation();
  const date = getLogDate(log);
  const details = [
    formatDate(date, getShortDateFormat(date, today)),
    t(`routines.methods.${log.method}`),
    ...(log.feeling === null ? [] : [t(`feedback.feelings.${log.feeling}`)]),
  ];

  return (
    <ListRow
      leading={<FeelingTile feeling={log.feeling} />}
      title={t(getScenario(log.scenarioId).titleKey)}
      subtitle={details.join(' · ')}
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
