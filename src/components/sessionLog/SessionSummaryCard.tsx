import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useTranslation } from '@/context/LocaleProvider';
import type { SessionLog } from '@/domain/sessionLog';

/** Formats as m:ss. */
function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function SessionSummaryCard({ log }: { log: SessionLog }): ReactNode {
  const { t } = useTranslation();
  const columns = [
    { label: t('feedback.summary.duration'), value: formatDuration(log.activeSeconds) },
    { label: t('feedback.summary.steps'), value: `${log.stepsCompleted} / ${log.stepsTotal}` },
    { label: t('routines.method'), value: t(`routines.methods.${log.method}`) },
  ];

  return (
    <Card style={styles.card}>
      {columns.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.column}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, alignItems: 'center' },
});
