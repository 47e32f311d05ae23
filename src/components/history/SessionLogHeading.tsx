import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { FaceThumbnail } from '@/components/face/FaceThumbnail';
import { spacing } from '@/config/theme';
import { getFacePath } from '@/content/facePaths';
import { getScenario } from '@/content/scenarios';
import { useTranslation } from '@/context/LocaleProvider';
import { getLogDateTime, type SessionLog } from '@/domain/sessionLog';
import { getElement } from '@/face/arrayElement';

export function SessionLogHeading({ log }: { log: SessionLog }): ReactNode {
  const { t, formatDate } = useTranslation();
  const { titleKey, coverPathIds } = getScenario(log.scenarioId);
  const dateTime = getLogDateTime(log);
  const outcome = t(log.completed ? 'feedback.completedTitle' : 'feedback.endedEarlyTitle');

  return (
    <View style={styles.heading}>
      <FaceThumbnail path={getFacePath(getElement(coverPathIds, 0))} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {t(titleKey)}
      </Text>
      <Text align="center">{formatDate(dateTime, 'fullDate')}</Text>
      <Text variant="caption" align="center">
        {`${formatDate(dateTime, 'time')} · ${outcome}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2, paddingBottom: spacing.xs },
  title: { marginTop: spacing.sm },
});
